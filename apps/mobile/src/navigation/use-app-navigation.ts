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

    if (itemRoute) {
      if (view) {
        navigation.dispatch({ ...CommonActions.setParams({ view }), source: itemRoute.key });
      }
      const dismissCount = routes.length - 1 - routes.indexOf(itemRoute);
      if (dismissCount > 0) router.dismiss(dismissCount);
      return;
    }

    const href = { pathname: '/items/[itemId]', params: { itemId, ...(view && { view }) } };
    const sheetCount = routes.filter(isSheetRoute).length;
    // Unlike `push`, `navigate` opens one page when a double tap calls it twice.
    if (sheetCount === 0) return router.navigate(href);
    if (sheetCount > 1) router.dismiss(sheetCount - 1);
    // One action, so that a sheet that refuses to close also stops the page from opening.
    router.replace(href);
  }

  const openHome = () => router.dismissTo('/');

  return { openItem, openHome, goBack: () => (router.canGoBack() ? router.back() : openHome()) };
}
