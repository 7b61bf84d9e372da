export { AttributesSheet as default } from '../../../../features/attributes/attributes-sheet';
