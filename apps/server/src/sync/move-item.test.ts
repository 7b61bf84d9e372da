import { createHttpClient } from '@planner/client/api/http-client';
import type { PushResponse } from '@planner/core/protocol/sync';
import type { ProtocolDevice } from '../../../../test/support/protocol-device';
import { setUpProtocolFixture } from '../../../../test/support/protocol-fixture';

const fixture = setUpProtocolFixture();

function postMove(device: ProtocolDevice, fields: object): Promise<PushResponse> {
  const { server, rootId, itemId } = fixture;
  return createHttpClient({ serverUrl: server.url, fetch }).sendRequest({
    method: 'POST',
    path: '/move_item',
    token: device.session.token,
    body: { rootId, itemId, parentId: rootId, ...fields },
  });
}

test('moves the item', async () => {
  const parentId = await fixture.owner.createItem(fixture.rootId);

  const { commit } = await postMove(fixture.owner, { parentId });

  expect(commit?.changeSets).toMatchObject([[{ new: { id: fixture.itemId, parentId } }]]);
});

test('answers 409 when parentId is a descendant of itemId', async () => {
  const parentId = await fixture.owner.createItem(fixture.rootId, fixture.itemId);

  await expect(postMove(fixture.owner, { parentId })).rejects.toMatchObject({
    status: 409,
    message: "Can't move into itself",
  });
});

test('answers 403 to a viewer', async () => {
  await expect(postMove(await fixture.addUser('view'), {})).rejects.toMatchObject({
    status: 403,
    message: 'You have view access',
  });
});

test('answers 400 for an unknown position', async () => {
  await expect(postMove(fixture.owner, { position: 'middle' })).rejects.toMatchObject({
    status: 400,
    field: 'position',
  });
});
