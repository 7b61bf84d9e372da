import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { installApp, type AppInstallation } from '../../support/app-installation';
import { DEFAULT_TIMEOUT_MS, type AppDriver, type ExpectOptions } from './driver';

function getScope({ within: ancestorTestID }: ExpectOptions) {
  return ancestorTestID === undefined ? screen : within(screen.getByTestId(ancestorTestID));
}

function retryQuery<Result>(query: () => Result, timeoutMs = DEFAULT_TIMEOUT_MS): Promise<Result> {
  return waitFor(query, { timeout: timeoutMs });
}

function findElement(testID: string, options: ExpectOptions = {}) {
  return retryQuery(() => getScope(options).getByTestId(testID), options.timeoutMs);
}

function findText(text: string, options: ExpectOptions = {}) {
  return retryQuery(() => getScope(options).getAllByText(text)[0]!, options.timeoutMs);
}

// Testing Library ignores an event on a disabled element, which would fail a later step instead.
function findEnabledElement(testID: string) {
  return retryQuery(() => {
    const element = screen.getByTestId(testID);
    expect(element).toBeEnabled();
    return element;
  });
}

/**
 * Renders the app in the Jest process. It uses fireEvent because userEvent.press runs on real
 * timers, where a busy machine turns a tap into a long press.
 */
export function createDriver(): AppDriver {
  let installation: AppInstallation;

  return {
    serverPort: 0,
    async launchApp(serverUrl) {
      installation = await installApp(serverUrl);
      await installation.launch();
    },
    terminateApp: () => installation.uninstall(),
    async tap(testID) {
      await fireEvent.press(await findEnabledElement(testID));
    },
    async tapText(text, options) {
      await fireEvent.press(await findText(text, options));
    },
    async longPress(testID) {
      await fireEvent(await findEnabledElement(testID), 'longPress', { nativeEvent: {} });
    },
    async typeText(testID, text) {
      const field = await findEnabledElement(testID);
      await fireEvent(field, 'focus', { nativeEvent: {} });
      await fireEvent.changeText(field, text);
    },
    async submitText(testID) {
      const field = await findEnabledElement(testID);
      await fireEvent(field, 'submitEditing', { nativeEvent: { text: field.props.value } });
    },
    async performAction(testID, actionName) {
      const element = await findEnabledElement(testID);
      expect(element.props.accessibilityActions).toContainEqual(
        expect.objectContaining({ name: actionName }),
      );
      await fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
    },
    async scrollToElement(scrollViewTestID, testID) {
      await findElement(testID, { within: scrollViewTestID });
    },
    async expectElement(testID, options) {
      await findElement(testID, options);
    },
    async expectNoElement(testID) {
      await retryQuery(() => expect(screen.queryByTestId(testID)).not.toBeOnTheScreen());
    },
    async expectText(text, options) {
      await findText(text, options);
    },
    async expectFieldValue(testID, value) {
      await retryQuery(() => expect(screen.getByTestId(testID)).toHaveDisplayValue(value));
    },
    async expectDisabled(testID) {
      await retryQuery(() => expect(screen.getByTestId(testID)).toBeDisabled());
    },
  };
}
