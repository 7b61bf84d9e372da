import type { GroupEntry, OutlineEntry } from '@planner/client/queries/outline-structure';
import {
  getDropDepthRange,
  getStepDestination,
  getSubtreeEndIndex,
  resolveGroupDrop,
  resolveItemDrop,
  type DragSource,
  type MoveDirection,
} from './outline-moves';

const ROOT = { id: 'root', parentId: null };

/** `[x]` is a group, `[]` is "Ungrouped", and each leading dash of an item is one level of depth. */
function parseEntries(text: string): OutlineEntry[] {
  const pathIds = [ROOT.id];
  return text.split(' ').map((word): OutlineEntry => {
    if (word.startsWith('[')) {
      const groupKey = word.slice(1, -1);
      return { type: 'group', id: word, groupKey, value: groupKey || null };
    }
    const depth = word.lastIndexOf('-') + 1;
    pathIds[depth + 1] = word.slice(depth);
    return { type: 'item', id: word.slice(depth), parentId: pathIds[depth]!, depth };
  });
}

function createSource(text: string, draggedId: string): DragSource {
  const entries = parseEntries(text);
  const startIndex = entries.findIndex((entry) => entry.id === draggedId);
  return { entries, startIndex, endIndex: getSubtreeEndIndex(entries, startIndex) };
}

describe('getStepDestination', () => {
  const entries = parseEntries('A -A1 -A2 --A21 B C');

  test.each<[string, MoveDirection, unknown]>([
    ['B', 'indent', { parentId: 'A', position: 'last' }],
    ['A1', 'indent', null],
    ['A21', 'outdent', { parentId: 'A', position: { afterId: 'A2' } }],
    ['A', 'outdent', null],
    ['B', 'up', { parentId: 'root', position: 'first' }],
    ['C', 'up', { parentId: 'root', position: { afterId: 'A' } }],
    ['A1', 'up', null],
    ['A', 'down', { parentId: 'root', position: { afterId: 'B' } }],
    ['A2', 'down', null],
  ])('%s %s', (itemId, direction, expectedDestination) => {
    expect(getStepDestination(entries, itemId, direction, ROOT)).toEqual(expectedDestination);
  });

  test("outdents a top-level row to after the page's item", () => {
    const pageItem = { id: ROOT.id, parentId: 'outer' };

    const destination = getStepDestination(entries, 'B', 'outdent', pageItem);

    expect(destination).toEqual({ parentId: 'outer', position: { afterId: ROOT.id } });
  });

  test('does not indent under an item of the previous group', () => {
    expect(getStepDestination(parseEntries('[1] A [2] B'), 'B', 'indent', ROOT)).toBeNull();
  });
});

describe('getDropDepthRange', () => {
  test.each([
    ['before the first row', 'A -A1 B C', 'C', 0, { minDepth: 0, maxDepth: 0 }],
    ['between a parent and its child', 'A -A1 B C', 'C', 1, { minDepth: 1, maxDepth: 1 }],
    ['after a last child', 'A -A1 B C', 'C', 2, { minDepth: 0, maxDepth: 2 }],
    ['inside the dragged subtree', 'A -A1 B C', 'A', 1, null],
    ['at its own position', 'A B -B1 C', 'B', 1, { minDepth: 0, maxDepth: 1 }],
    ['above the first group', '[1] A B', 'B', 0, null],
    ['for a group, between items', '[1] A B [2] C', '[2]', 2, null],
    ['for a group, after "Ungrouped"', '[1] A [] B', '[1]', 4, null],
  ])('%s', (_description, text, draggedId, index, expectedRange) => {
    expect(getDropDepthRange(createSource(text, draggedId), index)).toEqual(expectedRange);
  });
});

describe('resolveItemDrop', () => {
  test.each([
    [0, 0, { parentId: 'root', position: 'first' }],
    [1, 1, { parentId: 'A', position: 'first' }],
    [2, 0, { parentId: 'root', position: { afterId: 'A' } }],
    [2, 1, { parentId: 'A', position: { afterId: 'A1' } }],
    [3, 1, { parentId: 'B', position: 'last' }],
  ])('at index %d and depth %d', (index, depth, expectedDestination) => {
    const drop = resolveItemDrop(createSource('A -A1 B C', 'C'), { index, depth }, ROOT.id);

    expect(drop.destination).toEqual(expectedDestination);
  });

  test.each([
    ['before a header', 2, 0, '[1]'],
    ['after a header', 3, 0, '[2]'],
    ['inside another item', 2, 1, undefined],
  ])('finds the group of a drop %s', (_description, index, depth, expectedGroupId) => {
    const drop = resolveItemDrop(createSource('[1] A [2] B C', 'C'), { index, depth }, ROOT.id);

    expect(drop.group?.id).toBe(expectedGroupId);
  });
});

test.each([
  ['[3]', 0, ['3', '1', '2']],
  ['[1]', 4, ['2', '1', '3']],
  ['[1]', 6, ['2', '3', '1']],
])('resolveGroupDrop moves %s to index %d', (draggedId, index, expectedKeys) => {
  const source = createSource('[1] A [2] B [3] C', draggedId);
  const groups = source.entries.filter((entry): entry is GroupEntry => entry.type === 'group');

  expect(resolveGroupDrop(source, { index, depth: 0 }, groups)).toEqual(expectedKeys);
});
