import { createContext, use } from 'react';
import { useTheme } from './theme';

/** True directly on `groupedBackground`, where `controlBackground` would be invisible. */
export const GroupedContext = createContext(false);

export function useControlBackground(): string {
  const { colors } = useTheme();
  return use(GroupedContext) ? colors.surface : colors.controlBackground;
}
