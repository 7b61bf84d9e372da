export { UnsyncedTextsScreen as default } from '../../../features/settings/unsynced-texts-screen';
