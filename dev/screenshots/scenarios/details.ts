import { ALL_DEVICES, type Scenario, type ScenarioContext } from '../scenario';
import { addShedList } from '../shed-list';

function openDetails(
  context: ScenarioContext,
  listTitle: string,
  itemTitle?: string,
): Promise<void> {
  return context.openPath(
    `/sheets/details/${context.backend.findItem(listTitle, itemTitle).itemId}`,
  );
}

export const scenarios: Scenario[] = [
  {
    name: 'typical',
    async run(context) {
      const { page, captureState } = context;
      await openDetails(context, 'Garage workbench', 'Top');
      await captureState('item', ALL_DEVICES);
      await page.getByTestId('details.confirm').click();
      await openDetails(context, 'Weekly');
      await captureState('list');
      await page.getByTestId('details.confirm').click();
      await openDetails(context, 'Moving day');
      await captureState('view-only');
      await page.getByTestId('details.confirm').click();
      await openDetails(context, 'Moving day', 'Hand over the keys');
      await captureState('view-only-item');
      await page.getByTestId('details.confirm').click();
      await context.openPath(`/sheets/attributes/${context.backend.findItem('Moving day').rootId}`);
      await captureState('attributes-view-only');
    },
  },
  {
    name: 'editors',
    async run(context) {
      const { page, backend, captureState } = context;
      const rootId = await addShedList(context);
      await openDetails(context, 'Shed', 'Hinge');
      await captureState('all-types', ['small', 'large-text']);
      await page.getByTestId('details.values.store.input').click();
      await captureState('suggestions');
      await page.getByTestId('details.values.store.suggestion.Timber yard').click();
      await page.getByTestId('details.values.priority.button').click();
      await captureState('options');
      await page.getByTestId('details.values.priority.option.Low').click();
      await page.getByTestId('details.values.due.button').click();
      await page.getByTestId('details.title').fill('');
      await page.getByTestId('details.values.quantity.input').fill('1/0');
      await page.getByTestId('details.values.price-EUR.input').fill('3.205');
      await captureState('errors');
      await page.getByTestId('details.confirm').click();
      await captureState('discard');
      await page.getByTestId('dialog.confirm').click();

      await openDetails(
        context,
        'Shed',
        'Roofing felt, green mineral finish, for the north side and the porch',
      );
      await page.getByTestId('attribute-shortcuts.add.packSize').click();
      await captureState('long', ['small']);
      await page.getByTestId('details.confirm').click();

      const itemIds = ['Hinge', 'Latch'].map((title) => backend.findItem('Shed', title).itemId);
      await context.openPath(`/sheets/set-attributes?rootId=${rootId}&itemIds=${itemIds.join()}`);
      await captureState('selected-items', ['small']);
      await page.getByTestId('set-attributes.confirm').click();

      await openDetails(context, 'Shed', 'Latch');
      await backend.executeAs('sam', rootId, [{ name: 'deleteItems', args: { itemIds } }]);
      await page.getByTestId('details.deleted').waitFor();
      await captureState('deleted');
      await page.getByTestId('details.confirm').click();
      await context.openPath('/sheets/details/unknown');
      await captureState('unavailable');
    },
  },
];
