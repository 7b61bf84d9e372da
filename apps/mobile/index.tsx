// Hermes has no `crypto`, which nanoid needs, so this polyfill loads first.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { createDeviceServices } from './src/adapters/device-services';
import { AppRoot } from './src/app-root';
import { getAppConfig } from './src/config';
import { createServerServices } from './src/services/server-services';
import type { Services } from './src/services/types';

const { serverUrl, sentryDsn } = getAppConfig();

const services: Services = {
  ...createServerServices({ serverUrl, fetch }),
  ...createDeviceServices({ sentryDsn }),
};

function App(): ReactNode {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
