export { ExportSheet as default } from '../../../../features/import-export/export-sheet';
