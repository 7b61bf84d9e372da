import { spacing } from '../../ui/tokens';
import { getDropDepthRange, type DepthRange, type DragSource } from './outline-moves';

export const LONG_PRESS_DELAY_MS = 350;
/** Lets the last row scroll clear of a toast, and a row be dropped after it. */
export const LIST_BOTTOM_PADDING = 88;

const DRAGGED_OPACITY = 0.3;
const AUTO_SCROLL_EDGE = 72;
const MAX_AUTO_SCROLL_POINTS_PER_MS = 0.9;
/** The width that a row keeps for its checkbox, title and count at any depth. */
const MIN_ROW_WIDTH = 200;

/** Rows deeper than the result are drawn at that depth. */
export function getMaxIndentDepth(listWidth: number): number {
  return Math.max(1, Math.floor((listWidth - MIN_ROW_WIDTH) / spacing.indent));
}

/** A single row leaves its position. A subtree can be taller than the rendered rows, so it stays. */
function isSingleRow({ startIndex, endIndex }: DragSource): boolean {
  return endIndex === startIndex + 1;
}

/** The space that the rows make for the lifted row, before `source.entries[index]`. */
export interface OpenGap {
  source: DragSource;
  index: number;
  height: number;
}

export interface RowDisplacement {
  /** Null while no gap is open. */
  offsetY: number | null;
  opacity: number;
}

/** `source` is null outside a drag. `openGap` outlasts it until the drop has been read back. */
export function getRowDisplacement(
  index: number,
  source: DragSource | null,
  openGap: OpenGap | null,
): RowDisplacement {
  const isDragged = source !== null && index >= source.startIndex && index < source.endIndex;
  const opacity = isDragged ? DRAGGED_OPACITY : 1;
  if (!openGap) return { offsetY: null, opacity };

  const { startIndex } = openGap.source;
  const isVacated = isSingleRow(openGap.source);
  const isMoved = openGap.index !== startIndex;
  const insertedHeight = isMoved && index >= openGap.index ? openGap.height : 0;
  const removedHeight = isMoved && isVacated && index > startIndex ? openGap.height : 0;
  return {
    offsetY: insertedHeight - removedHeight,
    opacity: isVacated && index === startIndex ? 0 : opacity,
  };
}

/** A drop position in content coordinates, once it is open. A subtree's own gap spans its height. */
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
  const { startIndex, endIndex } = source;
  const removedHeight = isSingleRow(source) ? getTop(endIndex) - getTop(startIndex) : 0;
  const getGapTop = (index: number) => getTop(index) - (index > startIndex ? removedHeight : 0);
  const indexes = new Set([startIndex]);
  for (let index = firstIndex; index <= lastIndex; index++) indexes.add(index);
  return [...indexes].flatMap((index) => {
    const range = getDropDepthRange(source, index);
    if (!range) return [];
    const bottom = getGapTop(index === startIndex ? endIndex : index);
    return [{ ...range, index, top: getGapTop(index), bottom }];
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
