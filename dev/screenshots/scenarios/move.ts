import type { DemoItem } from '../../demo-data/types';
import { ALL_DEVICES, type Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'move',
    async run({ page, openItem, captureState }) {
      await openItem('Lisbon in May', 'Sintra');
      await page.getByTestId('item.menu').last().click();
      await page.getByTestId('item-menu.move').click();
      await page.getByTestId('move.node.Daily plans').click();
      await captureState('tree', ALL_DEVICES);
      await page.getByTestId('move.search').fill('zeppelin');
      await captureState('no-results');
      await page.getByTestId('move.search').fill('pa');
      await page.getByTestId('move.result.Pena Palace').click();
      await page.getByTestId('move.confirm').click();
      await captureState('into-itself');
      await page.getByTestId('move.cancel').click();
      await page.getByTestId('toast').waitFor({ state: 'detached' });

      await page.getByTestId('item.menu').last().click();
      await page.getByTestId('item-menu.copy').click();
      await page.getByTestId('move.expand.Things to remember').click();
      await page.getByTestId('move.node.Things to remember').click();
      await captureState('copy');
      await page.getByTestId('move.confirm').click();
      await captureState('copied');
    },
  },
  {
    name: 'long',
    async run({ page, openPath, captureState, backend }) {
      const title = 'Everything that the workshop needs before the winter comes';
      let item: DemoItem = { title: 'Draught strips for the big doors and the skylight' };
      for (let level = 9; level > 0; level--) item = { title: `Box ${level}`, children: [item] };
      const { rootId } = await backend.addList('sam', { title, template: 'bom', items: [item] });
      const path = `/sheets/move?rootId=${rootId}&itemIds=${backend.findItem(title, 'Box 9').itemId}`;
      await openPath(path);
      await captureState('long', ['small']);

      await backend.executeAs('sam', rootId, [
        { name: 'deleteItems', args: { itemIds: [rootId] } },
      ]);
      await page.getByText('This list is no longer available').waitFor();
      await captureState('list-deleted');
    },
  },
];
