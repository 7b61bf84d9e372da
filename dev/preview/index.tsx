import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppRoot } from '../../apps/mobile/src/app-root';
import { createServerServices } from '../../apps/mobile/src/services/server-services';
import type { Services } from '../../apps/mobile/src/services/types';
import { createBrowserServices } from './adapters/browser-services';
import { preparePage } from './prepare-page';
import { SERVER_URL_KEY } from './preview-settings';

const serverUrl = localStorage.getItem(SERVER_URL_KEY) ?? process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL is not set. Use npm run dev.');

preparePage();

const services: Services = {
  ...createServerServices({ serverUrl, fetch }),
  ...createBrowserServices(),
};

registerRootComponent(() => <AppRoot services={services} />);
