export { FillInSheet as default } from '../../../../features/fill-in/fill-in-sheet';
