import type { Session } from '@planner/core/protocol/auth';
import { createTestApis, TEST_PASSWORD } from '../../support/test-apis';
import { setUpTestBackend, type TestBackend } from '../../support/test-backend';
import type { TestDevice } from '../../support/test-device';
import type { AppDriver } from './driver';

export interface AcceptanceCheck extends TestBackend {
  driver: AppDriver;
  /** A new account. The app starts signed out. */
  session: Session;
  /** A second device of that account, to create lists on and to read what the app has synced. */
  device: TestDevice;
  /** Waits until `device` has synced, then signs in to its account and waits for Home. */
  signIn(): Promise<void>;
  /** Signs in and opens a list from Home. */
  openList(title: string): Promise<void>;
  /** Adds a child to the open item and waits for its row. */
  addItem(title: string): Promise<void>;
  expectOpenItem(title: string): Promise<void>;
}

// apps/mobile/e2e/jest.config.js defines this global.
const isDetoxRun = 'IS_DETOX_RUN' in globalThis;

// Each driver's imports load only under its own Jest configuration.
const { createDriver } = jest.requireActual<{ createDriver(): AppDriver }>(
  isDetoxRun ? './detox-driver' : './testing-library-driver',
);

/** Registers Jest hooks that give each test a newly installed app on a real server. */
export function setUpAcceptanceCheck(): AcceptanceCheck {
  const driver = createDriver();
  const check = setUpTestBackend(driver.serverPort) as AcceptanceCheck;
  check.driver = driver;

  beforeEach(async () => {
    check.session = await createTestApis(check.server).completeSignUp();
    check.device = await check.startDevice(check.session);
    await driver.launchApp(check.network.url);
  });

  afterEach(() => driver.terminateApp());

  check.signIn = async () => {
    await check.device.waitUntilSynced();
    await driver.typeText('sign-in.email', check.session.user.email);
    await driver.typeText('sign-in.password', TEST_PASSWORD);
    await driver.tap('sign-in.submit');
    await driver.expectElement('home');
  };

  check.openList = async (title) => {
    await check.signIn();
    await driver.tap(`home.list.${title}`);
  };

  check.addItem = async (title) => {
    await driver.typeText('quick-add.input', title);
    await driver.submitText('quick-add.input');
    await driver.expectText(title, { within: 'outline.list' });
  };

  check.expectOpenItem = (title) => driver.expectText(title, { within: 'item.title-button' });

  return check;
}
