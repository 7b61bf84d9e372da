export interface ExpectOptions {
  /** The testID of an ancestor to search in. Defaults to the whole screen. */
  within?: string;
  timeoutMs?: number;
}

export const DEFAULT_TIMEOUT_MS = 20_000;

/** Operates the app as a user does. Every method first waits for its element. */
export interface AppDriver {
  /** The loopback port at which the app expects the server, or 0 if any port works. */
  serverPort: number;
  /** Starts the app as after a new installation. */
  launchApp(serverUrl: string): Promise<void>;
  terminateApp(): Promise<void>;
  tap(testID: string): Promise<void>;
  tapText(text: string, options?: ExpectOptions): Promise<void>;
  longPress(testID: string): Promise<void>;
  /** Replaces the text of a field. */
  typeText(testID: string, text: string): Promise<void>;
  /** Presses the return key in a field. */
  submitText(testID: string): Promise<void>;
  /** Runs one of the element's `accessibilityActions`, as a screen reader does. */
  performAction(testID: string, actionName: string): Promise<void>;
  /** Scrolls horizontally from the start of a scroll view until `testID` is visible. */
  scrollToElement(scrollViewTestID: string, testID: string): Promise<void>;
  expectElement(testID: string, options?: ExpectOptions): Promise<void>;
  expectNoElement(testID: string): Promise<void>;
  expectText(text: string, options?: ExpectOptions): Promise<void>;
  expectFieldValue(testID: string, value: string): Promise<void>;
  expectDisabled(testID: string): Promise<void>;
}
