import type { Operation } from '@planner/core/operations/operation';
import { ALL_DEVICES, type Scenario, type ScenarioContext } from '../scenario';

const EXTRA_DEFS: Operation[] = [
  {
    name: 'createAttributeDef',
    args: { id: 'priority', name: 'Priority', type: 'choice', options: ['High', 'Medium', 'Low'] },
  },
  { name: 'createAttributeDef', args: { id: 'due', name: 'Due', type: 'date' } },
  { name: 'createAttributeDef', args: { id: 'ordered', name: 'Ordered', type: 'boolean' } },
];

function openDetails(
  context: ScenarioContext,
  listTitle: string,
  itemTitle?: string,
): Promise<void> {
  return context.openPath(
    `/sheets/details/${context.backend.findItem(listTitle, itemTitle).itemId}`,
  );
}

async function addShedList({ backend }: ScenarioContext): Promise<string> {
  const { rootId } = await backend.addList('sam', {
    title: 'Shed',
    template: 'bom',
    items: [
      {
        title: 'Roofing felt, green mineral finish, for the north side and the porch',
        notes:
          'Overlap by 75 mm. The guide at https://example.com/guides/felt-a-shed-roof has pictures.',
        values: {
          quantity: 12.5,
          unit: 'm',
          'price-EUR': 1249.5,
          store: 'Builders’ merchant on the ring road, trade counter',
        },
      },
      { title: 'Hinge', values: { quantity: 4, 'price-EUR': 3.2, store: 'Hardware store' } },
      { title: 'Latch', values: { quantity: 1, store: 'Hardware store' } },
      { title: 'Board', values: { store: 'Timber yard' } },
    ],
  });
  const itemIds = [backend.findItem('Shed', 'Hinge').itemId];
  await backend.executeAs('sam', rootId, [
    ...EXTRA_DEFS,
    { name: 'setAttributeValue', args: { itemIds, defId: 'priority', value: 'High' } },
    { name: 'setAttributeValue', args: { itemIds, defId: 'due', value: '2027-01-16' } },
    { name: 'setAttributeValue', args: { itemIds, defId: 'ordered', value: true } },
  ]);
  return rootId;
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
  {
    name: 'attributes',
    async run(context) {
      const { page, backend, captureState, openPath } = context;
      await openPath(`/sheets/attributes/${await addShedList(context)}`);
      await captureState('attributes', ALL_DEVICES);

      await page.getByTestId('attributes.row.store.handle').hover();
      const handle = (await page.getByTestId('attributes.row.store.handle').boundingBox())!;
      await page.mouse.down();
      await page.mouse.move(handle.x + 20, handle.y - 70, { steps: 10 });
      await captureState('attributes-dragging');
      await page.mouse.up();
      await captureState('attributes-dropped');

      await page.getByTestId('attributes.row.priority').click();
      await captureState('attribute-choice', ['large-text']);
      await page.getByTestId('attribute.confirm').click();
      await page.getByTestId('attributes.row.price-EUR').click();
      await page.getByTestId('attribute.currency').click();
      await captureState('attribute-currency', ['small']);
      await page.getByTestId('attribute.delete').click();
      await captureState('attribute-delete');
      await page.getByTestId('dialog.confirm').click();

      await page.getByTestId('attributes.add').click();
      await page.getByTestId('new-attribute.name').fill('store');
      await page.getByTestId('new-attribute.type.choice').click();
      await page.getByTestId('new-attribute.confirm').click();
      await captureState('attribute-new', ['small', 'large-text']);
      await page.getByTestId('new-attribute.name').fill('Finish');
      await page.getByTestId('new-attribute.confirm').click();
      await page.getByTestId('attributes.confirm').click();

      const { rootId } = await backend.addList('sam', {
        title: 'Ideas',
        template: 'blank',
        items: [],
      });
      await openPath(`/sheets/attributes/${rootId}`);
      await captureState('attributes-empty');
    },
  },
];
