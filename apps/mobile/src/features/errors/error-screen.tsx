import { usePathname, useRouter, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { MessageScreen } from './message-screen';

/** Replaces a screen that threw while rendering. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReporter } = useServices();
  const router = useRouter();
  const isHome = usePathname() === '/';

  useEffect(() => {
    SplashScreen.hide();
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <MessageScreen
      icon={TriangleAlert}
      title="Something went wrong"
      message="This screen couldn't be shown. Your lists are still on this phone."
      testID="error"
    >
      <Button label="Try again" onPress={() => void retry()} testID="error.retry" />
      {!isHome && (
        <Button
          variant="plain"
          label="Go to my lists"
          onPress={() => router.dismissTo('/')}
          testID="error.home"
        />
      )}
    </MessageScreen>
  );
}
