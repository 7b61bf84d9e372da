import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Browser, ConsoleMessage, Page } from 'playwright-core';
import { DEMO_PASSWORD } from '../demo-data/accounts';
import { FONT_SCALE_KEY, SERVER_URL_KEY } from '../preview/preview-settings';
import { ACCOUNTS, type AccountName, type DemoBackend } from './demo-backend';
import { getDevice, type DeviceName } from './devices';

const ACTION_TIMEOUT_MS = 20_000;
/** For loading the development bundle and signing in, on a machine with few and busy cores. */
const START_TIMEOUT_MS = 90_000;
/** Longer than the app's animations and debounce intervals. */
const IDLE_DURATION_MS = 300;
/** A loading state never becomes idle, and is captured after this time. */
const SCREENSHOT_IDLE_TIMEOUT_MS = 3_000;
const SYSTEM_BARS_STYLE = readFileSync(join(__dirname, 'system-bars.css'), 'utf8');

export interface AppOptions {
  /** The account that signs in. Defaults to `sam`. Null leaves the app signed out. */
  account?: AccountName | null;
  /** Defaults to `phone`. */
  device?: DeviceName;
}

/** One installation of the app in Chromium, with its own storage. */
export interface AppDriver {
  page: Page;
  backend: DemoBackend;
  /** Uncaught exceptions and console errors so far. */
  errors: string[];
  /** Pushes a route, such as `/settings`, without a reload. */
  openPath(path: string): Promise<void>;
  /** Opens a list, or with `itemTitle` the first item of that title in it. */
  openItem(listTitle: string, itemTitle?: string): Promise<void>;
  /** Stops or starts the server and tells the app. The page can still be reloaded. */
  setOffline(isOffline: boolean): Promise<void>;
  setDevice(deviceName: DeviceName): Promise<void>;
  /** Waits for a pause in requests, SQL statements and DOM changes. False after `timeoutMs`. */
  waitUntilIdle(timeoutMs?: number): Promise<boolean>;
  saveScreenshot(path: string, colorScheme?: 'light' | 'dark'): Promise<void>;
}

interface AppEnvironment {
  browser: Browser;
  previewUrl: string;
  backend: DemoBackend;
}

export async function openApp(
  { browser, previewUrl, backend }: AppEnvironment,
  { account = 'sam', device = 'phone' }: AppOptions = {},
): Promise<AppDriver> {
  const { viewport, insets, fontScale = 1 } = getDevice(device);
  const localStorage = [
    { name: SERVER_URL_KEY, value: backend.server.url },
    { name: FONT_SCALE_KEY, value: String(fontScale) },
  ];
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport,
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
  });
  context.setDefaultTimeout(START_TIMEOUT_MS);
  await context.addInitScript({ path: join(__dirname, 'page-script.js') });
  const page = await context.newPage();
  const cdpSession = await context.newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });

  function waitUntilIdle(timeoutMs = ACTION_TIMEOUT_MS): Promise<boolean> {
    return page.evaluate(`waitUntilIdle(${IDLE_DURATION_MS}, ${timeoutMs})`);
  }

  async function openPath(path: string): Promise<void> {
    await waitUntilIdle();
    await page.evaluate(`router.push(${JSON.stringify(path)})`);
    await waitUntilIdle(SCREENSHOT_IDLE_TIMEOUT_MS);
  }

  const app: AppDriver = {
    page,
    backend,
    errors: collectErrors(page),
    openPath,
    openItem: (listTitle, itemTitle) =>
      openPath(`/items/${backend.findItem(listTitle, itemTitle).itemId}`),
    async setOffline(isOffline) {
      await (isOffline ? backend.server.stop() : backend.server.restart());
      await page.evaluate(`dispatchEvent(new Event('${isOffline ? 'offline' : 'online'}'))`);
      await waitUntilIdle();
    },
    async setDevice(deviceName) {
      const { viewport, insets, fontScale = 1 } = getDevice(deviceName);
      await page.evaluate(`localStorage.setItem('${FONT_SCALE_KEY}', ${fontScale})`);
      await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(viewport);
    },
    waitUntilIdle,
    async saveScreenshot(path, colorScheme = 'light') {
      await page.emulateMedia({ colorScheme });
      await waitUntilIdle(SCREENSHOT_IDLE_TIMEOUT_MS);
      await page.screenshot({ path, style: SYSTEM_BARS_STYLE });
    },
  };

  try {
    await page.goto('/');
    await page.getByTestId('sign-in.email').waitFor();
    if (account) await signIn(page, ACCOUNTS[account].email);
    await waitUntilIdle();
  } catch (cause) {
    throw new Error(['The app did not start', ...app.errors].join('\n'), { cause });
  }
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  return app;
}

async function signIn(page: Page, email: string): Promise<void> {
  await page.getByTestId('sign-in.email').fill(email);
  await page.getByTestId('sign-in.password').fill(DEMO_PASSWORD);
  await page.getByTestId('sign-in.submit').click();
  await page.getByTestId('sign-in.email').waitFor({ state: 'detached' });
}

function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !isNetworkLog(message)) errors.push(message.text());
  });
  return errors;
}

/** Chromium itself logs each failed request, including those that the app expects and handles. */
function isNetworkLog(message: ConsoleMessage): boolean {
  return /^(Failed to load resource|WebSocket connection to)/.test(message.text());
}
