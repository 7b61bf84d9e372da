import type { Page } from 'playwright-core';
import type { DemoItem } from '../../dev/demo-data/types';
import type { AppDriver } from '../../dev/driver/app-driver';
import {
  dragBy,
  getCenter,
  getRow,
  getRowControl,
  readOutlineLines,
  swipeRow,
} from '../../dev/driver/outline-driver';
import { startPreviewHarness, type PreviewHarness } from '../../dev/driver/preview-harness';
import { waitUntil } from '../support/wait-until';

/** For building the bundle on a cold Metro cache, and for syncing 10,000 items. */
const LONG_TIMEOUT_MS = 400_000;
const ROW_HEIGHT = 48;
const INDENT = 28;

let harness: PreviewHarness;
let app: AppDriver;
let page: Page;

beforeAll(async () => {
  harness = await startPreviewHarness();
  app = await harness.openApp({ account: 'kim' });
  page = app.page;
}, LONG_TIMEOUT_MS);

afterEach(() => expect(app.errors.splice(0)).toEqual([]));

afterAll(() => harness.close());

/** Each test has a list of its own, named after the test. */
async function openList(items: DemoItem[]) {
  const title = expect.getState().currentTestName!;
  const { rootId } = await app.backend.addList('kim', { title, template: 'shopping', items });
  await app.openItem(title);
  await page.getByTestId('outline.list').filter({ visible: true }).waitFor();
  await app.waitUntilIdle();
  return { rootId };
}

function createTitles(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Item ${index + 1}`);
}

async function dragRow(title: string, offset: { x?: number; y?: number }): Promise<void> {
  await dragBy(page, getRowControl(page, title, 'open'), offset);
  await app.waitUntilIdle();
  await page.mouse.up();
}

async function readSettledLines(): Promise<string[]> {
  await app.waitUntilIdle();
  return readOutlineLines(page);
}

async function scrollTo(offset: number): Promise<void> {
  const list = page.getByTestId('outline.list').filter({ visible: true });
  await list.evaluate((element, top) => (element.scrollTop = top), offset);
  await app.waitUntilIdle();
}

describe('drag', () => {
  test('down moves a row with its subtree', async () => {
    await openList([{ title: 'A', children: ['A1'] }, 'B', 'C']);
    await getRowControl(page, 'A', 'expand').click();
    await app.waitUntilIdle();

    await dragRow('A', { y: 3 * ROW_HEIGHT });

    expect(await readSettledLines()).toEqual(['B', 'A', '-A1', 'C']);
  });

  test('down by one row swaps it with the next', async () => {
    await openList(['A', 'B', 'C']);

    await dragRow('A', { y: ROW_HEIGHT });

    expect(await readSettledLines()).toEqual(['B', 'A', 'C']);
  });

  test('moves the covered row into the vacated position before the drop', async () => {
    await openList(['A', 'B', 'C']);
    const expectedPosition = await getCenter(getRow(page, 'A'));

    await dragBy(page, getRowControl(page, 'A', 'open'), { y: ROW_HEIGHT });

    await app.waitUntilIdle();
    const position = await getCenter(getRow(page, 'B'));
    await page.mouse.up();
    expect(position).toEqual(expectedPosition);
  });

  test('right indents a row', async () => {
    await openList(['A', 'B', 'C']);

    await dragRow('B', { x: INDENT });

    expect(await readSettledLines()).toEqual(['A', '-B', 'C']);
  });

  test('left outdents a row', async () => {
    await openList([{ title: 'A', children: ['A1', 'A2'] }]);
    await getRowControl(page, 'A', 'expand').click();
    await app.waitUntilIdle();

    await dragRow('A2', { x: -INDENT });

    expect(await readSettledLines()).toEqual(['A', '-A1', 'A2']);
  });

  test('to the edge scrolls, and drops the row beyond the first viewport', async () => {
    await openList(createTitles(30));
    const start = await getCenter(getRow(page, 'Item 1'));
    const addBar = await getCenter(page.getByTestId('quick-add.input').filter({ visible: true }));

    await dragBy(page, getRowControl(page, 'Item 1', 'open'), {
      y: addBar.y - ROW_HEIGHT - start.y,
    });
    await getRow(page, 'Item 30').waitFor();
    await app.waitUntilIdle();
    await page.mouse.up();

    expect((await readSettledLines()).slice(-2)).toEqual(['Item 30', 'Item 1']);
  });
});

describe('grouped', () => {
  async function openGroupedList(): Promise<void> {
    const aisles = { Apples: '1', Basil: '1', Rice: '2' };
    await openList(Object.entries(aisles).map(([title, aisle]) => ({ title, values: { aisle } })));
    await page.getByTestId('group-by.open').filter({ visible: true }).click();
    await page.getByTestId('group-by.attribute.aisle').click();
    await app.waitUntilIdle();
  }

  test('row drag changes its group', async () => {
    await openGroupedList();

    await dragRow('Rice', { y: -2 * ROW_HEIGHT });

    expect(await readSettledLines()).toEqual(['[1]', 'Apples', 'Rice', 'Basil']);
  });

  test('row drag to Ungrouped explains an inherited value', async () => {
    await openList([{ title: 'Pizza', values: { aisle: '1' }, children: ['Basil'] }, 'Candles']);
    await page.getByTestId('group-by.open').filter({ visible: true }).click();
    await page.getByTestId('group-by.all-leaves').click();
    await page.getByTestId('group-by.attribute.aisle').click();
    await app.waitUntilIdle();

    await dragRow('Basil', { y: 2 * ROW_HEIGHT });

    expect(await page.getByTestId('toast.message').textContent()).toBe(
      'It takes its Aisle from the item it is in',
    );
  });

  test('header drag reorders the groups', async () => {
    await openGroupedList();
    const header = page.getByTestId('outline.group.2').filter({ visible: true });

    await dragBy(page, header, { y: -3 * ROW_HEIGHT });
    await app.waitUntilIdle();
    await page.mouse.up();

    expect(await readSettledLines()).toEqual(['[2]', 'Rice', '[1]', 'Apples', 'Basil']);
  });
});

describe('swipe', () => {
  test('right checks the row', async () => {
    await openList(['Milk']);

    await swipeRow(page, 'Milk', 100);
    await page.mouse.up();

    await page.getByRole('checkbox', { name: 'Milk', checked: true }).waitFor();
  });

  test.each([
    [-130, ['Eggs']],
    [-40, ['Milk', 'Eggs']],
  ])('by %d leaves %j', async (distance, expectedLines) => {
    await openList(['Milk', 'Eggs']);

    await swipeRow(page, 'Milk', distance);
    await page.mouse.up();

    expect(await readSettledLines()).toEqual(expectedLines);
  });
});

describe('scroll', () => {
  async function openAtItem45() {
    const list = await openList(createTitles(60));
    await scrollTo(40 * ROW_HEIGHT);
    return { ...list, position: await getCenter(getRow(page, 'Item 45')) };
  }

  test('holds when item 45 of 60 is checked', async () => {
    const { position } = await openAtItem45();

    await getRowControl(page, 'Item 45', 'checkbox').click();

    await app.waitUntilIdle();
    expect(await getCenter(getRow(page, 'Item 45'))).toEqual(position);
  });

  test('holds on a remote insert above the viewport', async () => {
    const { rootId, position } = await openAtItem45();
    const items = [{ id: 'a'.repeat(21), parentId: rootId, title: 'Remote' }];

    await app.backend.executeAs('kim', rootId, [
      { name: 'createItems', args: { items, position: 'first' } },
    ]);

    await page.getByText('0 of 61 done').waitFor();
    await app.waitUntilIdle();
    expect(await getCenter(getRow(page, 'Item 45'))).toEqual(position);
  });

  test('holds after opening an item and going back', async () => {
    const { position } = await openAtItem45();
    await getRowControl(page, 'Item 45', 'open').click();
    await page.getByText('Add the first item').waitFor();

    await page.getByTestId('top-bar.back').filter({ visible: true }).click();

    await app.waitUntilIdle();
    expect(await getCenter(getRow(page, 'Item 45'))).toEqual(position);
  });

  test(
    'reaches the last of 10,000 children',
    async () => {
      await openList(createTitles(10_000));

      await waitUntil('the last row to render', async () => {
        await scrollTo(10_000 * ROW_HEIGHT);
        return getRow(page, 'Item 10000').isVisible();
      });
    },
    LONG_TIMEOUT_MS,
  );

  test('follows an item added beyond the first page', async () => {
    await openList(createTitles(500));
    const input = page.getByTestId('quick-add.input').filter({ visible: true });

    await input.fill('Glue');
    await input.press('Enter');

    await getRow(page, 'Glue').waitFor();
    await app.waitUntilIdle();
    const distanceAboveInput =
      (await getCenter(input)).y - (await getCenter(getRow(page, 'Glue'))).y;
    expect(distanceAboveInput).toBeGreaterThan(ROW_HEIGHT);
  });
});
