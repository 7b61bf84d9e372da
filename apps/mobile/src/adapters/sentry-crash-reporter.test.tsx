import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { waitUntil } from '../../../../test/support/wait-until';
import type { CrashReporter } from '../services/types';
import { createSentryCrashReporter } from './sentry-crash-reporter';

// Evaluating the SDK starts a 5-second timer, which would keep the Jest worker from exiting.
jest.useFakeTimers();
const Sentry = jest.requireActual<typeof import('@sentry/react-native')>('@sentry/react-native');
jest.useRealTimers();

const USER_TEXTS = ['Divorce lawyer', 'pat@example.com', '1234.56'];

let receiver: Server;
let reports: string[];
let reporter: CrashReporter;

beforeEach(async () => {
  reports = [];
  receiver = createServer((request, response) => {
    void text(request).then((body) => {
      reports.push(body);
      response.end('{}');
    });
  }).listen(0, '127.0.0.1');
  await once(receiver, 'listening');
  const { port } = receiver.address() as AddressInfo;
  reporter = createSentryCrashReporter(`http://key@127.0.0.1:${port}/1`);
});

afterEach(async () => {
  await reporter.setEnabled(false);
  receiver.closeAllConnections();
  receiver.close();
});

function waitForReport(expectedText: string): Promise<string> {
  return waitUntil(`a report contains "${expectedText}"`, () =>
    reports.find((report) => report.includes(expectedText)),
  );
}

/** Reports are sent in order, so an earlier one would arrive before this marker. */
async function getReportsBeforeMarker(): Promise<string[]> {
  await reporter.setEnabled(true);
  reporter.reportRejectedOperation({ operationName: 'marker', code: 'invalid' });
  const marker = await waitForReport('marker');
  return reports.filter((report) => report !== marker);
}

function throwUncaughtError(error: Error): void {
  ErrorUtils.getGlobalHandler()(error, false);
}

test('sends nothing that was reported before opt-in', async () => {
  reporter.reportError(new RangeError('before opt-in'));
  reporter.reportRejectedOperation({ operationName: 'moveItem', code: 'forbidden' });

  expect(await getReportsBeforeMarker()).toEqual([]);
});

test('sends nothing that was reported after opt-out', async () => {
  await reporter.setEnabled(true);
  await reporter.setEnabled(false);

  reporter.reportError(new RangeError('after opt-out'));
  throwUncaughtError(new TypeError('after opt-out'));
  await new Promise(setImmediate);

  expect(await getReportsBeforeMarker()).toEqual([]);
});

test('sends an uncaught error with its stack after opt-in', async () => {
  await reporter.setEnabled(true);

  throwUncaughtError(new TypeError('uncaught'));

  expect(await waitForReport('TypeError')).toContain('"lineno":');
});

test('sends a rejected operation by name and code', async () => {
  await reporter.setEnabled(true);

  reporter.reportRejectedOperation({ operationName: 'moveItem', code: 'forbidden' });

  expect(await waitForReport('moveItem')).toContain('moveItem was rejected: forbidden');
});

test.each([
  ['its message', () => new Error(USER_TEXTS.join(' '))],
  ['a line that resembles a stack frame', () => new Error(`\n at ${USER_TEXTS.join(' ')}:1:2`)],
  ['its cause', () => new Error('failed', { cause: new Error(USER_TEXTS.join(' ')) })],
  ['a thrown string', () => USER_TEXTS.join(' ')],
  ['a thrown object', () => Object.fromEntries(USER_TEXTS.map((text) => [text, text]))],
])('omits user text in %s, breadcrumbs and scope data', async (_location, createError) => {
  await reporter.setEnabled(true);
  Sentry.addBreadcrumb({ message: USER_TEXTS[0] });
  Sentry.setUser({ email: USER_TEXTS[1] });
  Sentry.setExtra('price', USER_TEXTS[2]);

  reporter.reportError(createError());

  const report = await waitForReport('exception');
  expect(USER_TEXTS.filter((text) => report.includes(text))).toEqual([]);
});
