import type { DemoItem } from '../../demo-data/types';
import { dragBy, getRowControl, longPressRow, swipeRow } from '../../driver/outline-driver';
import { ALL_DEVICES, type Scenario } from '../scenario';

const LONG_TITLE =
  'Ask the timber yard whether they can cut the birch plywood to size and deliver it on a Saturday morning';

function createNestedItem(level: number, lastLevel: number): DemoItem {
  const children = level < lastLevel ? [createNestedItem(level + 1, lastLevel)] : [];
  return { title: `Box ${level}`, children };
}

export const scenarios: Scenario[] = [
  {
    name: 'shopping',
    async run({ page, openItem, captureState, setOffline }) {
      await openItem('Weekly');
      await captureState('ungrouped');
      await page.getByTestId('group-by.open').click();
      await page.getByTestId('group-by.attribute.aisle').click();
      await captureState('grouped', ALL_DEVICES);
      await page.getByTestId('outline.group.4.add').click();
      await page.getByTestId('quick-add.input').fill('Butter');
      await captureState('add-to-group');
      await page.getByTestId('quick-add.input').press('Enter');
      await page.getByTestId('quick-add.target').click();
      await page.getByTestId('group-by.open').click();
      await captureState('group-by');
      await page.getByTestId('group-by.reorder').click();
      await captureState('reorder-groups');
      await page.getByTestId('group-by.confirm').click();
      await page.getByTestId('item.menu').click();
      await captureState('menu', ['small', 'large-text', 'tablet']);
      await page.getByTestId('item-menu.rename').click();
      await captureState('rename');
      await page.getByTestId('rename.confirm').click();
      await setOffline(true);
      await getRowControl(page, 'Basil', 'checkbox').click();
      await captureState('offline', ['small']);
      await page.getByTestId('item.hide-checked').click();
      await page.mouse.wheel(0, 500);
      await captureState('checked-hidden');
      await page.getByTestId('outline.group.ungrouped.fill-in').click();
      await captureState('fill-in-ungrouped');
    },
  },
  {
    name: 'restructure',
    async run({ page, openItem, captureState, waitUntilIdle }) {
      await openItem('Lisbon in May', 'Saturday');
      await getRowControl(page, 'Sintra', 'expand').click();
      await getRowControl(page, 'Pena Palace', 'expand').click();
      await captureState('expanded', ALL_DEVICES);
      await swipeRow(page, 'Tram 28', -130);
      await captureState('swipe-to-delete');
      await page.mouse.up();
      await captureState('undo');
      await page.getByTestId('toast').waitFor({ state: 'detached' });
      await getRowControl(page, 'Pena Palace', 'expand').click();
      await waitUntilIdle();
      await dragBy(page, getRowControl(page, 'Fado in Alfama', 'open'), { x: 20, y: -88 });
      await captureState('drag');
      await page.mouse.up();
      await waitUntilIdle();
      await longPressRow(page, 'Pena Palace');
      await captureState('selected', ['small', 'large-text']);
      await page.getByTestId('selection.more').click();
      await captureState('selection-menu');
      await page.getByTestId('selection-menu.confirm').click();
      await getRowControl(page, 'Lunch in the old town', 'open').click();
      await captureState('multi-select');
    },
  },
  {
    name: 'pages',
    async run({ page, openItem, openPath, captureState, backend }) {
      await openItem('Weekly', 'Tomatoes');
      await captureState('leaf', ['small', 'large-text']);
      await openItem('Lisbon in May', 'Check in online');
      await captureState('leaf-without-values', ['small']);
      await page.getByTestId('item.menu').filter({ visible: true }).click();
      await captureState('leaf-menu');
      await page.getByTestId('item-menu.confirm').click();
      await openItem('Weekly');
      await page.getByTestId('group-by.open').filter({ visible: true }).click();
      await page.getByTestId('group-by.all-leaves').click();
      await page.getByTestId('group-by.attribute.category').click();
      await captureState('all-leaves');
      await openItem('Lisbon in May');
      await page.getByTestId('group-by.open').filter({ visible: true }).click();
      await page.getByTestId('group-by.all-leaves').click();
      await page.getByTestId('group-by.attribute.date').click();
      await captureState('itinerary');
      await openItem('Moving day');
      await captureState('view-only');
      await page.getByTestId('item.menu').filter({ visible: true }).click();
      await captureState('view-only-menu');
      await page.getByTestId('item-menu.confirm').click();
      await openItem('Moving day', 'Hand over the keys');
      await captureState('view-only-leaf');
      await openPath('/items/aaaaaaaaaaaaaaaaaaaaa');
      await captureState('unavailable');

      await backend.addList('sam', { title: 'Garden', template: 'blank', items: [] });
      await openItem('Garden');
      await captureState('empty', ['small']);

      const items = [{ title: 'Renew the passport', checked: true }];
      await backend.addList('sam', { title: 'Errands', template: 'brain', items });
      await openItem('Errands');
      await getRowControl(page, 'Renew the passport', 'checkbox').waitFor();
      await page.getByTestId('item.menu').filter({ visible: true }).click();
      await page.getByTestId('item-menu.hide-checked').click();
      await captureState('all-done', ['small', 'large-text']);
    },
  },
  {
    name: 'long',
    async run({ page, openItem, captureState, backend }) {
      await backend.addList('sam', {
        title: 'Everything that the workshop needs before the winter comes',
        template: 'bom',
        items: [
          {
            title: LONG_TITLE,
            notes: LONG_TITLE,
            values: { quantity: 1250.5, unit: 'millimetres' },
          },
          createNestedItem(1, 40),
        ],
      });
      await openItem('Everything that the workshop needs before the winter comes');
      for (let level = 1; level <= 7; level++) {
        await getRowControl(page, `Box ${level}`, 'expand').click();
      }
      await captureState('long', ['small']);
      await openItem('Everything that the workshop needs before the winter comes', 'Box 40');
      await captureState('deep');
      await page.getByTestId('breadcrumb.all').click();
      await captureState('all-levels');
      await page.getByTestId('ancestors.confirm').click();
      await openItem('Everything that the workshop needs before the winter comes', LONG_TITLE);
      await captureState('long-leaf', ['small']);
    },
  },
  {
    name: 'many-rows',
    async run({ page, openItem, captureState, backend }) {
      const items = Array.from({ length: 2_000 }, (_, index) => `Guest ${index + 1}`);
      await backend.addList('sam', { title: 'Wedding guests', template: 'brain', items });
      await page.getByTestId('home.list.Wedding guests').waitFor();
      await openItem('Wedding guests');
      await getRowControl(page, 'Guest 1', 'open').hover();
      await page.mouse.wheel(0, 5_000);
      await captureState('scrolled', ['small']);
    },
  },
  {
    name: 'first-download',
    async run({ page, captureState, backend }) {
      // The route handler never answers, so the download stays at its start.
      await page.route('**/items?*', () => {});
      const { rootId } = await backend.addList('sam', {
        title: 'Garden',
        template: 'blank',
        items: ['Spade'],
      });
      // `openPath` would wait for that request.
      await page.evaluate(`router.push('/items/${rootId}')`);
      await page.getByTestId('item.downloading').waitFor();
      await captureState('first-download');
    },
  },
  {
    name: 'removed-while-open',
    async run({ page, openItem, openPath, captureState, backend, setOffline }) {
      const { rootId, itemId } = backend.findItem('Weekly', 'Pizza night');
      await openItem('Weekly');
      await openItem('Weekly', 'Pizza night');
      await backend.executeAs('jo', rootId, [{ name: 'deleteItems', args: { itemIds: [itemId] } }]);
      await page.getByTestId('toast').waitFor();
      await captureState('deleted-while-open');
      await page.getByTestId('toast').waitFor({ state: 'detached' });
      await openItem('Moving day');
      await backend.sharingApi.leaveList(backend.tokens.sam, backend.findItem('Moving day').rootId);
      await page.getByTestId('toast').waitFor();
      await captureState('access-lost');
      await page.getByTestId('toast').waitFor({ state: 'detached' });

      await setOffline(true);
      await openPath('/items/aaaaaaaaaaaaaaaaaaaaa');
      await captureState('unavailable-offline');
    },
  },
];
