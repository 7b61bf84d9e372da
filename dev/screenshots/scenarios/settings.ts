import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'account',
    async run({ page, captureState, setOffline }) {
      await page.getByTestId('home.settings').click();
      await captureState('settings', ['small', 'large-text', 'tablet']);

      await page.getByTestId('settings.display-name').click();
      await captureState('display-name');
      await page.getByTestId('display-name.cancel').click();

      await page.getByTestId('settings.password').click();
      await captureState('password');
      await page.getByTestId('password.cancel').click();

      await page.getByTestId('settings.crash-reports').click();
      await page.getByTestId('settings.delete-account').scrollIntoViewIfNeeded();
      await captureState('settings-end');

      await page.getByTestId('settings.delete-account').click();
      await captureState('delete-account');
      await setOffline(true);
      await captureState('delete-account-offline');
    },
  },
];
