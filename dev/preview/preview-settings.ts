/** The localStorage keys through which dev/driver overrides the settings of one browser profile. */
export const SERVER_URL_KEY = 'preview.serverUrl';
/** The system text size, where 2 is 200%. */
export const FONT_SCALE_KEY = 'preview.fontScale';
