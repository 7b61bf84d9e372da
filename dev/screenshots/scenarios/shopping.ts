import { MAX_ITEM_TITLE_LENGTH } from '@planner/core/limits';
import { getRowControl } from '../../driver/outline-driver';
import { ALL_DEVICES, type Scenario } from '../scenario';

const PASTED_LINES =
  'Taco night\n  8 tortillas\n  500 g mince\n  2 cans of black beans\nWashing-up liquid';

export const scenarios: Scenario[] = [
  {
    name: 'quick-add',
    async run({ page, openItem, captureState }) {
      const input = page.getByTestId('quick-add.input');
      await openItem('Weekly');
      await input.fill('2 tom');
      await captureState('raise-offer', ['small', 'large-text']);
      await page.getByTestId('quick-add.suggestion.0').click();
      await captureState('raised');
      await page.getByTestId('toast').waitFor({ state: 'detached' });
      await input.fill('cream 0.25 l');
      await captureState('trailing-amount', ['large-text']);
      await input.fill('lem');
      await captureState('untick-offer');
      await input.fill('5 spice');
      await page.getByTestId('quick-add.quantity').click();
      await captureState('kept-as-typed');
      await input.fill('Basil');
      await input.press('Enter');
      await captureState('duplicate');
      await page.getByTestId('toast.action').click();

      await page.getByTestId('item.menu').click();
      await page.getByTestId('item-menu.delete-checked').click();
      await page.getByTestId('toast').waitFor();
      await page.getByTestId('toast').waitFor({ state: 'detached' });
      await input.focus();
      await captureState('cleared-items');
      await page.getByLabel('Add Lemons').click();
      await getRowControl(page, 'Lemons', 'open').waitFor();
      await input.fill('2 oli');
      await captureState('suggestions');
      await input.fill('Apples and pears. '.repeat(MAX_ITEM_TITLE_LENGTH / 10));
      await captureState('too-long');
      await input.fill(PASTED_LINES);
      await captureState('pasted');
    },
  },
  {
    name: 'quantity',
    async run({ page, openItem, captureState }) {
      await openItem('Weekly');
      await getRowControl(page, 'Yoghurt', 'quantity').click();
      await captureState('quantity', ALL_DEVICES);
      await page.getByTestId('quantity.checked.increment').click({ clickCount: 4 });
      await captureState('quantity-complete');
      await page.getByTestId('quantity.needed.value').fill('1/0');
      await captureState('quantity-invalid');
      await page.getByTestId('quantity.needed.value').fill('1250.5');
      await page.getByTestId('quantity.unit').fill('millilitres');
      await page.getByTestId('quantity.unit').blur();
      await captureState('quantity-long', ['small']);
    },
  },
  {
    name: 'fill-in',
    async run({ page, openItem, openPath, captureState, backend }) {
      await openItem('Weekly');
      await page.getByTestId('quick-add.input').focus();
      await captureState('hint', ['small']);
      await page.getByTestId('item.menu').click();
      await page.getByTestId('item-menu.fill-in').click();
      await page.getByLabel('Aisle of Mozzarella').focus();
      await captureState('fill-in', ALL_DEVICES);
      await page.getByTestId('fill-in.attribute.price-EUR').click();
      await page.getByLabel('Price of Basil').fill('1.299');
      await captureState('fill-in-invalid');
      await page.getByLabel('Price of Basil').fill('1.29');
      await page.getByTestId('fill-in.confirm').click();
      await openPath(`/sheets/fill-in/${backend.findItem('Weekly', 'Basil').itemId}`);
      await captureState('fill-in-empty');
      await page.getByTestId('fill-in.confirm').click();
      const { rootId } = await backend.addList('sam', {
        title: 'Japan',
        template: 'travel',
        items: [
          { title: 'Arrive in Tokyo', values: { date: '2027-04-03' }, children: ['Check in'] },
          'Tsukiji and Ginza',
          'Train to Kyoto',
        ],
      });
      await openPath(`/sheets/fill-in/${rootId}`);
      await captureState('fill-in-dates', ['small', 'large-text']);
    },
  },
];
