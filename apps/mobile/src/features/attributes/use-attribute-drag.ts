import { use } from 'react';
import {
  measure,
  scrollTo,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../services/services-context';
import { FormScrollRefContext } from '../../ui/form-scroll-view';
import { size } from '../../ui/tokens';
import { getAutoScrollSpeed } from '../outline/drag-geometry';
import { getRowCenter, getRowDrag, getSlotOffset, type RowDrag } from './reorder-geometry';

interface Pointer {
  fromIndex: number;
  translationY: number;
  initialScrollOffset: number;
  /** The scroll view reports its offset a frame late and rounded, so auto-scroll has its own. */
  scrollOffset: number;
  viewportHeight: number;
}

/** The functions other than `storeHeight` are worklets. */
export interface AttributeDrag {
  drag: SharedValue<RowDrag | null>;
  storeHeight: (defId: string, height: number) => void;
  getHeights: () => number[];
  startDrag: (index: number) => void;
  moveDrag: (translationY: number) => void;
  /** Returns the new index of the row, or null if it keeps its index. */
  endDrag: (isCanceled: boolean) => number | null;
}

/** Reorders rows that start at the top of a form, which scrolls while a row is near its edge. */
export function useAttributeDrag(defIds: readonly string[]): AttributeDrag {
  const { haptics } = useServices();
  const scrollRef = use(FormScrollRefContext);
  if (!scrollRef) throw new Error('useAttributeDrag must be called inside a FormScrollView');
  const reportedScrollOffset = useScrollOffset(scrollRef);
  const drag = useSharedValue<RowDrag | null>(null);
  const pointer = useSharedValue<Pointer | null>(null);
  const heightsByDefId = useSharedValue<Record<string, number>>({});

  const storeHeight = (defId: string, height: number): void => {
    heightsByDefId.modify((heights) => {
      'worklet';
      return { ...heights, [defId]: height };
    });
  };

  const getHeights = (): number[] => {
    'worklet';
    return defIds.map((id) => heightsByDefId.get()[id] ?? size.row);
  };

  const setPointer = (newPointer: Pointer): void => {
    'worklet';
    const { fromIndex, translationY, scrollOffset, initialScrollOffset } = newPointer;
    pointer.set(newPointer);
    drag.set(
      getRowDrag(getHeights(), fromIndex, translationY + scrollOffset - initialScrollOffset),
    );
  };

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const currentPointer = pointer.get();
    const currentDrag = drag.get();
    if (!currentPointer || !currentDrag) return;
    // The row stops at the last slot, so it leaves the bottom edge before the content ends.
    const rowY = getRowCenter(getHeights(), currentDrag) - currentPointer.scrollOffset;
    const speed = getAutoScrollSpeed(rowY, currentPointer.viewportHeight);
    const distance = speed * (timeSincePreviousFrame ?? 0);
    if (distance === 0) return;
    const scrollOffset = Math.max(currentPointer.scrollOffset + distance, 0);
    scrollTo(scrollRef, 0, scrollOffset, false);
    setPointer({ ...currentPointer, scrollOffset });
  }, false);

  const liftRow = (): void => {
    haptics.playEffect('impact');
    autoScroll.setActive(true);
  };
  const releaseRow = (): void => autoScroll.setActive(false);

  const startDrag = (fromIndex: number): void => {
    'worklet';
    const scrollOffset = reportedScrollOffset.get();
    setPointer({
      fromIndex,
      translationY: 0,
      initialScrollOffset: scrollOffset,
      scrollOffset,
      viewportHeight: measure(scrollRef)?.height ?? Infinity,
    });
    scheduleOnRN(liftRow);
  };

  const moveDrag = (translationY: number): void => {
    'worklet';
    const currentPointer = pointer.get();
    if (currentPointer) setPointer({ ...currentPointer, translationY });
  };

  const endDrag = (isCanceled: boolean): number | null => {
    'worklet';
    const lastDrag = drag.get();
    pointer.set(null);
    scheduleOnRN(releaseRow);
    if (isCanceled || !lastDrag || lastDrag.toIndex === lastDrag.fromIndex) {
      drag.set(null);
      return null;
    }
    const { fromIndex, toIndex } = lastDrag;
    drag.set({ fromIndex, toIndex, offset: getSlotOffset(getHeights(), fromIndex, toIndex) });
    return toIndex;
  };

  return { drag, storeHeight, getHeights, startDrag, moveDrag, endDrag };
}
