export { PasswordSheet as default } from '../../../features/settings/password-sheet';
