import type { Scenario, ScenarioContext } from '../scenario';

function openMap({ openPath, backend }: ScenarioContext, listTitle: string): Promise<void> {
  return openPath(`/items/${backend.findItem(listTitle).itemId}?view=map`);
}

export const scenarios: Scenario[] = [
  {
    name: 'workbench',
    async run(context) {
      const { page, backend, captureState } = context;
      await openMap(context, 'Garage workbench');
      // No large-text image: the preview ignores allowFontScaling, and the map zooms instead.
      await captureState('workbench', ['small', 'large', 'tablet']);
      await page.getByTestId('map.fit').click();
      await captureState('fitted');
      const { itemId } = backend.findItem('Garage workbench', 'Top');
      await page.getByTestId(`map.node.${itemId}`).click();
      await captureState('travelled');
    },
  },
  {
    name: 'edge-cases',
    async run(context) {
      const { backend, captureState } = context;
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
      await captureState('empty');
      await openMap(context, 'Moving day');
      await context.setOffline(true);
      await captureState('view-only-offline');
    },
  },
];
