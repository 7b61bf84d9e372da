export { AddLinkSheet as default } from '../../../../features/links/add-link-sheet';
