// Hermes has no `crypto`, which nanoid needs, so this polyfill loads first.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { createDeviceServices } from '../../apps/mobile/src/adapters/device-services';
import { AppRoot } from '../../apps/mobile/src/app-root';
import { createFakeServerServices } from '../fakes/fake-server-services';

const deviceServices = createDeviceServices();
const services = { ...deviceServices, ...createFakeServerServices(deviceServices.databases) };

registerRootComponent(() => <AppRoot services={services} />);
