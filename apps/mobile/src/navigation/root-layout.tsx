import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useDeviceSettings } from '../device-settings/device-settings-context';
import { StorageFailureScreen } from '../features/errors/storage-failure-screen';
import { useSessionState } from '../session/session-context';
import { useTheme } from '../ui/theme';
import { ToastHost } from '../ui/toast';
import { useDeferredLink } from './use-deferred-link';

export function RootLayout(): ReactNode {
  const { colors, isDark } = useTheme();
  const sessionState = useSessionState();
  const isReady = useDeviceSettings().isLoaded && sessionState.status !== 'loading';
  useDeferredLink(sessionState.status);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  useEffect(() => {
    // The window shows through during a rotation and behind a sheet.
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  if (!isReady) return null;

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const isSignedIn = sessionState.status === 'signedIn';
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <SafeAreaProvider>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {sessionState.status === 'storageFailed' ? (
          <StorageFailureScreen failure={sessionState.failure} />
        ) : (
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={isSignedIn} redirectTo="(auth)">
              <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn || sessionState.isExpired} redirectTo="(app)">
              <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
            </Stack.Protected>
          </Stack>
        )}
        <ToastHost />
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
