import type { ValuesByDefId } from '@planner/core/model/types';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestList, executeOperation } from '../../../../../test/support/list-builder';
import { enterText, pressElement } from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';
import { createTestApis } from '../../../../../test/support/test-apis';

const app = setUpScreenTest();

async function openPanel(values: ValuesByDefId, checked = false) {
  const items = [{ title: 'Bolt', values, checked }];
  const { rootId, ids } = await createTestList(app.device, { template: 'bom', items });
  const itemId = ids.Bolt!;
  await app.renderSignedIn(`/items/${rootId}`);
  await pressElement(`outline.row.${itemId}.quantity`);
  await screen.findByTestId('quantity');
  return { rootId, itemId };
}

async function pressRepeatedly(testID: string, pressCount: number): Promise<void> {
  for (let index = 0; index < pressCount; index++)
    await fireEvent.press(screen.getByTestId(testID));
}

function waitForSummary(expectedText: string): Promise<void> {
  return waitFor(() =>
    expect(screen.getByTestId('quantity.summary')).toHaveTextContent(expectedText),
  );
}

test('adds up the checked quantities of two devices', async () => {
  const { rootId, itemId } = await openPanel({ quantity: 6 });
  await pressRepeatedly('quantity.checked.increment', 1);
  await executeOperation(app.device, rootId, 'changeCheckedQuantity', { itemId, delta: 1 });
  await waitForSummary('2 of 6');
});

test('checks the item at the full quantity', async () => {
  const { itemId } = await openPanel({ quantity: 3 });
  await pressRepeatedly('quantity.checked.increment', 3);
  await app.waitForItem(itemId, { checked: true });
});

test('counts each of many fast presses', async () => {
  const { itemId } = await openPanel({ quantity: 2 });
  await pressRepeatedly('quantity.needed.increment', 10);
  await app.waitForItem(itemId, { values: { quantity: 12 } });
});

test('keeps a fractional step past a whole number', async () => {
  await openPanel({ quantity: 0.75, unit: 'l' });
  await pressRepeatedly('quantity.needed.increment', 1);
  await waitForSummary('0 of 1 l');
  await pressRepeatedly('quantity.needed.increment', 1);
  await waitForSummary('0 of 1.25 l');
});

test('raising a checked item keeps what was picked up', async () => {
  await openPanel({ quantity: 6 }, true);
  await pressRepeatedly('quantity.needed.increment', 1);
  await waitForSummary('6 of 7');
});

test('closing saves the typed quantity and unit', async () => {
  const { itemId } = await openPanel({ quantity: 2 });
  await enterText('quantity.needed.value', '1 1/2');
  await enterText('quantity.unit', 'kg');
  await fireEvent.press(screen.getByTestId('quantity.confirm'));
  await app.waitForItem(itemId, { values: { quantity: 1.5, unit: 'kg' } });
});

test('shows an inline error for an invalid quantity', async () => {
  await openPanel({ quantity: 2 });
  await enterText('quantity.needed.value', '-1');
  expect(screen.getByTestId('quantity.needed.error')).toHaveTextContent(
    "This can't be less than 0.",
  );
});

test('closes when another device deletes the item', async () => {
  const { rootId, itemId } = await openPanel({ quantity: 2 });
  await executeOperation(app.device, rootId, 'deleteItems', { itemIds: [itemId] });
  await waitFor(() => expect(screen.queryByTestId('quantity')).toBeNull());
});

test('disables the badge for a viewer', async () => {
  const owner = await app.server.createTestUser();
  const ownerDevice = await app.startDevice(owner);
  const items = [{ title: 'Bolt', values: { quantity: 2 } }];
  const { rootId, ids } = await createTestList(ownerDevice, { template: 'bom', items });
  await ownerDevice.waitUntilSynced();
  const share = { email: app.session.user.email, role: 'view' } as const;
  await createTestApis(app.server).createShare(owner.token, rootId, share);
  await app.renderSignedIn(`/items/${rootId}`);
  expect(await screen.findByTestId(`outline.row.${ids.Bolt}.quantity`)).toBeDisabled();
});
