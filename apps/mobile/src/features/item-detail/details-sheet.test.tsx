import type { AttributeDefDraft } from '@planner/core/model/drafts';
import type { ValuesByDefId } from '@planner/core/model/types';
import { toCalendarDate } from '@planner/core/numbers/calendar-date';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import {
  createTestList,
  executeOperation,
  type TestItem,
} from '../../../../../test/support/list-builder';
import {
  enterText,
  enterTextAndBlur,
  failStatements,
  pressElement,
} from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';
import { createTestApis } from '../../../../../test/support/test-apis';
import type { DatePickerProps } from '../../services/types';

const app = setUpScreenTest();

const QUANTITY_INPUT = 'details.values.quantity.input';
const PRICE_INPUT = 'details.values.price-EUR.input';
const STORE_INPUT = 'details.values.store.input';

interface BoltOptions {
  notes?: string;
  values?: ValuesByDefId;
  siblings?: TestItem[];
  extraDef?: AttributeDefDraft;
}

/** Opens the details of the item "Bolt" in a BOM list. */
async function openDetails({ siblings = [], extraDef, ...fields }: BoltOptions = {}) {
  const items = [{ title: 'Bolt', ...fields }, ...siblings];
  const { rootId, ids } = await createTestList(app.device, { template: 'bom', items });
  if (extraDef) await executeOperation(app.device, rootId, 'createAttributeDef', extraDef);
  const itemId = ids.Bolt!;
  await app.renderSignedIn(`/sheets/details/${itemId}`);
  await screen.findByTestId('details.title');
  return { rootId, itemId };
}

async function waitForPickerProps(): Promise<DatePickerProps> {
  const DatePicker = app.services.DatePicker as jest.Mock;
  await waitFor(() => expect(DatePicker).toHaveBeenCalled());
  return DatePicker.mock.lastCall[0];
}

/** With checkedQuantity above 0, the quantity field has no autosave timer. */
async function openDetailsWithoutAutosave() {
  const { rootId, itemId } = await openDetails({ values: { quantity: 6 } });
  await executeOperation(app.device, rootId, 'changeCheckedQuantity', { itemId, delta: 2 });
  await executeOperation(app.device, rootId, 'updateItem', { itemId, title: 'Synced' });
  await screen.findByDisplayValue('Synced');
  return { rootId, itemId };
}

describe('saving', () => {
  test('saves a title after a pause in typing', async () => {
    const { itemId } = await openDetails();

    await enterText('details.title', ' Coach bolt ');

    await app.waitForItem(itemId, { title: 'Coach bolt' });
  });

  test('saves notes when the sheet closes', async () => {
    const { itemId } = await openDetails();

    await enterText('details.notes', 'Zinc plated');
    await pressElement('details.confirm');

    await app.waitForItem(itemId, { notes: 'Zinc plated' });
  });

  test('saves when the app leaves the foreground', async () => {
    const { itemId } = await openDetailsWithoutAutosave();

    await enterText(QUANTITY_INPUT, '12');
    await act(() => {
      for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
        if (type === 'change') listener('inactive');
      }
    });

    await app.waitForItem(itemId, { values: { quantity: 12 } });
  });

  test('checks the item', async () => {
    const { itemId } = await openDetails();

    await pressElement('details.checkbox');

    await app.waitForItem(itemId, { checked: true });
  });

  test('keeps the typed text and shows an error when the write fails', async () => {
    const { ids } = await createTestList(app.device, { items: ['Bolt'] });
    await app.renderSignedIn();
    failStatements(app.services, 'insert into "pending_op"');
    await app.launch(`/sheets/details/${ids.Bolt}`);

    await enterTextAndBlur('details.title', 'Coach bolt');

    expect(await screen.findByTestId('details.title.error')).toBeOnTheScreen();
    expect(screen.getByTestId('details.title')).toHaveDisplayValue('Coach bolt');
  });
});

describe('invalid text', () => {
  test("applies the list title's limit to a root item", async () => {
    const { rootId } = await createTestList(app.device);
    await app.renderSignedIn(`/sheets/details/${rootId}`);

    await enterText('details.title', 'a'.repeat(121));

    expect(screen.getByText('A list title can have up to 120 characters.')).toBeOnTheScreen();
  });

  test('stays in the field when the user declines to discard it', async () => {
    const { ids } = await createTestList(app.device, { items: ['Bolt'] });
    await app.renderSignedIn(`/items/${ids.Bolt}`);
    await pressElement('item.details');
    const requestConfirmation = jest.mocked(app.services.dialogs.requestConfirmation);
    requestConfirmation.mockResolvedValue(false);
    const notes = 'a'.repeat(5_001);

    await enterText('details.notes', notes);
    await pressElement('details.confirm');

    await waitFor(() => expect(requestConfirmation).toHaveBeenCalled());
    expect(screen.getByTestId('details.notes')).toHaveDisplayValue(notes);
  });

  test('restores the original title when it is erased after an autosave', async () => {
    const { itemId } = await openDetails();
    await enterText('details.title', 'B');
    await app.waitForItem(itemId, { title: 'B' });

    await enterText('details.title', '');

    await app.waitForItem(itemId, { title: 'Bolt' });
  });
});

describe('remote changes', () => {
  test('keep the typed text of a focused field', async () => {
    const { rootId, itemId } = await openDetails();
    await enterText('details.title', 'Coach ');
    await app.waitForItem(itemId, { title: 'Coach' });

    await executeOperation(app.device, rootId, 'updateItem', { itemId, title: 'Nut', notes: 'M8' });

    await screen.findByDisplayValue('M8');
    expect(screen.getByTestId('details.title').props.value).toBe('Coach ');
  });

  test('are not overwritten by a field that was only focused', async () => {
    const { rootId, itemId } = await openDetails();
    await fireEvent(screen.getByTestId('details.title'), 'focus');
    await executeOperation(app.device, rootId, 'updateItem', { itemId, title: 'Nut' });
    await screen.findByDisplayValue('Nut');

    await fireEvent(screen.getByTestId('details.title'), 'blur');
    await pressElement('details.checkbox');

    await app.waitForItem(itemId, { title: 'Nut', checked: true });
  });

  test('show in a field after its edit has ended', async () => {
    const { rootId, itemId } = await openDetails();
    await enterTextAndBlur('details.title', 'Coach bolt');
    await app.waitForItem(itemId, { title: 'Coach bolt' });

    await executeOperation(app.device, rootId, 'updateItem', { itemId, title: 'Nut' });

    expect(await screen.findByDisplayValue('Nut')).toBeOnTheScreen();
  });

  test('that delete the item save the typed text to the deleted item', async () => {
    const { rootId, itemId } = await openDetailsWithoutAutosave();
    await enterText(QUANTITY_INPUT, '12');

    await executeOperation(app.device, rootId, 'deleteItems', { itemIds: [itemId] });

    await screen.findByTestId('details.deleted');
    await app.waitForItem(itemId, { deleted: true, values: { quantity: 12 } });
  });
});

describe('numbers', () => {
  test.each([
    [QUANTITY_INPUT, '3/8', { quantity: 0.375 }],
    [QUANTITY_INPUT, '1 1/2', { quantity: 1.5 }],
    [PRICE_INPUT, '2,49', { 'price-EUR': 2.49 }],
    [PRICE_INPUT, '2.49', { 'price-EUR': 2.49 }],
  ])('%s parses "%s"', async (testID, text, expectedValues) => {
    const { itemId } = await openDetails();

    await enterTextAndBlur(testID, text);

    await app.waitForItem(itemId, { values: expectedValues });
  });

  test.each([
    ['1/0', 'Enter a number, such as 2, 0.5 or 3/8.'],
    ['-1', "This can't be less than 0."],
    ['0.0001', 'Use up to 3 decimals.'],
  ])('quantity "%s" shows an inline error', async (text, expectedMessage) => {
    await openDetails();

    await enterTextAndBlur(QUANTITY_INPUT, text);

    expect(screen.getByTestId('details.values.quantity.error')).toHaveTextContent(expectedMessage);
  });

  test('the stepper counts each of several quick presses', async () => {
    const { itemId } = await openDetails({ values: { quantity: 0.1 } });

    await pressElement('details.values.quantity.stepper.increment');
    await pressElement('details.values.quantity.stepper.increment');
    await pressElement('details.values.quantity.stepper.increment');

    await app.waitForItem(itemId, { values: { quantity: 3.1 } });
  });

  test('blank text clears the value', async () => {
    const { itemId } = await openDetails({ values: { 'price-EUR': 2 } });

    await enterTextAndBlur(PRICE_INPUT, '');

    await app.waitForItem(itemId, { values: {} });
  });

  test('a price in a second currency empties the first field', async () => {
    await openDetails({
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
    const { itemId } = await openDetails();

    await pressElement('attribute-shortcuts.add.packSize');
    await enterTextAndBlur('details.values.pack-size.input', '100');

    await app.waitForItem(itemId, { values: { 'pack-size': 100 } });
  });
});

describe('other attribute types', () => {
  test("a text field suggests the list's matching values", async () => {
    const { itemId } = await openDetails({
      siblings: [{ title: 'Board', values: { store: 'Timber yard' } }],
    });

    await fireEvent(screen.getByTestId(STORE_INPUT), 'focus');
    await enterText(STORE_INPUT, 'tim');
    await pressElement('details.values.store.suggestion.Timber yard');

    await app.waitForItem(itemId, { values: { store: 'Timber yard' } });
  });

  test('a choice saves the pressed option', async () => {
    const { itemId } = await openDetails({
      extraDef: { id: 'size', name: 'Size', type: 'choice', options: ['M6', 'M8'] },
    });

    await pressElement('details.values.size.button');
    await pressElement('details.values.size.option.M8');

    await app.waitForItem(itemId, { values: { size: 'M8' } });
  });

  test('a date is stored as the calendar date that was picked', async () => {
    const { itemId } = await openDetails({ extraDef: { id: 'due', name: 'Due', type: 'date' } });

    await pressElement('details.values.due.button');
    const pickerProps = await waitForPickerProps();
    await act(() => pickerProps.onSelect('2027-03-01'));

    await app.waitForItem(itemId, { values: { due: '2027-03-01' } });
    expect(await screen.findByText(/\b1 Mar/)).toBeOnTheScreen();
  });

  test('"Today" sets the date at which the picker starts', async () => {
    const { itemId } = await openDetails({ extraDef: { id: 'due', name: 'Due', type: 'date' } });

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
    const { itemId } = await openDetails({
      extraDef: { id: 'ordered', name: 'Ordered', type: 'boolean' },
    });

    await pressElement('details.values.ordered.false');

    await app.waitForItem(itemId, { values: { ordered: false } });
  });
});

describe('links in notes', () => {
  test('open when pressed', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await openDetails({ notes: 'See example.com/bolts.' });

    await fireEvent.press(screen.getByRole('link'));

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/bolts');
  });

  test('exclude schemes other than http, https and mailto', async () => {
    await openDetails({ notes: 'file:///notes.txt ftp://example.com/a https://example.com/b' });

    expect(screen.getByRole('link')).toHaveTextContent('https://example.com/b');
  });
});

describe('a shared list', () => {
  async function openAsViewer() {
    const owner = await app.server.createTestUser();
    const ownerDevice = await app.startDevice(owner);
    const { rootId, ids } = await createTestList(ownerDevice, { template: 'bom', items: ['Bolt'] });
    await ownerDevice.waitUntilSynced();
    const apis = createTestApis(app.server);
    await apis.createShare(owner.token, rootId, { email: app.session.user.email, role: 'view' });
    await app.renderSignedIn(`/sheets/details/${ids.Bolt}`);
    await screen.findByTestId('details.view-only');
    return { rootId, ownerDevice };
  }

  test('disables every editor for a viewer', async () => {
    await openAsViewer();

    for (const testID of [
      'details.title',
      'details.checkbox',
      QUANTITY_INPUT,
      PRICE_INPUT,
      STORE_INPUT,
    ]) {
      expect(screen.getByTestId(testID)).toBeDisabled();
    }
  });

  test('shows the unavailable state once the list leaves the device', async () => {
    const { rootId, ownerDevice } = await openAsViewer();

    await executeOperation(ownerDevice, rootId, 'deleteItems', { itemIds: [rootId] });

    expect(await screen.findByTestId('details.unavailable')).toBeOnTheScreen();
  });
});
