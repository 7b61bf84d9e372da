import { ALL_DEVICES, type Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'first-group',
    account: 'kim',
    async run({ page, openPath, captureState }) {
      await openPath('/groups');
      await page.getByTestId('groups.empty').waitFor();
      await captureState('empty');
      await page.getByTestId('groups.create').click();
      await page.getByTestId('group-name.name').fill('Allotment society of Upper Bramblewick');
      await captureState('new-group');
      await page.getByTestId('group-name.confirm').click();
      await page.getByTestId('group.email').waitFor();
      await captureState('created', ['small']);
    },
  },
  {
    name: 'owner',
    async run({ backend: { sharingApi, tokens }, page, openPath, setOffline, captureState }) {
      const { id } = await sharingApi.createGroup(tokens.jo, 'Book club');
      await sharingApi.addGroupMember(tokens.jo, id, 'sam@example.com');
      await openPath('/groups');
      await page.getByTestId('groups.group.Book club').waitFor();
      await captureState('list', ALL_DEVICES);

      await page.getByTestId('groups.group.Family').click();
      await captureState('owner', ALL_DEVICES);
      await page.getByTestId('group.email').fill('jo@example.com');
      await page.getByTestId('group.add').click();
      await page.getByTestId('group.email.error').waitFor();
      await captureState('duplicate-member');
      await page.getByTestId('group.email').fill('');
      await setOffline(true);
      await captureState('offline');
    },
  },
  {
    name: 'member',
    account: 'jo',
    async run({ backend: { sharingApi, tokens }, page, openPath, captureState }) {
      await openPath('/groups');
      await page.getByTestId('groups.group.Family').click();
      await captureState('member');

      for (const { id } of await sharingApi.getGroups(tokens.sam)) {
        await sharingApi.deleteGroup(tokens.sam, id);
      }
      await page.getByTestId('group.unavailable').waitFor();
      await captureState('deleted-while-open');
    },
  },
  {
    name: 'not-loaded',
    async run({ page, openPath, setOffline, captureState }) {
      // The route handler never answers, so the screen stays in its loading state.
      await page.route('**/groups', () => {});
      await openPath('/groups');
      await captureState('loading');
      await page.getByTestId('top-bar.back').click();
      await page.unrouteAll();
      await page.reload();
      await page.getByTestId('home.lists').waitFor();

      await setOffline(true);
      await openPath('/groups');
      await page.getByTestId('groups.load-error').waitFor();
      await captureState('offline-without-cache');
    },
  },
];
