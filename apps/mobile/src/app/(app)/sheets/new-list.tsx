export { NewListSheet as default } from '../../../features/new-list/new-list-sheet';
