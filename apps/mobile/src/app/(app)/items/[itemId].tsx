export { ItemScreen as default } from '../../../features/item-page/item-screen';
