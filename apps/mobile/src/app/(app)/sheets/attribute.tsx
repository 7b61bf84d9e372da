export { AttributeSheet as default } from '../../../features/attributes/attribute-sheet';
