import { spacing } from '../../ui/tokens';
import { getDropDepthRange, type DepthRange, type DragSource } from './outline-moves';

export const LONG_PRESS_DELAY_MS = 350;
/** Lets the last row scroll clear of a toast, and a row be dropped after it. */
export const LIST_BOTTOM_PADDING = 88;

const AUTO_SCROLL_EDGE = 72;
const MAX_AUTO_SCROLL_POINTS_PER_MS = 0.9;
/** The width that a row keeps for its checkbox, title and count at any depth. */
const MIN_ROW_WIDTH = 200;

/** Rows deeper than the result are drawn at that depth. */
export function getMaxIndentDepth(listWidth: number): number {
  return Math.max(1, Math.floor((listWidth - MIN_ROW_WIDTH) / spacing.indent));
}

/** A drop position in content coordinates. The dragged rows' own gap spans their height. */
export interface DropGap extends DepthRange {
  index: number;
  top: number;
  bottom: number;
}

export interface DropTarget {
  index: number;
  depth: number;
  top: number;
}

/** Returns the gaps from `firstIndex` to `lastIndex`. `getTop` accepts `entries.length` too. */
export function getDropGaps(
  source: DragSource,
  { firstIndex, lastIndex }: { firstIndex: number; lastIndex: number },
  getTop: (index: number) => number,
): DropGap[] {
  const indexes = new Set([source.startIndex]);
  for (let index = firstIndex; index <= lastIndex; index++) indexes.add(index);
  return [...indexes].flatMap((index) => {
    const range = getDropDepthRange(source, index);
    if (!range) return [];
    const bottom = getTop(index === source.startIndex ? source.endIndex : index);
    return [{ ...range, index, top: getTop(index), bottom }];
  });
}

/** Returns the gap nearest to `contentY`, at the allowed depth nearest to `depth`. */
export function findDropTarget(
  gaps: readonly DropGap[],
  contentY: number,
  depth: number,
): DropTarget | null {
  'worklet';
  let nearestGap: DropGap | null = null;
  let nearestDistance = Infinity;
  for (const gap of gaps) {
    const distance = Math.max(gap.top - contentY, contentY - gap.bottom, 0);
    if (distance < nearestDistance) {
      nearestGap = gap;
      nearestDistance = distance;
    }
  }
  if (!nearestGap) return null;
  const { index, top, minDepth, maxDepth } = nearestGap;
  return { index, top, depth: Math.min(Math.max(Math.round(depth), minDepth), maxDepth) };
}

/** Returns points per millisecond, growing as `pointerY` nears an edge of the viewport. */
export function getAutoScrollSpeed(pointerY: number, viewportHeight: number): number {
  'worklet';
  const topOverlap = Math.max(0, AUTO_SCROLL_EDGE - pointerY);
  const bottomOverlap = Math.max(0, pointerY - (viewportHeight - AUTO_SCROLL_EDGE));
  const fraction = Math.min(Math.max((bottomOverlap - topOverlap) / AUTO_SCROLL_EDGE, -1), 1);
  return fraction * Math.abs(fraction) * MAX_AUTO_SCROLL_POINTS_PER_MS;
}
