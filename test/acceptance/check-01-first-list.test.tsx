import { setUpAcceptanceCheck } from './harness/acceptance-check';

const check = setUpAcceptanceCheck();

test('check 01: a new Shopping list opens and has aisle, category and quantity attributes', async () => {
  const { driver } = check;
  await check.signIn();
  await driver.expectElement('home.empty');

  await driver.tap('home.empty.create');
  await driver.typeText('new-list.title', 'Weekly');
  await driver.tap('new-list.template.shopping');
  await driver.tap('new-list.confirm');

  await check.expectOpenItem('Weekly');
  await driver.tap('item.menu');
  await driver.tap('item-menu.attributes');
  for (const name of ['Aisle', 'Category', 'Quantity']) {
    await driver.expectText(name, { within: 'attributes.list' });
  }
});
