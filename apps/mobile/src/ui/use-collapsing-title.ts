import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { typography } from './tokens';

export type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

export interface CollapsingTitle {
  /** True once the large title has scrolled under the top bar, which then shows the title. */
  isCollapsed: boolean;
  /** The `onScroll` of the scroll view that contains the large title. */
  onScroll: ScrollHandler;
}

/** `titleTop` is the offset of the large title in the scroll view's content. */
export function useCollapsingTitle(titleTop = 0): CollapsingTitle {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const collapseOffset = titleTop + typography.title.fontSize;
  return {
    isCollapsed,
    onScroll: ({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y >= collapseOffset),
  };
}
