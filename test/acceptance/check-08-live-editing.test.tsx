import { createTestList, executeOperation } from '../support/list-builder';
import { setUpAcceptanceCheck } from './harness/acceptance-check';

const MAX_LATENCY_MS = 2000;

const check = setUpAcceptanceCheck();

test("check 08: the owner's screen shows an editor's checked item within 2 seconds", async () => {
  const { driver, device, server } = check;
  const { rootId, ids } = await createTestList(device, { title: 'Weekly', items: ['Milk'] });
  await device.waitUntilSynced();
  const editor = await server.createTestUser();
  await server.grantShare(rootId, editor.user.id, 'edit');
  const editorDevice = await check.startDevice(editor);
  await editorDevice.waitUntilSynced();
  await check.openList('Weekly');
  await driver.expectElement(`outline.row.${ids.Milk}.checkbox.unchecked`);

  await executeOperation(editorDevice, rootId, 'setChecked', {
    itemIds: [ids.Milk!],
    checked: true,
  });

  await driver.expectElement(`outline.row.${ids.Milk}.checkbox.checked`, {
    timeoutMs: MAX_LATENCY_MS,
  });
});
