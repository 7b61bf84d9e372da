import { runExclusively } from '../../test/support/test-database';
import { PREVIEW_DIRECTORY } from '../paths';
import { openApp, type AppDriver, type AppOptions } from './app-driver';
import { launchChromium } from './chromium';
import { startDemoBackend, type DemoBackend } from './demo-backend';
import { startPreviewServer } from './preview-bundle';

/** The preview and one Chromium, for screenshots, tests and scripts. Nothing uses a fixed port. */
export interface PreviewHarness {
  /** Opens the app on a new backend with fresh demo data, or as another device on `backend`. */
  openApp(options?: AppOptions & { backend?: DemoBackend }): Promise<AppDriver>;
  /** Closes `app` and drops its backend's database. */
  closeApp(app: AppDriver): Promise<void>;
  /** Closes every app and drops every backend's database. */
  closeApps(): Promise<void>;
  close(): Promise<void>;
}

export async function startPreviewHarness(): Promise<PreviewHarness> {
  // Test files run in parallel, and only one of them may export the bundle.
  const previewServer = await runExclusively(PREVIEW_DIRECTORY, startPreviewServer);
  const browser = await launchChromium().catch(async (error: unknown) => {
    await previewServer.close();
    throw error;
  });
  const backends = new Set<DemoBackend>();

  async function startBackend(): Promise<DemoBackend> {
    const backend = await startDemoBackend(previewServer.url);
    backends.add(backend);
    return backend;
  }

  async function closeBackend(backend: DemoBackend): Promise<void> {
    if (backends.delete(backend)) await backend.server.close();
  }

  async function closeApps(): Promise<void> {
    await Promise.all(browser.contexts().map((context) => context.close()));
    await Promise.all([...backends].map(closeBackend));
  }

  return {
    async openApp(options = {}) {
      const backend = options.backend ?? (await startBackend());
      return openApp({ browser, previewUrl: previewServer.url, backend }, options);
    },
    async closeApp({ page, backend }) {
      await page.context().close();
      await closeBackend(backend);
    },
    closeApps,
    async close() {
      await closeApps();
      await Promise.all([browser.close(), previewServer.close()]);
    },
  };
}

/** Runs a script against one app, then stops everything. Rejects if the page logged an error. */
export async function driveApp(
  options: AppOptions,
  runScript: (app: AppDriver, harness: PreviewHarness) => Promise<void>,
): Promise<void> {
  const harness = await startPreviewHarness();
  try {
    const app = await harness.openApp(options);
    await runScript(app, harness);
    if (app.errors.length > 0) throw new Error(`The page logged errors:\n${app.errors.join('\n')}`);
  } finally {
    await harness.close();
  }
}
