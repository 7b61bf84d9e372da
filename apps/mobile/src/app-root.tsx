/// <reference types="expo/types/metro-require" />
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppProviders } from './app-providers';
import type { Services } from './services/types';

// RootLayout hides the splash screen once the stored session is open.
void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
