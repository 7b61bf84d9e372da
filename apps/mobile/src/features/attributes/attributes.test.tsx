import { getAttributeDefs } from '@planner/client/queries/attribute-defs';
import { MAX_ATTRIBUTES_PER_LIST, MAX_OPTIONS_PER_CHOICE } from '@planner/core/limits';
import type { AttributeDefDraft } from '@planner/core/model/drafts';
import type { AttributeDef } from '@planner/core/model/types';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestList } from '../../../../../test/support/list-builder';
import { enterText, pressElement } from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';

const app = setUpScreenTest();

const PRICE_DEF: AttributeDefDraft = {
  id: 'price-EUR',
  name: 'Price',
  type: 'currency',
  semanticType: 'price',
  currencyCode: 'EUR',
};

/** Opens the attributes of a Brain list, which has Category and Priority. Two items are "High". */
async function openAttributes(extraDefs: AttributeDefDraft[] = []) {
  const { rootId, ids } = await createTestList(app.device, {
    template: 'brain',
    items: [
      { title: 'Dune', values: { priority: 'High' } },
      { title: 'Emma', values: { priority: 'High' } },
      { title: 'Kim', values: { priority: 'Low' } },
    ],
  });
  await app.device.executeOperations(
    rootId,
    extraDefs.map((args) => ({ name: 'createAttributeDef', args })),
  );
  await app.renderSignedIn(`/sheets/attributes/${rootId}`);
  await screen.findByTestId('attributes.list');
  return { rootId, itemId: ids.Dune! };
}

function waitForDef(rootId: string, expectedFields: Partial<AttributeDef>): Promise<void> {
  return waitFor(async () =>
    expect(await getAttributeDefs(app.device.database, rootId)).toContainEqual(
      expect.objectContaining(expectedFields),
    ),
  );
}

function waitForDefNames(rootId: string, expectedNames: string[]): Promise<void> {
  return waitFor(async () => {
    const defs = await getAttributeDefs(app.device.database, rootId);
    expect(defs.map((def) => def.name)).toEqual(expectedNames);
  });
}

function waitForConfirmation(expectedText: string): Promise<void> {
  return waitFor(() =>
    expect(app.services.dialogs.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringContaining(expectedText) }),
    ),
  );
}

describe('adding', () => {
  test('creates a choice with one option per line', async () => {
    const { rootId } = await openAttributes();

    await pressElement('attributes.add');
    await enterText('new-attribute.name', ' Format ');
    await pressElement('new-attribute.type.choice');
    await enterText('new-attribute.options', 'Paper\n\n Audio \nPaper');
    await pressElement('new-attribute.confirm');

    await waitForDef(rootId, { name: 'Format', type: 'choice', options: ['Paper', 'Audio'] });
  });

  test('takes the semantic type from the definition that had it', async () => {
    const { rootId } = await openAttributes([PRICE_DEF]);

    await pressElement('attributes.add');
    await enterText('new-attribute.name', 'Cost');
    await pressElement('new-attribute.type.currency');
    await pressElement('new-attribute.totals.price');
    await pressElement('new-attribute.confirm');

    await waitForDef(rootId, { name: 'Cost', semanticType: 'price', currencyCode: 'EUR' });
    await waitForDef(rootId, { name: 'Price', semanticType: null });
  });

  test('uses a price in a second currency in totals by default', async () => {
    const { rootId } = await openAttributes([PRICE_DEF]);

    await pressElement('attributes.add');
    await enterText('new-attribute.name', 'Price');
    await pressElement('new-attribute.type.currency');
    await pressElement('new-attribute.currency');
    await pressElement('new-attribute.currency.USD');
    await pressElement('new-attribute.confirm');

    await waitForDef(rootId, { currencyCode: 'USD', semanticType: 'price' });
  });

  test.each([
    [' ', 'Enter a name.'],
    ['a'.repeat(41), 'A name can have up to 40 characters.'],
    ['category', 'Another attribute has this name.'],
  ])('refuses the name "%s"', async (name, expectedMessage) => {
    await openAttributes();

    await pressElement('attributes.add');
    await enterText('new-attribute.name', name);
    await pressElement('new-attribute.confirm');

    expect(await screen.findByTestId('new-attribute.name.error')).toHaveTextContent(
      expectedMessage,
    );
  });

  test('names the limit in a list with the maximum number of attributes', async () => {
    await openAttributes(
      Array.from({ length: MAX_ATTRIBUTES_PER_LIST - 2 }, (_, index) => ({
        id: `def-${index}`,
        name: `Text ${index}`,
        type: 'text',
      })),
    );

    expect(screen.getByTestId('attributes.add')).toBeDisabled();
    expect(screen.getByText(/up to 100 attributes/)).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('renames a definition when its sheet closes', async () => {
    const { rootId } = await openAttributes();

    await pressElement('attributes.row.category');
    await enterText('attribute.name', 'Genre');
    await pressElement('attribute.confirm');

    await waitForDefNames(rootId, ['Genre', 'Priority']);
  });

  test('reorders through a screen reader action', async () => {
    const { rootId } = await openAttributes();

    await fireEvent(screen.getByTestId('attributes.row.priority'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });

    await waitForDefNames(rootId, ['Priority', 'Category']);
  });

  test('sets a typed currency code', async () => {
    const { rootId } = await openAttributes([PRICE_DEF]);

    await pressElement('attributes.row.price-EUR');
    await pressElement('attribute.currency');
    await enterText('attribute.currency.search', 'sek');
    await pressElement('attribute.currency.SEK');

    await waitForDef(rootId, { name: 'Price', currencyCode: 'SEK' });
  });

  test('removes a definition from totals', async () => {
    const { rootId } = await openAttributes([PRICE_DEF]);

    await pressElement('attributes.row.price-EUR');
    await pressElement('attribute.totals.none');

    await waitForDef(rootId, { name: 'Price', semanticType: null });
  });
});

describe('deleting', () => {
  test('confirms with the number of values', async () => {
    const { rootId } = await openAttributes();

    await pressElement('attributes.row.priority');
    await pressElement('attribute.delete');

    await waitForConfirmation('3 values');
    await waitForDefNames(rootId, ['Category']);
  });

  test('keeps the definition when the user cancels', async () => {
    const { rootId } = await openAttributes();
    jest.mocked(app.services.dialogs.requestConfirmation).mockResolvedValue(false);
    await pressElement('attributes.row.priority');

    await pressElement('attribute.delete');
    await waitForConfirmation('3 values');
    await enterText('attribute.name', 'Rank');

    await waitForDefNames(rootId, ['Category', 'Rank']);
  });
});

describe('choice options', () => {
  async function submitOption(defId: string, option: string): Promise<void> {
    await pressElement(`attributes.row.${defId}`);
    await enterText('attribute.new-option', option);
    await fireEvent(screen.getByTestId('attribute.new-option'), 'submitEditing');
  }

  test('adds an option', async () => {
    const { rootId } = await openAttributes();

    await submitOption('priority', 'Someday');

    await waitForDef(rootId, { options: ['High', 'Medium', 'Low', 'Someday'] });
  });

  test('refuses a repeated option', async () => {
    await openAttributes();

    await submitOption('priority', 'high');

    expect(screen.getByText('This is already an option.')).toBeOnTheScreen();
  });

  test('names the limit of options', async () => {
    const options = Array.from({ length: MAX_OPTIONS_PER_CHOICE }, (_, index) => String(index));
    await openAttributes([{ id: 'shelf', name: 'Shelf', type: 'choice', options }]);

    await submitOption('shelf', 'Attic');

    expect(screen.getByText('A choice can have up to 500 options.')).toBeOnTheScreen();
  });

  test('renaming an option renames its values', async () => {
    const { itemId } = await openAttributes();

    await pressElement('attributes.row.priority');
    await enterText('attribute.option.High', 'Urgent');
    await fireEvent(screen.getByTestId('attribute.option.High'), 'blur');

    await app.waitForItem(itemId, { values: { priority: 'Urgent' } });
  });

  test('removing an option confirms with the number of items and clears their values', async () => {
    const { itemId } = await openAttributes();

    await pressElement('attributes.row.priority');
    await pressElement('attribute.option.High.remove');

    await waitForConfirmation('2 items');
    await app.waitForItem(itemId, { values: {} });
  });
});
