// Draws apps/mobile/assets/*.png. Run it with `npx tsx dev/draw-app-icons.ts`.
import { join } from 'node:path';
import { launchChromium } from './driver/chromium';

const OUTPUT_DIRECTORY = join(__dirname, '../apps/mobile/assets');
const IMAGE_SIZE_PX = 1024;
const LIGHT_ACCENT = '#3558E0';
const DARK_ACCENT = '#8BA3FF';
const WHITE = '#FFFFFF';

/** Three nested rows, centred in a 100 × 100 view box. The check mark is cut out of its box. */
function drawLogo(color: string, scale: number): string {
  return `
    <mask id="check">
      <rect width="100" height="100" fill="white"/>
      <path d="M23 29.4l3 3 5.2-6.4" fill="none" stroke="black" stroke-width="2.8"
        stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)"
      fill="none" stroke="${color}" stroke-linecap="round" stroke-width="2.8">
      <rect x="19" y="21" width="16" height="16" rx="5" fill="${color}" stroke="none" mask="url(#check)"/>
      <rect x="37.4" y="43.4" width="13.2" height="13.2" rx="3.8"/>
      <rect x="54.4" y="64.4" width="13.2" height="13.2" rx="3.8"/>
      <path d="M27 42v2.5q0 5.5 5.5 5.5M44 63v2.5q0 5.5 5.5 5.5" stroke-width="2.2" opacity="0.6"/>
      <path d="M43 29h36M60 50h19M76 71h3" stroke-width="5" opacity="0.5"/>
    </g>`;
}

function drawGradient(topColor: string, bottomColor: string): string {
  return `
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect width="100" height="100" fill="url(#background)"/>`;
}

function drawTile(color: string): string {
  return `<rect width="100" height="100" rx="24" fill="${color}" opacity="0.11"/>`;
}

const IMAGES = {
  'icon.png': drawGradient('#4C70F5', '#2B49C9') + drawLogo(WHITE, 1),
  'icon-dark.png': drawGradient('#22242B', '#121316') + drawLogo(DARK_ACCENT, 1),
  // Android shows only a circle in the middle of an adaptive icon.
  'adaptive-icon.png': drawLogo(WHITE, 0.68),
  'splash.png': drawTile(LIGHT_ACCENT) + drawLogo(LIGHT_ACCENT, 1),
  'splash-dark.png': drawTile(DARK_ACCENT) + drawLogo(DARK_ACCENT, 1),
};

async function drawAppIcons(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const [fileName, shapes] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${shapes}</svg></body>`,
    );
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void drawAppIcons();
