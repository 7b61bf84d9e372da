import { useNavigation, usePathname, useRoute } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { ModalToastHost } from '../ui/toast';

/**
 * Gives a sheet its toasts, and closes it when a deep link opens a screen. iOS pushes that screen
 * behind the sheet.
 */
export function SheetRouteContent({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const isBelowScreen = !usePathname().startsWith('/sheets/');

  useEffect(() => {
    if (!isBelowScreen) return;
    navigation.dispatch({
      ...StackActions.pop(),
      source: routeKey,
      target: navigation.getState()?.key,
    });
  }, [isBelowScreen, navigation, routeKey]);

  return (
    <>
      {children}
      <ModalToastHost />
    </>
  );
}
