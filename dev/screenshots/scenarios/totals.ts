import { camperVan } from '../../demo-data/lists/camper-van';
import { ALL_DEVICES, type Scenario, type ScenarioContext } from '../scenario';

function openTotals({ openPath, backend }: ScenarioContext, listTitle: string): Promise<void> {
  return openPath(`/items/${backend.findItem(listTitle).itemId}?view=totals`);
}

export const scenarios: Scenario[] = [
  {
    name: 'workbench',
    async run(context) {
      const { page, captureState } = context;
      await openTotals(context, 'Garage workbench');
      await captureState('parts', ALL_DEVICES);
      await page.getByTestId('totals.part.Screw').click();
      await captureState('where-used', ['small', 'large-text']);
      await page.getByTestId('whereUsed.confirm').click();
      await page.getByTestId('top-bar.back').click();
      await openTotals(context, 'Garage workbench');
      await page.getByTestId('totals.mode.steps').click();
      await captureState('ready-to-do');
      await page.getByTestId('totals.mode.stores').click();
      await page.getByTestId('totals.buildCount.value').fill('3');
      await page.getByTestId('totals.buildCount.value').blur();
      await captureState('by-store');
      await page.getByTestId('totals.shop').click();
      await page.getByTestId('outline.list').waitFor();
      await captureState('shop');
      await page.getByTestId('top-bar.back').filter({ visible: true }).click();
      await page.getByTestId('totals.shop').click();
      await captureState('shop-again', ['small']);
    },
  },
  {
    name: 'many-parts',
    async run(context) {
      const { page, backend, captureState } = context;
      await backend.addList('sam', camperVan);
      await openTotals(context, camperVan.title);
      await captureState('many-parts', ['small']);
      await page.getByTestId('totals.addPrices').click();
      await captureState('missing-prices');
      await page.getByTestId('fill-in.confirm').click();
      await page.getByTestId('totals.mode.steps').click();
      await captureState('many-steps');
      await page.getByTestId('totals.mode.parts').click();
      await page.mouse.wheel(0, 900);
      await captureState('scrolled', ['small', 'large-text']);
      await page.getByTestId('totals.part.Screw 4×30').click();
      await captureState('many-places');
    },
  },
  {
    name: 'loading',
    async run({ page, openItem, captureState }) {
      await openItem('Garage workbench');
      // The SQLite worker gets no more statements, so the totals never arrive.
      await page.evaluate('Worker.prototype.postMessage = () => {}');
      await page.getByTestId('item.view.totals').click();
      await page.getByTestId('totals.loading').waitFor();
      await captureState('loading');
    },
  },
  {
    name: 'edge-cases',
    async run(context) {
      const { page, backend, captureState } = context;
      await backend.addList('sam', { title: 'Bird table', template: 'bom', items: [] });
      await backend.addList('sam', {
        title: 'Street lamps',
        template: 'bom',
        items: [
          {
            title: 'Cord set',
            values: { quantity: 12_000, 'price-EUR': 6 },
            children: [
              { title: 'Plug', values: { 'price-EUR': 2 } },
              {
                title: 'Fabric-covered three-core cable, heat resistant, in burnt orange',
                values: {
                  quantity: 12.5,
                  unit: 'm',
                  'price-EUR': 14.95,
                  store: 'Electrical wholesaler',
                },
              },
            ],
          },
          { title: 'Plug', values: { quantity: 20 } },
        ],
      });
      await openTotals(context, 'Moving day');
      await captureState('view-only-without-prices');
      await openTotals(context, 'Lisbon in May');
      await captureState('without-prices');
      await openTotals(context, 'Bird table');
      await captureState('empty');
      await openTotals(context, 'Street lamps');
      await captureState('long', ['small']);
      await context.setOffline(true);
      await captureState('offline');
      await page.getByTestId('totals.part.Plug').filter({ visible: true }).click();
      await captureState('partly-priced');
    },
  },
];
