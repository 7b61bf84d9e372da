export { GroupNameSheet as default } from '../../../features/groups/group-name-sheet';
