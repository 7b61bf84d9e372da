export { DetailsSheet as default } from '../../../../features/item-detail/details-sheet';
