import { createContext, use } from 'react';
import { useTheme } from './theme';

/** What a control is drawn on. `controlBackground` is visible on a page only. */
export const BackgroundContext = createContext<'page' | 'grouped' | 'card'>('page');

export function useControlBackground(): string {
  const { colors, isDark } = useTheme();
  const background = use(BackgroundContext);
  if (background === 'grouped') return colors.surface;
  return background === 'card' && isDark ? colors.raisedSurface : colors.controlBackground;
}
