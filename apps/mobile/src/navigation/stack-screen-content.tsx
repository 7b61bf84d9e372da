import { useNavigationState } from 'expo-router/react-navigation';
import type { PropsWithChildren, ReactNode } from 'react';
import { getScreenPresence } from './screen-presence';
import { ScreenVisibilityContext } from './screen-visibility';

/** Tells a screen whether it is visible, and unmounts it while it is far down the stack. */
export function StackScreenContent({
  routeKey,
  children,
}: PropsWithChildren<{ routeKey?: string }>): ReactNode {
  const presence = useNavigationState(({ routes }) => getScreenPresence(routes, routeKey));
  if (presence === 'unmounted') return null;
  return (
    <ScreenVisibilityContext value={presence === 'visible'}>{children}</ScreenVisibilityContext>
  );
}
