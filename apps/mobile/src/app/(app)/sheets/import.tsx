export { ImportSheet as default } from '../../../features/import-export/import-sheet';
