import { ALL_DEVICES, type Scenario } from '../scenario';

const DELETED_ITEMS = [['Lisbon in May', 'Sintra'], ['Weekly', 'Basil'], ['Tools']] as const;

export const scenarios: Scenario[] = [
  {
    name: 'trash',
    async run({ page, backend, captureState }) {
      await page.getByTestId('home.trash').click();
      await captureState('empty');
      for (const [listTitle, itemTitle] of DELETED_ITEMS) {
        const { rootId, itemId } = await backend.findItem(listTitle, itemTitle);
        await backend.executeAs('sam', rootId, [
          { name: 'deleteItems', args: { itemIds: [itemId] } },
        ]);
      }
      await page.getByTestId('trash.entry.Tools').waitFor();
      await captureState('entries', ALL_DEVICES);
      await page.getByTestId('trash.restore.Basil').click();
      await captureState('restored');
    },
  },
  {
    name: 'long',
    async run({ page, backend, captureState }) {
      const title = 'Everything that the workshop needs before the winter comes';
      const items = Array.from(
        { length: 20 },
        (_, index) => `Draught strip ${index + 1} for the big doors and the skylight`,
      );
      const { rootId } = await backend.addList('sam', { title, template: 'bom', items });
      const itemIds = items.map((itemTitle) => backend.findItem(title, itemTitle).itemId);
      await backend.executeAs('sam', rootId, [{ name: 'deleteItems', args: { itemIds } }]);
      await page.getByTestId('home.trash').click();
      await captureState('long', ['small']);
      await page.mouse.wheel(0, 400);
      await captureState('scrolled');
    },
  },
];
