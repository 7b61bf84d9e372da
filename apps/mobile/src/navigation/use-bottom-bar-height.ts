import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { setBottomBarHeight } from '../ui/toast';

/** While its screen is focused, keeps toasts above controls of `height` over the bottom inset. */
export function useBottomBarHeight(height: number): void {
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? setBottomBarHeight(height) : undefined), [height, isFocused]);
}
