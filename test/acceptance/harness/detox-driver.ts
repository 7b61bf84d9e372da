import { by, device, element, waitFor } from 'detox';
import { SERVER_PORT } from '../../../apps/mobile/e2e/server-port';
import { waitUntil } from '../../support/wait-until';
import { DEFAULT_TIMEOUT_MS, type AppDriver, type ExpectOptions } from './driver';

const SCROLL_STEP_POINTS = 120;

async function findMatch(matcher: Detox.NativeMatcher, options: ExpectOptions = {}) {
  const { within: ancestorTestID, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const scopedMatcher =
    ancestorTestID === undefined ? matcher : matcher.withAncestor(by.id(ancestorTestID));
  const match = element(scopedMatcher).atIndex(0);
  await waitFor(match).toExist().withTimeout(timeoutMs);
  return match;
}

function findElement(testID: string, options?: ExpectOptions) {
  return findMatch(by.id(testID), options);
}

async function isDisabled(testID: string): Promise<boolean> {
  const attributes = await (await findElement(testID)).getAttributes();
  if ('enabled' in attributes && !attributes.enabled) return true;
  if (device.getPlatform() === 'android') return false;
  // On iOS `enabled` describes only a UIControl. A Pressable has an accessibility trait instead.
  await findMatch(by.id(testID).and(by.traits(['notEnabled'])));
  return true;
}

/** Operates a release build on a simulator or an emulator. */
export function createDriver(): AppDriver {
  return {
    serverPort: SERVER_PORT,
    async launchApp() {
      await device.launchApp({
        delete: true,
        newInstance: true,
        languageAndLocale: { language: 'en-GB', locale: 'en-GB' },
        // Sync requests continue in the background, so Detox must not wait for them to end.
        launchArgs: { detoxURLBlacklistRegex: [`.*:${SERVER_PORT}.*`] },
      });
    },
    terminateApp: () => device.terminateApp(),
    async tap(testID) {
      await (await findElement(testID)).tap();
    },
    async tapText(text, options) {
      await (await findMatch(by.text(text), options)).tap();
    },
    async longPress(testID) {
      await (await findElement(testID)).longPress();
    },
    async typeText(testID, text) {
      const field = await findElement(testID);
      await field.tap();
      await field.replaceText(text);
    },
    async submitText(testID) {
      await (await findElement(testID)).tapReturnKey();
    },
    async performAction(testID, actionName) {
      await (await findElement(testID)).performAccessibilityAction(actionName);
    },
    async scrollToElement(scrollViewTestID, testID) {
      await (await findElement(scrollViewTestID)).scrollTo('left');
      await waitFor(element(by.id(testID)))
        .toBeVisible()
        .whileElement(by.id(scrollViewTestID))
        .scroll(SCROLL_STEP_POINTS, 'right');
    },
    async expectElement(testID, options) {
      await findElement(testID, options);
    },
    async expectNoElement(testID) {
      await waitFor(element(by.id(testID)))
        .not.toExist()
        .withTimeout(DEFAULT_TIMEOUT_MS);
    },
    async expectText(text, options) {
      await findMatch(by.text(text), options);
    },
    async expectFieldValue(testID, value) {
      await waitFor(element(by.id(testID)))
        .toHaveText(value)
        .withTimeout(DEFAULT_TIMEOUT_MS);
    },
    async expectDisabled(testID) {
      await waitUntil(`testID "${testID}" to be disabled`, () => isDisabled(testID));
    },
  };
}
