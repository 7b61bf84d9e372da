import { getItemLinks } from '@planner/client/queries/links';
import type { PlannerClient } from '@planner/client/types';
import type { LinkKind, ShareRole } from '@planner/core/model/types';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTestList, executeOperation } from '../../../../../test/support/list-builder';
import { pressElement } from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';
import { waitUntil } from '../../../../../test/support/wait-until';

const app = setUpScreenTest();

interface ItemReference {
  rootId: string;
  id: string;
}

async function createItem(listTitle: string, title: string, device: PlannerClient = app.device) {
  const { rootId, ids } = await createTestList(device, { title: listTitle, items: [title] });
  return { rootId, id: ids[title]! };
}

function createLink(
  from: ItemReference,
  kind: LinkKind,
  to: ItemReference,
  device: PlannerClient = app.device,
) {
  const link = { fromId: from.id, toId: to.id, toRootId: to.rootId, kind };
  return executeOperation(device, from.rootId, 'createLink', link);
}

/** Another user links Top in Bench to Saw in Tools, and shares only Bench. */
async function createSharedLink(role: ShareRole) {
  const owner = await app.startDevice(await app.server.createTestUser());
  const top = await createItem('Bench', 'Top', owner);
  const saw = await createItem('Tools', 'Saw', owner);
  await createLink(top, 'uses', saw, owner);
  await owner.waitUntilSynced();
  await app.server.grantShare(top.rootId, app.session.user.id, role);
  return { top, saw };
}

async function selectTarget(title: string): Promise<void> {
  await fireEvent.changeText(await screen.findByTestId('add-link.search'), title);
  await pressElement(`add-link.result.${title}`);
}

function waitForLinkCount(itemId: string, expectedCount: number): Promise<boolean> {
  return waitUntil(`the second device to have ${expectedCount} links`, async () => {
    return (await getItemLinks(app.device.database, [itemId])).length === expectedCount;
  });
}

describe('the Links panel', () => {
  test('words an incoming link from its target', async () => {
    const saw = await createItem('Tools', 'Saw');
    await createLink(await createItem('Bench', 'Top'), 'uses', saw);

    await app.renderSignedIn(`/sheets/details/${saw.id}`);

    expect(await screen.findByRole('button', { name: 'Top, Uses this · Bench' })).toBeOnTheScreen();
  });

  test('shows a dependency as done once another device checks it', async () => {
    const top = await createItem('Bench', 'Top');
    const glue = await createItem('Errands', 'Glue');
    await createLink(top, 'dependsOn', glue);
    await app.renderSignedIn(`/sheets/details/${top.id}`);
    await screen.findByText('Not done yet · Errands');

    await executeOperation(app.device, glue.rootId, 'setChecked', {
      itemIds: [glue.id],
      checked: true,
    });

    expect(await screen.findByText('Done · Errands')).toBeOnTheScreen();
  });

  test('pressing a link opens its other end', async () => {
    const top = await createItem('Bench', 'Top');
    await createLink(top, 'uses', await createItem('Tools', 'Saw'));
    await app.renderSignedIn(`/sheets/details/${top.id}`);

    await pressElement('links.outgoing.uses.Saw');

    expect(await screen.findByRole('heading', { name: 'Saw' })).toBeOnTheScreen();
  });

  test('Undo restores a removed link', async () => {
    const top = await createItem('Bench', 'Top');
    await createLink(top, 'uses', await createItem('Tools', 'Saw'));
    await app.renderSignedIn(`/sheets/details/${top.id}`);
    await pressElement('links.outgoing.uses.Saw.remove');
    await waitForLinkCount(top.id, 0);

    await pressElement('toast.action');

    expect(await waitForLinkCount(top.id, 1)).toBe(true);
  });

  test('hides a link to a list that the user cannot view', async () => {
    const { top } = await createSharedLink('edit');

    await app.renderSignedIn(`/sheets/details/${top.id}`);

    await screen.findByTestId('links.others');
    expect(screen.queryByText('Saw')).toBeNull();
  });

  test("shows a link once the user gains access to its target's list", async () => {
    const { top, saw } = await createSharedLink('edit');
    await app.renderSignedIn(`/sheets/details/${top.id}`);
    await screen.findByTestId('links.others');

    await app.server.grantShare(saw.rootId, app.session.user.id, 'view');

    expect(await screen.findByTestId('links.outgoing.uses.Saw')).toBeOnTheScreen();
  });

  test('a viewer can neither add nor remove a link', async () => {
    const { top, saw } = await createSharedLink('view');
    await app.server.grantShare(saw.rootId, app.session.user.id, 'view');

    await app.renderSignedIn(`/sheets/details/${top.id}`);

    await screen.findByTestId('links.outgoing.uses.Saw');
    expect(screen.queryByTestId('links.outgoing.uses.Saw.remove')).toBeNull();
    expect(screen.getByTestId('links.others.add')).toBeDisabled();
  });
});

describe('the Add link sheet', () => {
  test('saves a link of the chosen kind and returns to the details', async () => {
    const top = await createItem('Bench', 'Top');
    await createItem('Tools', 'Saw');
    await app.renderSignedIn(`/sheets/details/${top.id}`);
    await pressElement('links.others.add');
    await pressElement('add-link.kind.needs');
    await selectTarget('Saw');

    await pressElement('add-link.confirm');

    expect(await screen.findByRole('button', { name: 'Saw, Needs · Tools' })).toBeOnTheScreen();
  });

  test('shows the chain of a cycle across three lists and disables Save', async () => {
    const plan = await createItem('First', 'Plan');
    const buy = await createItem('Second', 'Buy');
    const measure = await createItem('Third', 'Measure');
    await createLink(plan, 'dependsOn', buy);
    await createLink(buy, 'dependsOn', measure);
    await app.renderSignedIn(`/sheets/add-link/${measure.id}?kind=dependsOn`);

    await selectTarget('Plan');

    expect(await screen.findByText(/Plan → Buy → Measure/)).toBeOnTheScreen();
    expect(screen.getByTestId('add-link.confirm')).toBeDisabled();
  });

  test('says so when another device deletes the item', async () => {
    const top = await createItem('Bench', 'Top');
    await app.renderSignedIn(`/sheets/add-link/${top.id}`);
    await screen.findByTestId('add-link.search');

    await executeOperation(app.device, top.rootId, 'deleteItems', { itemIds: [top.id] });

    expect(await screen.findByText("This item isn't available")).toBeOnTheScreen();
  });
});

test('the picker does not suggest a sibling that is already linked', async () => {
  const { rootId, ids } = await createTestList(app.device, {
    title: 'Bench',
    items: ['Top', 'Frame', 'Shelf'],
  });
  await createLink({ rootId, id: ids.Top! }, 'dependsOn', { rootId, id: ids.Frame! });

  await app.renderSignedIn(`/sheets/add-link/${ids.Top}?kind=dependsOn`);

  await screen.findByTestId('add-link.result.Shelf');
  expect(screen.queryByTestId('add-link.result.Frame')).toBeNull();
});

test("the picker lists matches in the source's own list first", async () => {
  await createItem('Tools', 'Drill');
  const { ids } = await createTestList(app.device, {
    title: 'Bench',
    items: ['Top', 'Hand drill'],
  });
  await app.renderSignedIn(`/sheets/add-link/${ids.Top}`);

  await fireEvent.changeText(await screen.findByTestId('add-link.search'), 'drill');

  await screen.findByTestId('add-link.result.Drill');
  expect(screen.getAllByTestId(/^add-link\.result\.[^.]+$/)[0]).toHaveTextContent(/Hand drill/);
});
