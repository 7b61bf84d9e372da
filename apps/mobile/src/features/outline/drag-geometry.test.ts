import type { OutlineEntry } from '@planner/client/queries/outline-structure';
import { findDropTarget, getDropGaps, getRowDisplacement } from './drag-geometry';

const ROW_HEIGHT = 50;
const entries: OutlineEntry[] = [
  { type: 'item', id: 'A', parentId: 'root', depth: 0 },
  { type: 'item', id: 'A1', parentId: 'A', depth: 1 },
  { type: 'item', id: 'B', parentId: 'root', depth: 0 },
  { type: 'item', id: 'C', parentId: 'root', depth: 0 },
];
const sources = {
  A: { entries, startIndex: 0, endIndex: 2 },
  B: { entries, startIndex: 2, endIndex: 3 },
};

function getDisplacements(draggedId: keyof typeof sources, targetIndex: number) {
  const source = sources[draggedId];
  const openGap = { source, index: targetIndex, height: ROW_HEIGHT };
  return entries.map((_entry, index) => getRowDisplacement(index, source, openGap));
}

test.each([
  ['B', 0, [50, 50, 50, 0]],
  ['B', 2, [0, 0, 0, 0]],
  ['B', 4, [0, 0, 0, -50]],
  ['A', 3, [0, 0, 0, 50]],
] as const)(
  'dragging %s to index %d offsets the rows by %j',
  (draggedId, index, expectedOffsets) => {
    const offsets = getDisplacements(draggedId, index).map(({ offsetY }) => offsetY);

    expect(offsets).toEqual(expectedOffsets);
  },
);

test.each([
  ['B', [1, 1, 0, 1]],
  ['A', [0.3, 0.3, 1, 1]],
] as const)('dragging %s draws the rows at opacities %j', (draggedId, expectedOpacities) => {
  const opacities = getDisplacements(draggedId, 4).map(({ opacity }) => opacity);

  expect(opacities).toEqual(expectedOpacities);
});

test('a row dragged onto the next row targets the gap after that row', () => {
  const indexRange = { firstIndex: 0, lastIndex: entries.length };
  const gaps = getDropGaps(sources.B, indexRange, (index) => index * ROW_HEIGHT);

  const target = findDropTarget(gaps, 3 * ROW_HEIGHT, 0);

  expect(target).toEqual({ index: 4, depth: 0, top: 3 * ROW_HEIGHT });
});
