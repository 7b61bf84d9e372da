import type { Page } from 'playwright-core';
import type { Scenario } from '../scenario';

const STATEMENT_DELAY_MS = 100;

/** Delays each SQLite statement, and holds them all once the busy indicator contains `text`. */
async function stallDatabaseAt(page: Page, text: string): Promise<void> {
  await page.evaluate(`{
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      const indicator = document.querySelector('[data-testid="busy"]');
      if (indicator?.textContent.includes(${JSON.stringify(text)})) return;
      setTimeout(() => postMessage.call(this, message), ${STATEMENT_DELAY_MS});
    };
  }`);
}

export const scenarios: Scenario[] = [
  {
    name: 'paste',
    async run({ page, openItem, captureState }) {
      await openItem('Garage workbench');
      await stallDatabaseAt(page, '%');
      await page.getByTestId('quick-add.input').fill('Screw\n'.repeat(600));
      await page.getByTestId('busy').getByText('%').waitFor();
      await captureState('adding', ['small', 'large-text']);
    },
  },
  {
    name: 'duplicate',
    async run({ page, openItem, captureState }) {
      await openItem('Garage workbench');
      await page.getByTestId('item.menu').click();
      await stallDatabaseAt(page, 'Duplicating');
      await page.getByTestId('item-menu.duplicate').click();
      await page.getByTestId('busy').waitFor();
      await captureState('duplicating');
    },
  },
];
