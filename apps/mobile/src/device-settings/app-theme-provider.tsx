import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../services/services-context';
import { ThemeProvider } from '../ui/theme';
import { useDeviceSettings } from './device-settings-context';

/** Applies the appearance setting to the app's theme and to native views. */
export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const { appearance } = useDeviceSettings().settings;
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    services.setNativeAppearance(appearance);
  }, [services, appearance]);

  return (
    <ThemeProvider colorScheme={appearance === 'system' ? systemColorScheme : appearance}>
      {children}
    </ThemeProvider>
  );
}
