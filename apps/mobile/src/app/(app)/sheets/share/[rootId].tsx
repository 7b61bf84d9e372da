export { ShareSheet as default } from '../../../../features/sharing/share-sheet';
