import { join } from 'node:path';

export const REPOSITORY_DIRECTORY = join(__dirname, '..');
export const MOBILE_DIRECTORY = join(REPOSITORY_DIRECTORY, 'apps/mobile');
export const PREVIEW_DIRECTORY = join(REPOSITORY_DIRECTORY, 'dev/preview');
export const SCREENSHOT_DIRECTORY = join(REPOSITORY_DIRECTORY, 'screenshots');
