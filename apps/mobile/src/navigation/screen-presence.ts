import { isSheetRoute } from './route-names';

/** Bounds the memory of a deep stack. An unmounted screen keeps its route and loses its scroll offset. */
export const MAX_COVERED_SCREEN_COUNT = 6;

export type ScreenPresence = 'visible' | 'covered' | 'unmounted';

export function getScreenPresence(
  routes: readonly { key: string; name: string }[],
  routeKey: string | undefined,
): ScreenPresence {
  const routeIndex = routes.findIndex((route) => route.key === routeKey);
  // A route that has left the stack stays on screen during its closing animation.
  if (routeIndex === -1) return 'visible';
  const screenCountAbove = routes
    .slice(routeIndex + 1)
    .filter((route) => !isSheetRoute(route)).length;
  if (screenCountAbove === 0) return 'visible';
  const isHome = routeIndex === 0;
  return isHome || screenCountAbove <= MAX_COVERED_SCREEN_COUNT ? 'covered' : 'unmounted';
}
