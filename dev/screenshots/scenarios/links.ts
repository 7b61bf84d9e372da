import { ALL_DEVICES, type Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'panel-and-picker',
    async run(context) {
      const { page, backend, openItem, openPath, captureState } = context;
      await openItem('Garage workbench');
      await openPath(`/sheets/details/${backend.findItem('Garage workbench', 'Top').itemId}`);
      await page.getByTestId('links.others.add').scrollIntoViewIfNeeded();
      await captureState('panel', ['small']);
      await context.setDevice('large-text');
      await page.getByTestId('links.others.add').scrollIntoViewIfNeeded();
      await captureState('panel-large-text');
      await context.setDevice('phone');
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
    name: 'edge-cases',
    async run({ page, backend, openPath, captureState }) {
      const chores = Array.from(
        { length: 24 },
        (_, index) => `Sand and oil the banister on floor ${index + 1}, both sides`,
      );
      const { rootId } = await backend.addList('sam', {
        title: 'Staircase',
        template: 'blank',
        items: [{ title: 'Move the furniture back in', children: ['Piano'] }, ...chores],
        links: chores.map((to) => ({ from: 'Move the furniture back in', kind: 'dependsOn', to })),
      });
      await openPath(
        `/sheets/details/${backend.findItem('Staircase', 'Move the furniture back in').itemId}`,
      );
      await page.getByTestId('links.others.add').scrollIntoViewIfNeeded();
      await captureState('many-links');

      const { itemId } = backend.findItem('Staircase', 'Piano');
      await openPath(`/sheets/add-link/${itemId}`);
      await captureState('no-nearby-items', ['small']);
      await backend.executeAs('sam', rootId, [
        { name: 'deleteItems', args: { itemIds: [itemId] } },
      ]);
      await page.getByTestId('add-link.unavailable').waitFor();
      await captureState('deleted-while-open');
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
