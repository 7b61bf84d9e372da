import { useNavigationContainerRef, usePathname, useRootNavigationState } from 'expo-router';
import { CommonActions, type NavigationState } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { isSheetRoute } from './route-names';

type Route = NavigationState['routes'][number];

/**
 * Closes the open sheets when a deep link opens a screen above them, which iOS pushes behind the
 * sheets. If a sheet refuses to close, the screen opens only once the user discards the typed text.
 */
export function useCoveredSheetDismissal(): void {
  const navigationRef = useNavigationContainerRef();
  const state = useRootNavigationState();
  const isSheetFocused = usePathname().startsWith('/sheets/');

  useEffect(() => {
    if (isSheetFocused || !state.routes.some(containsSheet)) return;
    const resetRoutes = (selectRoutes: (routes: Route[]) => Route[]) =>
      navigationRef.dispatch({
        ...CommonActions.reset(mapStacks(state, selectRoutes)),
        target: state.key,
      });
    // The first reset undoes the link. The second opens it and closes the sheets in one action, so
    // that a refusal cancels both.
    resetRoutes((routes) => routes.slice(0, routes.findLastIndex(containsSheet) + 1));
    resetRoutes((routes) => routes.filter((route) => !isSheetRoute(route)));
  }, [isSheetFocused, navigationRef, state]);
}

function containsSheet(route: Route): boolean {
  const { state } = route;
  return isSheetRoute(route) || (state?.stale === false && state.routes.some(containsSheet));
}

/** Applies `selectRoutes` to each navigator that contains a sheet. All navigators are stacks. */
function mapStacks(
  state: NavigationState,
  selectRoutes: (routes: Route[]) => Route[],
): NavigationState {
  const routes = selectRoutes(state.routes).map((route) =>
    route.state?.stale === false && containsSheet(route)
      ? { ...route, state: mapStacks(route.state, selectRoutes) }
      : route,
  );
  return { ...state, routes, index: routes.length - 1 };
}
