// Draws docs/images/screens.png. Run it with `npx tsx dev/draw-readme-image.ts` after
// `npm run screenshots`.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { launchChromium } from './driver/chromium';
import { REPOSITORY_DIRECTORY, SCREENSHOT_DIRECTORY } from './paths';

const OUTPUT_PATH = join(REPOSITORY_DIRECTORY, 'docs/images/screens.png');
const IMAGE_WIDTH_PX = 1800;

const SCREENSHOT_PATHS = [
  'home/lists.light.png',
  'outline/grouped.light.png',
  'outline/expanded.light.png',
  'map/fitted.light.png',
  'totals/parts.dark.png',
];

// The grey border separates a screen from both a light and a dark page.
const STYLE = `
  body { display: flex; align-items: start; gap: 20px; margin: 0; }
  img { flex: 1; min-width: 0; border: 2px solid #B9BCC6; border-radius: 42px; }`;

function createImageTag(screenshotPath: string): string {
  const base64 = readFileSync(join(SCREENSHOT_DIRECTORY, screenshotPath), 'base64');
  return `<img src="data:image/png;base64,${base64}">`;
}

async function drawReadmeImage(): Promise<void> {
  const imageTags = SCREENSHOT_PATHS.map(createImageTag).join('');
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: IMAGE_WIDTH_PX, height: 1000 } });
  await page.setContent(`<!doctype html><style>${STYLE}</style>${imageTags}`);
  await page.locator('body').screenshot({ path: OUTPUT_PATH, omitBackground: true });
  await browser.close();
}

void drawReadmeImage();
