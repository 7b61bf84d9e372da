export { AuthLayout as default } from '../../features/auth/auth-layout';

export const unstable_settings = { anchor: 'sign-in' };
