import { ALL_DEVICES, type Scenario } from '../scenario';
import { addShedList } from '../shed-list';

export const scenarios: Scenario[] = [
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
  {
    name: 'edge-cases',
    async run({ page, backend, captureState, openPath }) {
      const { rootId } = await backend.addList('sam', {
        title: 'Seed catalogue',
        template: 'brain',
        items: [],
        extraAttributeDefs: Array.from({ length: 98 }, (_, index) => ({
          id: `bed-${index}`,
          name: `Days from sowing to harvest in bed ${index + 1}`,
          type: 'number',
        })),
      });
      await openPath(`/sheets/attributes/${rootId}`);
      await page.getByTestId('attributes.add').scrollIntoViewIfNeeded();
      await captureState('attributes-full');

      await page.getByTestId('attributes.row.bed-97').click();
      await captureState('attribute-long-name', ['small']);
      await backend.executeAs('sam', rootId, [
        { name: 'deleteAttributeDef', args: { defId: 'bed-97' } },
      ]);
      await page.getByTestId('attribute.deleted').waitFor();
      await captureState('attribute-deleted');
    },
  },
];
