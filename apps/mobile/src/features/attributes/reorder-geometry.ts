export interface RowDrag {
  fromIndex: number;
  toIndex: number;
  /** The distance of the dragged row from its own position. */
  offset: number;
}

/** Returns the distance that the row at `fromIndex` travels to take `toIndex`. */
export function getSlotOffset(
  heights: readonly number[],
  fromIndex: number,
  toIndex: number,
): number {
  'worklet';
  const passedHeights =
    toIndex > fromIndex
      ? heights.slice(fromIndex + 1, toIndex + 1)
      : heights.slice(toIndex, fromIndex);
  return Math.sign(toIndex - fromIndex) * passedHeights.reduce((sum, height) => sum + height, 0);
}

/** Keeps the row inside the list and finds the slot that is nearest to it. */
export function getRowDrag(
  heights: readonly number[],
  fromIndex: number,
  translation: number,
): RowDrag {
  'worklet';
  const slotOffsets = heights.map((_height, index) => getSlotOffset(heights, fromIndex, index));
  const offset = Math.min(Math.max(translation, slotOffsets[0] ?? 0), slotOffsets.at(-1) ?? 0);
  const distances = slotOffsets.map((slotOffset) => Math.abs(slotOffset - offset));
  return { fromIndex, toIndex: distances.indexOf(Math.min(...distances)), offset };
}

/** Returns -1 or 1 if the row at `index` moves up or down to make room for `drag`, and otherwise 0. */
export function getShiftDirection({ fromIndex, toIndex }: RowDrag, index: number): number {
  'worklet';
  if (index > fromIndex && index <= toIndex) return -1;
  return index < fromIndex && index >= toIndex ? 1 : 0;
}

/** Returns the distance from the top of the list to the centre of the dragged row. */
export function getRowCenter(heights: readonly number[], { fromIndex, offset }: RowDrag): number {
  'worklet';
  return (heights[fromIndex] ?? 0) / 2 + offset - getSlotOffset(heights, fromIndex, 0);
}
