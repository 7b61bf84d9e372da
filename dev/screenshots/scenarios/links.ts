import { ALL_DEVICES, type Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'panel-and-picker',
    async run({ page, backend, openItem, openPath, captureState }) {
      await openItem('Garage workbench');
      await openPath(`/sheets/details/${backend.findItem('Garage workbench', 'Top').itemId}`);
      await page.getByTestId('links.others.add').scrollIntoViewIfNeeded();
      await captureState('panel', ['small', 'large-text']);
      await page.getByTestId('links.dependencies.add').click();
      await captureState('nearby-items');
      await page.getByTestId('add-link.search').fill('dr');
      await page.getByTestId('add-link.result.Drawer').click();
      await captureState('loop', ALL_DEVICES);
      await page.getByTestId('add-link.search').fill('zeppelin');
      await captureState('no-results');
    },
  },
  {
    name: 'view-only',
    async run({ backend, openPath, captureState }) {
      const { itemId } = backend.findItem('Moving day', 'Hand over the keys');
      await openPath(`/sheets/details/${itemId}`);
      await captureState('view-only-panel');
      await openPath(`/sheets/add-link/${itemId}`);
      await captureState('view-only-picker');
    },
  },
];
