import { ALL_DEVICES, type Scenario, type ScenarioContext } from '../scenario';

const MEMBER_NAMES = ['Maximiliane Featherstonehaugh-Cholmondeley', 'Mia', 'Noor', 'Theo'];

async function openShareSheet(
  { backend, openPath }: ScenarioContext,
  listTitle: string,
): Promise<void> {
  await openPath(`/sheets/share/${backend.findItem(listTitle).rootId}`);
}

export const scenarios: Scenario[] = [
  {
    name: 'owner',
    async run(context) {
      const { page, captureState } = context;
      await openShareSheet(context, 'Garage workbench');
      await page.getByTestId('share.owner').waitFor();
      await captureState('owner', ALL_DEVICES);

      await page.getByTestId('share.member.jo@example.com').click();
      await captureState('role-menu');
      await page.getByTestId('share.menu.remove').click();
      await captureState('remove-confirmation');
      await page.getByTestId('dialog.cancel').click();

      await page.getByTestId('share.recipient').fill('mia@');
      await page.getByTestId('share.invite').click();
      await captureState('invalid-address');

      await context.setOffline(true);
      await page.getByTestId('share.recipient').fill('mia@example.com');
      await page.getByTestId('share.invite').click();
      await page.getByTestId('share.recipient.error').waitFor();
      await captureState('offline');
    },
  },
  {
    name: 'unshared',
    async run(context) {
      const { page, captureState } = context;
      await context.openItem('Garage workbench');
      await openShareSheet(context, 'Tools');
      await page.getByTestId('share.suggestion.Family').waitFor();
      await captureState('unshared', ['small']);
      await page.getByTestId('share.suggestion.Family').click();
      await captureState('group-selected');
    },
  },
  {
    name: 'many-members',
    async run({ backend, page, openItem, captureState }) {
      const { rootId } = backend.findItem('Lisbon in May');
      for (const displayName of MEMBER_NAMES) {
        const email = `${displayName.toLowerCase().replace(/[^a-z]+/g, '.')}@example.com`;
        await backend.server.createTestUser({ email, displayName });
        await backend.sharingApi.createShare(backend.tokens.sam, rootId, { email, role: 'view' });
      }
      await openItem('Lisbon in May');
      await page.getByTestId('member-avatars').waitFor();
      await captureState('header-avatars', ['small']);
      await page.getByTestId('member-avatars').click();
      await captureState('long-names', ['small']);
    },
  },
  {
    name: 'grantee',
    async run(context) {
      const { backend, page, captureState } = context;
      await openShareSheet(context, 'Moving day');
      await page.getByTestId('share.leave').waitFor();
      await captureState('grantee', ['large-text']);

      await backend.sharingApi.leaveList(backend.tokens.sam, backend.findItem('Moving day').rootId);
      await page.getByTestId('share.unavailable').waitFor();
      await captureState('access-lost');
    },
  },
  {
    name: 'group-member',
    account: 'jo',
    async run(context) {
      await openShareSheet(context, 'Weekly');
      await context.page.getByTestId('share.group.Family').waitFor();
      await context.captureState('group-member');
    },
  },
  {
    name: 'unsynced',
    account: 'kim',
    async run({ page, captureState }) {
      // A push can take either transport, and neither answers.
      await page.route('**/operations', () => {});
      await page.routeWebSocket('**/realtime', () => {});
      await page.reload();
      await page.getByTestId('home.empty.create').click();
      await page.getByTestId('new-list.title').fill('Camping');
      await page.getByTestId('new-list.confirm').click();
      await page.getByTestId('item.menu').click();
      await page.getByRole('button', { name: 'Share', exact: true }).click();
      await page.getByTestId('share.unsynced').waitFor();
      await captureState('unsynced');
    },
  },
  {
    name: 'not-loaded',
    async run(context) {
      const { page, captureState } = context;
      await page.route('**/sharing', () => {});
      await openShareSheet(context, 'Tools');
      await captureState('loading');
      await page.getByTestId('share.confirm').click();
      await page.unroute('**/sharing');

      await context.setOffline(true);
      await openShareSheet(context, 'Weekly');
      await page.getByTestId('share.load-error').waitFor();
      await captureState('offline-without-cache');
    },
  },
];
