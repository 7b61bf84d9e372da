import type { OutlineEntry } from '@planner/client/queries/outline-structure';
import { useEffect, useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  scrollTo,
  useAnimatedReaction,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '../../hooks/use-stable-callback';
import { useServices } from '../../services/services-context';
import { size, spacing } from '../../ui/tokens';
import {
  findDropTarget,
  getAutoScrollSpeed,
  getDropGaps,
  LIST_BOTTOM_PADDING,
  LONG_PRESS_DELAY_MS,
  type DropGap,
  type DropTarget,
  type OpenGap,
} from './drag-geometry';
import { findRowIndex, getRowTop, type OutlineListHandle } from './list-layout';
import { getSubtreeEndIndex, type DragSource, type DropSlot } from './outline-moves';

/** Below this distance a long press only selects the row. */
const MIN_DRAG_DISTANCE = 10;
/** Gaps are computed for this many rows beyond each edge of the viewport. */
const GAP_OVERSCAN_COUNT = 12;
/** The gap closes when the drop changes `entries`, or after this time if it changes nothing. */
const DROP_TIMEOUT_MS = 300;

interface RowDragOptions {
  listRef: AnimatedRef<OutlineListHandle>;
  scrollOffset: SharedValue<number>;
  entries: readonly OutlineEntry[];
  isEnabled: boolean;
  /** False keeps every drop at depth 0. */
  canNest: boolean;
  onLift: (entry: OutlineEntry) => void;
  onDrop: (source: DragSource, slot: DropSlot) => void;
}

/** What the UI thread knows about the lifted row. `top` is its initial offset in the viewport. */
interface LiftedRow {
  top: number;
  depth: number;
  viewportHeight: number;
  maxScrollOffset: number;
  gaps: DropGap[];
}

/** Positions in the viewport, for `DragOverlay`. */
export interface DragPosition {
  rowTop: number;
  translationX: number;
  target: DropTarget | null;
  indicatorTop: number;
}

export interface RowDrag {
  gesture: PanGesture;
  source: DragSource | null;
  openGap: OpenGap | null;
  position: DerivedValue<DragPosition | null>;
  /** Call it after each scroll and each layout of the list. */
  updateGaps: () => void;
}

function createDragSource(entries: readonly OutlineEntry[], entryId: string | null) {
  const startIndex = entryId === null ? -1 : entries.findIndex(({ id }) => id === entryId);
  if (startIndex === -1) return null;
  return { entries, startIndex, endIndex: getSubtreeEndIndex(entries, startIndex) };
}

/**
 * One gesture on the whole list, because FlashList recycles the lifted row's view once it scrolls
 * away. The layout is unchanged until the drop. Tracking and auto-scroll run on the UI thread.
 */
export function useRowDrag(options: RowDragOptions): RowDrag {
  const { listRef, scrollOffset, entries, isEnabled, canNest, onLift, onDrop } = options;
  const { haptics } = useServices();
  const [draggedId, setDraggedId] = useState<string | null>(null);
  const source = createDragSource(entries, draggedId);
  const [latestGap, setLatestGap] = useState<OpenGap | null>(null);
  const openGap = latestGap?.source.entries === entries ? latestGap : null;

  // `scrollOffset` lags a frame behind and is rounded, so auto-scroll accumulates its own.
  const autoScrollOffset = useSharedValue(0);
  const liftedRow = useSharedValue<LiftedRow | null>(null);
  const pointer = useSharedValue({ y: 0, translationX: 0, translationY: 0, hasMoved: false });

  const position = useDerivedValue(() => {
    const row = liftedRow.get();
    if (!row) return null;
    const { translationX, translationY, hasMoved } = pointer.get();
    const rowTop = row.top + translationY;
    const depth = canNest ? row.depth + translationX / spacing.indent : 0;
    const target = hasMoved ? findDropTarget(row.gaps, rowTop + scrollOffset.get(), depth) : null;
    const gapTop = (target?.top ?? 0) - scrollOffset.get();
    // The indicator follows the lifted row's top edge where it would cross the row's text.
    const indicatorTop = gapTop > rowTop && gapTop < rowTop + size.row ? rowTop : gapTop;
    return { rowTop, translationX, target, indicatorTop };
  });

  function measureList(list: OutlineListHandle, dragSource: DragSource) {
    const viewportHeight = list.getWindowSize().height;
    const startIndex = findRowIndex(list, scrollOffset.get());
    const endIndex = findRowIndex(list, scrollOffset.get() + viewportHeight);
    const indexRange = {
      firstIndex: Math.max(0, startIndex - GAP_OVERSCAN_COUNT),
      lastIndex: Math.min(entries.length, endIndex + GAP_OVERSCAN_COUNT),
    };
    const contentHeight = getRowTop(list, entries.length) + LIST_BOTTOM_PADDING;
    return {
      viewportHeight,
      maxScrollOffset: Math.max(0, contentHeight - viewportHeight),
      gaps: getDropGaps(dragSource, indexRange, (index) => getRowTop(list, index)),
    };
  }

  const liftRow = useStableCallback((pointerY: number) => {
    const list = listRef.current;
    if (!list) return;
    const offset = scrollOffset.get();
    const index = findRowIndex(list, pointerY + offset);
    const entry = entries[index];
    const dragSource = createDragSource(entries, entry?.id ?? null);
    if (!entry || !dragSource || (entry.type === 'group' && entry.value === null)) return;

    autoScrollOffset.set(offset);
    liftedRow.set({
      top: getRowTop(list, index) - offset,
      depth: entry.type === 'item' ? entry.depth : 0,
      ...measureList(list, dragSource),
    });
    setDraggedId(entry.id);
    haptics.playEffect('impact');
    onLift(entry);
  });

  const updateGaps = useStableCallback(() => {
    const list = listRef.current;
    if (!source || !list) return;
    const row = liftedRow.get();
    if (row) liftedRow.set({ ...row, ...measureList(list, source) });
  });
  useEffect(updateGaps, [entries, updateGaps]);

  const releaseRow = useStableCallback((target: DropTarget | null) => {
    liftedRow.set(null);
    setDraggedId(null);
    if (!source || !target) return setLatestGap(null);
    const entry = entries[source.startIndex];
    const initialDepth = entry?.type === 'item' ? entry.depth : 0;
    const isUnmoved = target.index === source.startIndex && target.depth === initialDepth;
    if (isUnmoved) return setLatestGap(null);
    setTimeout(() => setLatestGap(null), DROP_TIMEOUT_MS);
    haptics.playEffect('impact');
    onDrop(source, target);
  });

  const moveGap = useStableCallback((index: number) => {
    const list = listRef.current;
    if (!source || !list) return;
    const height = getRowTop(list, source.startIndex + 1) - getRowTop(list, source.startIndex);
    setLatestGap({ source, index, height });
  });
  useAnimatedReaction(
    () => position.get()?.target?.index,
    (index, previousIndex) => {
      if (index !== undefined && index !== previousIndex) scheduleOnRN(moveGap, index);
    },
  );

  const playTargetEffect = useStableCallback(() => haptics.playEffect('selection'));
  useAnimatedReaction(
    () => {
      const target = position.get()?.target;
      return target ? `${target.index}:${target.depth}` : null;
    },
    (targetKey, previousKey) => {
      if (targetKey && previousKey && targetKey !== previousKey) scheduleOnRN(playTargetEffect);
    },
  );

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const row = liftedRow.get();
    if (!row || !pointer.get().hasMoved) return;
    const speed = getAutoScrollSpeed(pointer.get().y, row.viewportHeight);
    if (speed === 0) return;
    const offset = autoScrollOffset.get() + speed * (timeSincePreviousFrame ?? 0);
    autoScrollOffset.set(Math.min(Math.max(offset, 0), row.maxScrollOffset));
    scrollTo(listRef, 0, autoScrollOffset.get(), false);
  }, false);
  useEffect(() => autoScroll.setActive(draggedId !== null), [autoScroll, draggedId]);

  const gesture = usePanGesture({
    enabled: isEnabled,
    activateAfterLongPress: LONG_PRESS_DELAY_MS,
    maxPointers: 1,
    onActivate: ({ y }) => {
      pointer.set({ y, translationX: 0, translationY: 0, hasMoved: false });
      scheduleOnRN(liftRow, y);
    },
    onUpdate: ({ y, translationX, translationY }) => {
      const hasMoved =
        pointer.get().hasMoved || Math.hypot(translationX, translationY) > MIN_DRAG_DISTANCE;
      pointer.set({ y, translationX, translationY, hasMoved });
    },
    onDeactivate: ({ canceled }) => {
      scheduleOnRN(releaseRow, canceled ? null : (position.get()?.target ?? null));
    },
  });

  return { gesture, source, openGap, position, updateGaps };
}
