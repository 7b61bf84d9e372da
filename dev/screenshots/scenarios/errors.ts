import { PROTOCOL_VERSION_HEADER } from '@planner/core/protocol/http';
import type { Page } from 'playwright-core';
import { ALL_DEVICES, type Scenario } from '../scenario';

/** Reloads the page with `replacementSql` for each statement whose SQL or parameters contain `fragment`. */
async function reloadWithReplacedSql(
  page: Page,
  fragment: string,
  replacementSql: string,
): Promise<void> {
  await page.addInitScript(`{
    const postMessage = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      if (JSON.stringify(message.request).includes(${JSON.stringify(fragment)})) {
        message.request.sql = ${JSON.stringify(replacementSql)};
      }
      postMessage.call(this, message);
    };
  }`);
  await page.reload();
}

export const scenarios: Scenario[] = [
  {
    name: 'update-required',
    async run({ page, captureState }) {
      await page.route('**/lists', (route) =>
        route.continue({
          headers: { ...route.request().headers(), [PROTOCOL_VERSION_HEADER]: '0' },
        }),
      );
      await page.reload();
      await page.getByTestId('sync-banner.update-required').waitFor();
      await captureState('update-required');
    },
  },
  {
    name: 'storage',
    async run({ page, captureState, errors }) {
      await reloadWithReplacedSql(page, 'pragma user_version', 'select 999 as user_version');
      await page.getByTestId('storage-failure').waitFor();
      await captureState('newer-database');

      await reloadWithReplacedSql(page, 'pragma user_version', 'invalid');
      await page.getByTestId('storage-failure').waitFor();
      await captureState('unreadable-database', ['small']);
      // The preview's crash reporter logs the errors that this scenario causes.
      errors.length = 0;
    },
  },
  {
    name: 'crash',
    async run({ page, openPath, captureState, errors }) {
      await reloadWithReplacedSql(page, 'unreadable-item-id', 'invalid');
      await page.getByTestId('home').waitFor();
      await openPath('/items/unreadable-item-id');
      await page.getByTestId('error').waitFor();
      await captureState('crashed-screen', ALL_DEVICES);
      // React logs the error that this scenario causes.
      errors.length = 0;
    },
  },
];
