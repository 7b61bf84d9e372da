import { toCalendarDate } from '@planner/core/numbers/calendar-date';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  openDetails,
  PRICE_INPUT,
  QUANTITY_INPUT,
  STORE_INPUT,
} from '../../../../../test/support/details-actions';
import { createTestList } from '../../../../../test/support/list-builder';
import {
  enterText,
  enterTextAndBlur,
  pressElement,
} from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';
import type { DatePickerProps } from '../../services/types';

const app = setUpScreenTest();

async function waitForPickerProps(): Promise<DatePickerProps> {
  const DatePicker = app.services.DatePicker as jest.Mock;
  await waitFor(() => expect(DatePicker).toHaveBeenCalled());
  return DatePicker.mock.lastCall[0];
}

describe('numbers', () => {
  test.each([
    [QUANTITY_INPUT, '3/8', { quantity: 0.375 }],
    [QUANTITY_INPUT, '1 1/2', { quantity: 1.5 }],
    [PRICE_INPUT, '2,49', { 'price-EUR': 2.49 }],
    [PRICE_INPUT, '2.49', { 'price-EUR': 2.49 }],
  ])('%s parses "%s"', async (testID, text, expectedValues) => {
    const { itemId } = await openDetails(app);

    await enterTextAndBlur(testID, text);

    await app.waitForItem(itemId, { values: expectedValues });
  });

  test.each([
    ['1/0', 'Enter a number, such as 2, 0.5 or 3/8.'],
    ['-1', "This can't be less than 0."],
    ['0.0001', 'Use up to 3 decimals.'],
  ])('quantity "%s" shows an inline error', async (text, expectedMessage) => {
    await openDetails(app);

    await enterTextAndBlur(QUANTITY_INPUT, text);

    expect(screen.getByTestId('details.values.quantity.error')).toHaveTextContent(expectedMessage);
  });

  test('the stepper counts each of several quick presses', async () => {
    const { itemId } = await openDetails(app, { values: { quantity: 0.1 } });

    await pressElement('details.values.quantity.stepper.increment');
    await pressElement('details.values.quantity.stepper.increment');
    await pressElement('details.values.quantity.stepper.increment');

    await app.waitForItem(itemId, { values: { quantity: 3.1 } });
  });

  test('blank text clears the value', async () => {
    const { itemId } = await openDetails(app, { values: { 'price-EUR': 2 } });

    await enterTextAndBlur(PRICE_INPUT, '');

    await app.waitForItem(itemId, { values: {} });
  });

  test('a price in a second currency empties the first field', async () => {
    await openDetails(app, {
      values: { 'price-EUR': 2 },
      extraDef: {
        id: 'price-USD',
        name: 'Price',
        type: 'currency',
        semanticType: 'price',
        currencyCode: 'USD',
      },
    });

    await enterTextAndBlur('details.values.price-USD.input', '3');

    await waitFor(() => expect(screen.getByLabelText('Price (EUR)')).toHaveDisplayValue(''));
  });

  test('"Price per" is added on demand', async () => {
    const { itemId } = await openDetails(app);

    await pressElement('attribute-shortcuts.add.packSize');
    await enterTextAndBlur('details.values.pack-size.input', '100');

    await app.waitForItem(itemId, { values: { 'pack-size': 100 } });
  });
});

describe('other attribute types', () => {
  test("a text field suggests the list's matching values", async () => {
    const { itemId } = await openDetails(app, {
      siblings: [{ title: 'Board', values: { store: 'Timber yard' } }],
    });

    await fireEvent(screen.getByTestId(STORE_INPUT), 'focus');
    await enterText(STORE_INPUT, 'tim');
    await pressElement('details.values.store.suggestion.Timber yard');

    await app.waitForItem(itemId, { values: { store: 'Timber yard' } });
  });

  test('a choice saves the pressed option', async () => {
    const { itemId } = await openDetails(app, {
      extraDef: { id: 'size', name: 'Size', type: 'choice', options: ['M6', 'M8'] },
    });

    await pressElement('details.values.size.button');
    await pressElement('details.values.size.option.M8');

    await app.waitForItem(itemId, { values: { size: 'M8' } });
  });

  test('a date is stored as the calendar date that was picked', async () => {
    const { itemId } = await openDetails(app, {
      extraDef: { id: 'due', name: 'Due', type: 'date' },
    });

    await pressElement('details.values.due.button');
    const pickerProps = await waitForPickerProps();
    await act(() => pickerProps.onSelect('2027-03-01'));

    await app.waitForItem(itemId, { values: { due: '2027-03-01' } });
    expect(await screen.findByText(/\b1 Mar/)).toBeOnTheScreen();
  });

  test('"Today" sets the date at which the picker starts', async () => {
    const { itemId } = await openDetails(app, {
      extraDef: { id: 'due', name: 'Due', type: 'date' },
    });

    await pressElement('details.values.due.button');
    await pressElement('details.values.due.today');

    await app.waitForItem(itemId, { values: { due: toCalendarDate(new Date()) } });
  });

  test("an empty date starts at the list's most recent upcoming date", async () => {
    const { ids } = await createTestList(app.device, {
      template: 'travel',
      items: ['Museum', { title: 'Flight', values: { date: '2099-05-14' } }],
    });
    await app.renderSignedIn(`/sheets/details/${ids.Museum}`);

    await pressElement('details.values.date.button');

    expect((await waitForPickerProps()).value).toBe('2099-05-14');
  });

  test('a boolean stores false', async () => {
    const { itemId } = await openDetails(app, {
      extraDef: { id: 'ordered', name: 'Ordered', type: 'boolean' },
    });

    await pressElement('details.values.ordered.false');

    await app.waitForItem(itemId, { values: { ordered: false } });
  });
});
