import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'search',
    async run({ page, openPath, captureState }) {
      await openPath('/search');
      await captureState('empty');
      await page.getByTestId('search.field').fill('to');
      await page.getByTestId('search.result.Tomatoes').waitFor();
      await captureState('results', ['small', 'large-text', 'tablet']);
      await page.getByTestId('search.field').fill('zeppelin');
      await page.getByTestId('search.no-results').waitFor();
      await captureState('no-results');
    },
  },
];
