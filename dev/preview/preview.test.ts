import { driveApp } from '../driver/preview-harness';

/** The first test builds the bundle, on a cold Metro cache in CI. */
jest.setTimeout(400_000);

test('shows the stored lists after a reload without the server', () =>
  driveApp({}, async ({ page, setOffline }) => {
    await setOffline(true);

    await page.reload();

    expect(await page.getByTestId('home.list.Weekly').textContent()).toContain('14 items');
  }));

test('moves the session to a second tab and tells the first', () =>
  driveApp({}, async ({ page: firstTab }) => {
    const secondTab = await firstTab.context().newPage();

    await secondTab.goto('/');

    await secondTab.getByTestId('home.list.Weekly').waitFor();
    expect(await firstTab.getByRole('heading').textContent()).toBe('Open in another tab');
  }));

test("shows another user's change without a reload", () =>
  driveApp({}, async ({ page, backend, openItem }) => {
    const { rootId, itemId } = backend.findItem('Weekly', 'Basil');
    await openItem('Weekly');

    await backend.executeAs('jo', rootId, [
      { name: 'updateItem', args: { itemId, title: 'Parsley' } },
    ]);

    await page.getByText('Parsley').waitFor();
  }));
