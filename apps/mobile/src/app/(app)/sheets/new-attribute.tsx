export { NewAttributeSheet as default } from '../../../features/attributes/new-attribute-sheet';
