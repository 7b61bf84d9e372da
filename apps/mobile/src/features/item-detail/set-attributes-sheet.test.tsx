import { screen } from '@testing-library/react-native';
import { createTestList } from '../../../../../test/support/list-builder';
import {
  enterText,
  enterTextAndBlur,
  pressElement,
} from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';

const app = setUpScreenTest();

describe('several selected items', () => {
  async function openSetAttributes() {
    const { rootId, ids } = await createTestList(app.device, {
      template: 'bom',
      items: [
        { title: 'Bolt', values: { quantity: 4, store: 'Online' } },
        { title: 'Nut', values: { quantity: 4 } },
      ],
    });
    await app.renderSignedIn(
      `/sheets/set-attributes?rootId=${rootId}&itemIds=${ids.Bolt},${ids.Nut}`,
    );
    await screen.findByTestId('set-attributes.values');
    return { boltId: ids.Bolt!, nutId: ids.Nut! };
  }

  test('show a shared value and mark a differing one', async () => {
    await openSetAttributes();

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('4');
    expect(screen.getByLabelText('Store')).toHaveProp('placeholder', 'Mixed');
  });

  test('all receive the typed value when the sheet closes', async () => {
    const { boltId, nutId } = await openSetAttributes();

    await enterText('set-attributes.values.store.input', 'Market');
    await pressElement('set-attributes.confirm');

    await app.waitForItem(boltId, { values: { quantity: 4, store: 'Market' } });
    await app.waitForItem(nutId, { values: { quantity: 4, store: 'Market' } });
  });

  test('get their own values back on Undo', async () => {
    const { boltId, nutId } = await openSetAttributes();
    await enterText('set-attributes.values.store.input', 'Market');
    await pressElement('set-attributes.confirm');
    await app.waitForItem(nutId, { values: { quantity: 4, store: 'Market' } });

    await pressElement('toast.action');

    await app.waitForItem(boltId, { values: { quantity: 4, store: 'Online' } });
    await app.waitForItem(nutId, { values: { quantity: 4 } });
  });

  test('lose all consecutive stepper presses on Undo', async () => {
    const { nutId } = await openSetAttributes();
    await pressElement('set-attributes.values.quantity.stepper.increment');
    await pressElement('set-attributes.values.quantity.stepper.increment');
    await app.waitForItem(nutId, { values: { quantity: 6 } });

    await pressElement('toast.action');

    await app.waitForItem(nutId, { values: { quantity: 4 } });
  });

  test('keep a mixed value when typed text is erased again', async () => {
    const { boltId } = await openSetAttributes();

    await enterText('set-attributes.values.store.input', 'M');
    await enterTextAndBlur('set-attributes.values.store.input', '');
    await pressElement('set-attributes.values.quantity.stepper.increment');

    await app.waitForItem(boltId, { values: { quantity: 5, store: 'Online' } });
  });

  test('lose a mixed value when it is cleared', async () => {
    const { boltId } = await openSetAttributes();

    await pressElement('set-attributes.values.store.clear');

    await app.waitForItem(boltId, { values: { quantity: 4 } });
  });
});
