export { SignedInLayout as default } from '../../navigation/signed-in-layout';

// A deep link opens with Home beneath it.
export const unstable_settings = { anchor: 'index' };
