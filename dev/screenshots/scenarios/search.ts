import { ALL_DEVICES, type Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'search',
    async run({ page, openPath, captureState }) {
      await openPath('/search');
      await captureState('empty');
      await page.getByTestId('search.field').fill('to');
      await page.getByTestId('search.result.Tomatoes').waitFor();
      await captureState('results', ALL_DEVICES);
      await page.getByTestId('search.field').fill('the');
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, 2_000);
      await captureState('notes-results');
      await page.getByTestId('search.field').fill('zeppelin');
      await page.getByTestId('search.no-results').waitFor();
      await captureState('no-results');
      await page.getByTestId('search.field').fill('zeppelin '.repeat(20));
      await captureState('long-query', ['small']);
    },
  },
];
