import { screen } from '@testing-library/react-native';
import { createTestList } from '../../../../../test/support/list-builder';
import { enterText, pressElement } from '../../../../../test/support/screen-actions';
import { setUpScreenTest } from '../../../../../test/support/screen-test';

const app = setUpScreenTest();

async function searchFor(text: string): Promise<void> {
  const items = [
    { title: 'Dessert', children: [{ title: 'Crème fraîche', children: ['Full fat'] }] },
  ];
  await createTestList(app.device, { title: 'Weekly', items });
  await app.renderSignedIn('/search');
  await enterText('search.field', text);
}

test('shows the path of a result', async () => {
  await searchFor('creme');

  expect(await screen.findByText('Weekly › Dessert')).toBeOnTheScreen();
});

test('opens the item of a result', async () => {
  await searchFor('creme');

  await pressElement('search.result.Crème fraîche');

  expect(await screen.findByText('Full fat')).toBeOnTheScreen();
});

test('says when nothing matches', async () => {
  await searchFor('zebra');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});
