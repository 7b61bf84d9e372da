import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../demo-data/accounts';
import { ALL_DEVICES, type Scenario } from '../scenario';

const LONG_PRESS_MS = 700;

export const scenarios: Scenario[] = [
  {
    name: 'lists',
    async run({ page, captureState, setOffline }) {
      await page.getByTestId('home.list.Weekly').waitFor();
      await captureState('lists', ALL_DEVICES);

      await setOffline(true);
      await page.getByTestId('home.list.Tools').click({ delay: LONG_PRESS_MS });
      await captureState('list-menu');

      await page.getByTestId('home.list-menu.delete').click();
      await page.getByTestId('toast').waitFor();
      await captureState('offline-after-delete', ['small']);
    },
  },
  {
    name: 'empty',
    account: 'kim',
    async run({ page, backend, captureState }) {
      await captureState('empty', ['small', 'large-text']);

      await page.getByTestId('home.empty.create').click();
      await page.getByTestId('new-list.confirm').click();
      await captureState('new-list-invalid');

      await page.getByTestId('new-list.title').fill('Weekly');
      await page.getByTestId('new-list.template.shopping').click();
      await captureState('new-list', ALL_DEVICES);

      await page.getByTestId('new-list.cancel').click();
      await page.getByTestId('dialog.confirm').click();
      await backend.addList('kim', {
        title:
          'Everything we still have to sort out before the kitchen fitters arrive on the first Monday in March',
        template: 'bom',
        items: ['Worktop'],
      });
      await page.getByTestId('home.lists').waitFor();
      await captureState('long-title', ['small']);
    },
  },
  {
    name: 'many-lists',
    async run({ page, backend, captureState }) {
      for (const title of ['Allotment', 'Bike repairs', 'Camping', 'Books', 'Party', 'Loft']) {
        await backend.addList('sam', { title, template: 'blank', items: [] });
      }
      await page.getByTestId('home.list.Loft').hover();
      await page.mouse.wheel(0, 2_000);
      await captureState('scrolled', ['small']);
      await page.getByTestId('home.list.Moving day').click({ delay: LONG_PRESS_MS });
      await captureState('list-menu-view-only');
    },
  },
  {
    name: 'first-download',
    account: null,
    async run({ page, captureState, setOffline }) {
      // The route handler never answers, so the download stays at its start.
      await page.route('**/items?*', () => {});
      await page.getByTestId('sign-in.email').fill(DEMO_ACCOUNTS.sam.email);
      await page.getByTestId('sign-in.password').fill(DEMO_PASSWORD);
      await page.getByTestId('sign-in.submit').click();
      await page.getByTestId('home.download-progress').waitFor();
      await captureState('first-download');

      await setOffline(true);
      await captureState('first-download-offline');
    },
  },
];
