export { MoveSheet as default } from '../../../features/move/move-sheet';
