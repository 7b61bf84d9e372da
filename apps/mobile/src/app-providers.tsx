import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppThemeProvider } from './device-settings/app-theme-provider';
import { DeviceSettingsProvider } from './device-settings/device-settings-context';
import { ServicesContext } from './services/services-context';
import type { Services } from './services/types';
import { SessionProvider } from './session/session-context';

/** Everything above the router. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <KeyboardProvider>
          <DeviceSettingsProvider>
            <AppThemeProvider>
              <SessionProvider>{children}</SessionProvider>
            </AppThemeProvider>
          </DeviceSettingsProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
