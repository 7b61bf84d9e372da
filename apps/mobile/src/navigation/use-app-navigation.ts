import { useNavigation, useRouter } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { getRouteItemId, isSheetRoute } from './route-names';

export type ItemView = 'outline' | 'map' | 'totals';

export interface AppNavigation {
  /** Closes any sheets. Returns to the item's page if it is on the stack, and pushes it otherwise. */
  openItem(itemId: string, options?: { view?: ItemView }): void;
  openHome(): void;
  /** Opens Home if there is nothing to go back to. */
  goBack(): void;
}

/** For screens of the signed-in stack. */
export function useAppNavigation(): AppNavigation {
  const router = useRouter();
  const navigation = useNavigation();

  function openItem(itemId: string, { view }: { view?: ItemView } = {}): void {
    const routes = navigation.getState()?.routes ?? [];
    const itemRoute = routes.findLast((route) => getRouteItemId(route) === itemId);
    const baseRoute = itemRoute ?? routes.findLast((route) => !isSheetRoute(route));
    const dismissCount = baseRoute ? routes.length - 1 - routes.indexOf(baseRoute) : 0;

    if (itemRoute && view) {
      navigation.dispatch({ ...CommonActions.setParams({ view }), source: itemRoute.key });
    }
    if (dismissCount > 0) router.dismiss(dismissCount);
    // Unlike `push`, `navigate` opens one page when a double tap calls it twice.
    if (!itemRoute) {
      router.navigate({ pathname: '/items/[itemId]', params: { itemId, ...(view && { view }) } });
    }
  }

  const openHome = () => router.dismissTo('/');

  return { openItem, openHome, goBack: () => (router.canGoBack() ? router.back() : openHome()) };
}
