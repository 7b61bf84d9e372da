import type { OutlineEntry } from '@planner/client/queries/outline-structure';
import type { FlashListRef } from '@shopify/flash-list';

export type OutlineListHandle = FlashListRef<OutlineEntry>;

function getRowCount(list: OutlineListHandle): number {
  return list.props.data?.length ?? 0;
}

/** Returns the content offset of the row at `index`, or of the end of the rows past the last. */
export function getRowTop(list: OutlineListHandle, index: number): number {
  const top =
    index < getRowCount(list)
      ? list.getLayout(index)?.y
      : list.getChildContainerDimensions().height;
  return list.getFirstItemOffset() + (top ?? 0);
}

/** Returns the index of the row at `contentY`: -1 in the header, the row count after the last row. */
export function findRowIndex(list: OutlineListHandle, contentY: number): number {
  let lowIndex = -1;
  let highIndex = getRowCount(list);
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (getRowTop(list, middleIndex) <= contentY) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}
