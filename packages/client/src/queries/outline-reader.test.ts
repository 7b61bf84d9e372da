import {
  createTestList,
  executeOperation,
  type TestListOptions,
} from '../../../../test/support/list-builder';
import { createOfflineClient } from '../../../../test/support/offline-client';
import { openSqliteConnection } from '../../../../test/support/sqlite-connection';
import type { PlannerClient } from '../types';
import type { Grouping } from './outline-groups';
import { createOutlineReader, type Outline, type OutlineRequest } from './outline-reader';

const BY_AISLE: Grouping = {
  def: { id: 'aisle', type: 'text', options: [], groupOrder: [] },
  includesAllLeaves: false,
  locale: 'en-US',
};
const ALL_LEAVES_BY_AISLE: Grouping = { ...BY_AISLE, includesAllLeaves: true };

let client: PlannerClient;
let readRowCount = 0;

beforeEach(async () => {
  const connection = openSqliteConnection();
  client = await createOfflineClient({
    ...connection,
    async execute(sql, parameters) {
      const rows = await connection.execute(sql, parameters);
      readRowCount += rows.length;
      return rows;
    },
  });
});

afterEach(() => client.close());

async function openOutline(items: TestListOptions['items']) {
  const { rootId, ids } = await createTestList(client, { template: 'shopping', items });
  const runReader = createOutlineReader();
  const readOutline = (overrides: Partial<OutlineRequest> = {}) =>
    runReader(client.database, {
      rootId,
      itemId: rootId,
      expandedIds: [],
      hidesChecked: false,
      grouping: null,
      limit: 200,
      filterVersion: 0,
      range: { startIndex: 0, endIndex: 100 },
      ...overrides,
    });
  const checkItem = (title: string) =>
    executeOperation(client, rootId, 'setChecked', { itemIds: [ids[title]!], checked: true });
  return { rootId, ids, readOutline, checkItem };
}

/** A group is `[value]`, and an item its title after one dash per level of depth. */
function getLines({ entries, rowsById }: Outline): string[] {
  return entries.map((entry) =>
    entry.type === 'group'
      ? `[${entry.value}]`
      : '-'.repeat(entry.depth) + rowsById.get(entry.id)?.title,
  );
}

function createTitles(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Item ${index}`);
}

describe('structure', () => {
  const TREE = [{ title: 'A', children: [{ title: 'B', children: ['C'] }, 'D'] }, 'E'];

  test('lists the children of expanded items in preorder', async () => {
    const { ids, readOutline } = await openOutline(TREE);

    const outline = await readOutline({ expandedIds: [ids.B!, ids.A!] });

    expect(getLines(outline)).toEqual(['A', '-B', '--C', '-D', 'E']);
  });

  test('omits an expanded item whose parent is collapsed', async () => {
    const { ids, readOutline } = await openOutline(TREE);

    expect(getLines(await readOutline({ expandedIds: [ids.B!] }))).toEqual(['A', 'E']);
  });

  test('reads only limit children and reports the rest', async () => {
    const { readOutline } = await openOutline(['A', 'B', 'C']);

    const outline = await readOutline({ limit: 2 });

    expect([getLines(outline), outline.hasMore]).toEqual([['A', 'B'], true]);
  });

  test('reflects a move in the next read', async () => {
    const { rootId, ids, readOutline } = await openOutline(['A', 'B']);
    await readOutline();

    const args = { itemId: ids.B!, parentId: rootId, position: 'first' } as const;
    await executeOperation(client, rootId, 'moveItem', args);

    expect(getLines(await readOutline())).toEqual(['B', 'A']);
  });

  test('reads the last rows when range lies beyond them', async () => {
    const { readOutline } = await openOutline(['A', 'B']);

    const outline = await readOutline({ range: { startIndex: 500, endIndex: 600 } });

    expect(getLines(outline)).toEqual(['A', 'B']);
  });
});

describe('checking an item', () => {
  async function countRowsReadAfterCheck(itemCount: number): Promise<number> {
    const { readOutline, checkItem } = await openOutline(createTitles(itemCount));
    await readOutline({ limit: itemCount });
    readRowCount = 0;
    await checkItem('Item 5');
    await readOutline({ limit: itemCount });
    return readRowCount;
  }

  test('reads as many rows in a list of 10,000 as in a list of 100', async () => {
    expect(await countRowsReadAfterCheck(10_000)).toBe(await countRowsReadAfterCheck(100));
  });

  test('changes the identity of that row only', async () => {
    const { readOutline, checkItem } = await openOutline(['A', 'B', 'C']);
    const previousRows = [...(await readOutline()).rowsById.values()];

    await checkItem('B');

    const newRows = [...(await readOutline()).rowsById.values()].filter(
      (row) => !previousRows.includes(row),
    );
    expect(newRows.map((row) => row.title)).toEqual(['B']);
  });

  test.each([
    [0, ['A', 'B']],
    [1, ['B']],
  ])('with hidesChecked and filterVersion %d lists %j', async (filterVersion, expectedLines) => {
    const { readOutline, checkItem } = await openOutline(['A', 'B']);
    await readOutline({ hidesChecked: true });

    await checkItem('A');

    expect(getLines(await readOutline({ hidesChecked: true, filterVersion }))).toEqual(
      expectedLines,
    );
  });
});

describe('grouping', () => {
  const ITEMS = [
    'Candles',
    { title: 'Rice', values: { aisle: '10' } },
    {
      title: 'Pizza',
      values: { aisle: '2' },
      children: [
        { title: 'Flour', values: { aisle: '10' }, checked: true },
        { title: 'Sauce', children: [{ title: 'Basil', values: { aisle: '2' } }] },
      ],
    },
    { title: 'Lemons', values: { aisle: '2' } },
  ];

  test('groups the children and keeps their order within a group', async () => {
    const { readOutline } = await openOutline(ITEMS);

    const lines = getLines(await readOutline({ grouping: BY_AISLE }));

    expect(lines).toEqual(['[2]', 'Pizza', 'Lemons', '[10]', 'Rice', '[null]', 'Candles']);
  });

  test('with includesAllLeaves groups the leaves in outline order', async () => {
    const { readOutline } = await openOutline(ITEMS);

    const lines = getLines(await readOutline({ grouping: ALL_LEAVES_BY_AISLE }));

    expect(lines).toEqual(['[2]', 'Basil', 'Lemons', '[10]', 'Rice', 'Flour', '[null]', 'Candles']);
  });

  test("with includesAllLeaves a leaf without a value takes its nearest ancestor's", async () => {
    const sauce = { title: 'Sauce', children: ['Basil'] };
    const dough = { title: 'Dough', values: { aisle: '10' }, children: ['Flour'] };
    const { readOutline } = await openOutline([
      { title: 'Pizza', values: { aisle: '2' }, children: [sauce, dough] },
      { title: 'Party', children: ['Candles'] },
    ]);

    const lines = getLines(await readOutline({ grouping: ALL_LEAVES_BY_AISLE }));

    expect(lines).toEqual(['[2]', 'Basil', '[10]', 'Flour', '[null]', 'Candles']);
  });

  test('with includesAllLeaves a leaf inherits no number', async () => {
    const { readOutline } = await openOutline([
      { title: 'Pizza', values: { quantity: 2 }, children: ['Basil'] },
    ]);
    const def = { ...BY_AISLE.def, id: 'quantity', type: 'number' } as const;

    const lines = getLines(await readOutline({ grouping: { ...ALL_LEAVES_BY_AISLE, def } }));

    expect(lines).toEqual(['[null]', 'Basil']);
  });

  test('regroups an item when its value changes', async () => {
    const { rootId, ids, readOutline } = await openOutline(['Salt']);
    await readOutline({ grouping: BY_AISLE });

    const args = { itemIds: [ids.Salt!], defId: 'aisle', value: '3' };
    await executeOperation(client, rootId, 'setAttributeValue', args);

    expect(getLines(await readOutline({ grouping: BY_AISLE }))).toEqual(['[3]', 'Salt']);
  });

  test('counts the unchecked members of each group, also beyond limit', async () => {
    const { readOutline } = await openOutline(ITEMS);

    const outline = await readOutline({ grouping: ALL_LEAVES_BY_AISLE, limit: 1 });

    expect(Object.fromEntries(outline.uncheckedCountsByGroup)).toEqual({ '2': 2, '10': 1, '': 1 });
  });

  test('counts again after one item is checked and another unchecked', async () => {
    const { rootId, ids, readOutline, checkItem } = await openOutline(ITEMS);
    await readOutline({ grouping: ALL_LEAVES_BY_AISLE });

    await checkItem('Basil');
    await executeOperation(client, rootId, 'setChecked', { itemIds: [ids.Flour!], checked: false });

    const outline = await readOutline({ grouping: ALL_LEAVES_BY_AISLE });
    expect(Object.fromEntries(outline.uncheckedCountsByGroup)).toEqual({ '2': 1, '10': 2, '': 1 });
  });

  test('does not count again when only range changes', async () => {
    const { readOutline } = await openOutline(ITEMS);
    const { uncheckedCountsByGroup } = await readOutline({ grouping: BY_AISLE });

    const outline = await readOutline({
      grouping: BY_AISLE,
      range: { startIndex: 1, endIndex: 3 },
    });

    expect(outline.uncheckedCountsByGroup).toBe(uncheckedCountsByGroup);
  });

  test('keeps the outline order within a group whose values differ in case', async () => {
    const aisles = ['Dairy', 'dairy', 'Dairy'];
    const { readOutline } = await openOutline(
      aisles.map((aisle, index) => ({ title: `Item ${index}`, values: { aisle } })),
    );

    expect(getLines(await readOutline({ grouping: BY_AISLE }))).toEqual([
      '[Dairy]',
      ...createTitles(3),
    ]);
  });

  test('with hidesChecked leaves out checked leaves', async () => {
    const { readOutline } = await openOutline(ITEMS);

    const outline = await readOutline({ grouping: ALL_LEAVES_BY_AISLE, hidesChecked: true });

    expect(getLines(outline)).not.toContain('Flour');
  });

  test('with includesAllLeaves has no group for an item without children', async () => {
    const { ids, readOutline } = await openOutline(ITEMS);

    const outline = await readOutline({ itemId: ids.Rice!, grouping: ALL_LEAVES_BY_AISLE });

    expect(outline.entries).toEqual([]);
  });
});

describe('dependencies', () => {
  test.each([
    [false, 'Cards'],
    [true, null],
  ])('a target with checked %s gives unmetDependencyTitle %s', async (checked, expectedTitle) => {
    const { rootId, ids, readOutline } = await openOutline(['Bus', { title: 'Cards', checked }]);

    await executeOperation(client, rootId, 'createLink', {
      fromId: ids.Bus!,
      toId: ids.Cards!,
      toRootId: rootId,
      kind: 'dependsOn',
    });

    expect((await readOutline()).rowsById.get(ids.Bus!)?.unmetDependencyTitle).toBe(expectedTitle);
  });
});
