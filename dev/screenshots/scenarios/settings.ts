import { ALL_DEVICES, type Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'account',
    async run({ page, captureState, setOffline }) {
      await page.getByTestId('home.settings').click();
      await captureState('settings', ALL_DEVICES);

      await page.getByTestId('settings.display-name').click();
      await captureState('display-name');
      await page.getByTestId('display-name.cancel').click();

      await page.getByTestId('settings.password').click();
      await captureState('password', ['small', 'large-text']);
      await page.getByTestId('password.confirm').click();
      await captureState('password-invalid');
      await page.getByTestId('password.cancel').click();

      await page.getByTestId('settings.crash-reports').click();
      await page.mouse.wheel(0, 1000);
      await captureState('settings-end');

      await page.getByTestId('settings.delete-account').click();
      await captureState('delete-account', ['small', 'large-text']);
      await setOffline(true);
      await captureState('delete-account-offline');
    },
  },
  {
    name: 'unsynced',
    async run({ page, backend, captureState, openItem, openPath, setOffline }) {
      await setOffline(true);
      await openItem('Treehouse');
      await page.getByTestId('quick-add.input').fill('Rope ladder, the one with wooden rungs');
      await page.getByTestId('quick-add.input').press('Enter');
      await openPath('/settings');
      await captureState('settings-offline');

      await page.getByTestId('settings.sign-out').click();
      await captureState('sign-out-unsynced');
      await page.getByTestId('dialog.cancel').click();

      await backend.server.database.updateTable('share').set({ role: 'view' }).execute();
      await setOffline(false);
      await page.getByTestId('settings.sync.unsynced').click();
      await captureState('unsynced', ['small']);

      await page.getByTestId('unsynced.0.dismiss').click();
      await captureState('unsynced-empty');
    },
  },
];
