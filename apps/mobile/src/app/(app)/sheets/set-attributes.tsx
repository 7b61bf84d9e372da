export { SetAttributesSheet as default } from '../../../features/item-detail/set-attributes-sheet';
