import type { Scenario } from '../scenario';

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
      await captureState('entries', ['small', 'large-text']);
      await page.getByTestId('trash.restore.Basil').click();
      await captureState('restored');
    },
  },
];
