import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppRoot } from '../../apps/mobile/src/app-root';
import { createFakeServerServices } from '../fakes/fake-server-services';
import { createBrowserServices } from '../preview/adapters/browser-services';
import { preparePage } from '../preview/prepare-page';

preparePage();

// The key prefix keeps the demo's session apart from the preview's, which has the same origin.
const deviceServices = createBrowserServices('demo.');
const services = { ...deviceServices, ...createFakeServerServices(deviceServices.databases) };

registerRootComponent(() => <AppRoot services={services} />);
