import { getRowDrag, getShiftDirection } from './reorder-geometry';

const HEIGHTS = [50, 100, 50, 50];

test.each([
  { fromIndex: 0, translation: 49, toIndex: 0, offset: 49 },
  { fromIndex: 0, translation: 51, toIndex: 1, offset: 51 },
  { fromIndex: 0, translation: 900, toIndex: 3, offset: 200 },
  { fromIndex: 2, translation: -900, toIndex: 0, offset: -150 },
])(
  'dragging row $fromIndex by $translation targets index $toIndex',
  ({ translation, ...expectedDrag }) => {
    expect(getRowDrag(HEIGHTS, expectedDrag.fromIndex, translation)).toEqual(expectedDrag);
  },
);

test.each([
  { fromIndex: 0, toIndex: 2, expectedDirections: [0, -1, -1, 0] },
  { fromIndex: 3, toIndex: 1, expectedDirections: [0, 1, 1, 0] },
])(
  'shifts the rows between index $fromIndex and $toIndex',
  ({ expectedDirections, ...indexes }) => {
    const drag = { ...indexes, offset: 0 };

    expect(HEIGHTS.map((_height, index) => getShiftDirection(drag, index))).toEqual(
      expectedDirections,
    );
  },
);
