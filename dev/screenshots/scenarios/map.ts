import { camperVan } from '../../demo-data/lists/camper-van';
import { ALL_DEVICES, type Scenario, type ScenarioContext } from '../scenario';

/** The preview ignores the `allowFontScaling={false}` of the nodes, which a phone follows. */
const UNSCALED_NODES_STYLE = '[data-testid="map.canvas"] { text-size-adjust: 100% }';

function openMap({ openPath, backend }: ScenarioContext, listTitle: string): Promise<void> {
  return openPath(`/items/${backend.findItem(listTitle).itemId}?view=map`);
}

export const scenarios: Scenario[] = [
  {
    name: 'workbench',
    async run(context) {
      const { page, backend, captureState } = context;
      await openMap(context, 'Garage workbench');
      await page.addStyleTag({ content: UNSCALED_NODES_STYLE });
      await captureState('workbench', ALL_DEVICES);
      await page.getByTestId('map.fit').click();
      await captureState('fitted');
      const { itemId } = backend.findItem('Garage workbench', 'Top');
      await page.getByTestId(`map.node.${itemId}`).click();
      await captureState('travelled');
    },
  },
  {
    name: 'long',
    async run(context) {
      const { page, backend, captureState } = context;
      const { rootId } = await backend.addList('sam', camperVan);
      await openMap(context, camperVan.title);
      await captureState('long', ['small', 'tablet']);
      await page.getByTestId('map.fit').click();
      await captureState('long-fitted');

      const { itemId } = backend.findItem(camperVan.title, 'Kitchen');
      await page.getByTestId(`map.node.${itemId}`).click();
      await captureState('assembly');
      await backend.executeAs('sam', rootId, [
        { name: 'deleteItems', args: { itemIds: [itemId] } },
      ]);
      await page.getByText('“Kitchen” was deleted').waitFor();
      await captureState('deleted-while-open');
    },
  },
  {
    name: 'edge-cases',
    async run(context) {
      const { page, backend, captureState } = context;
      await page.addStyleTag({ content: UNSCALED_NODES_STYLE });
      const guests = Array.from({ length: 300 }, (_, index) => `Guest ${index + 1}`);
      await backend.addList('sam', { title: 'Someday', template: 'brain', items: [] });
      await backend.addList('sam', {
        title: 'Wedding',
        template: 'brain',
        items: [
          { title: 'Guests', children: guests },
          'Ask the string quartet about an outdoor set',
          'Venue',
        ],
        links: [{ from: 'Guests', kind: 'dependsOn', to: 'Venue' }],
      });
      await openMap(context, 'Things to remember');
      await captureState('ideas');
      await openMap(context, 'Wedding');
      await captureState('many-children');
      await openMap(context, 'Someday');
      await captureState('empty', ['small', 'large-text']);
      await openMap(context, 'Moving day');
      await context.setOffline(true);
      await captureState('view-only-offline');
    },
  },
];
