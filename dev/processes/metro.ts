import { preparePublicDirectory, spawnExpo } from './expo-cli';
import { getLanAddress, PORTS, waitUntilResponding } from './network';
import type { Supervise } from './supervisor';

interface MetroProjects {
  phoneDirectory: string;
  browserDirectory: string;
}

/** Starts one Metro for a phone's development build and one for the browser. */
export async function startMetroServers(
  supervise: Supervise,
  { phoneDirectory, browserDirectory }: MetroProjects,
): Promise<void> {
  const lanAddress = getLanAddress();
  supervise(
    'phone',
    spawnExpo({
      projectDirectory: phoneDirectory,
      args: ['start', '--dev-client', '--port', String(PORTS.metro)],
      environment: {
        EXPO_PUBLIC_SERVER_URL: `http://${lanAddress}:${PORTS.server}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      },
    }),
  );
  supervise(
    'browser',
    spawnExpo({
      projectDirectory: browserDirectory,
      args: ['start', '--localhost', '--port', String(PORTS.preview)],
      environment: {
        EXPO_PUBLIC_SERVER_URL: `http://localhost:${PORTS.server}`,
        ...preparePublicDirectory(browserDirectory),
      },
    }),
  );
  await waitUntilResponding(`http://localhost:${PORTS.metro}/status`);
  await waitUntilResponding(`http://localhost:${PORTS.preview}/status`);
}

export function describeMetroServers(): string[] {
  return [
    `Browser     http://localhost:${PORTS.preview} (the first load builds the bundle: about a minute)`,
    `Phone       http://${getLanAddress()}:${PORTS.metro} (enter it in the development build)`,
  ];
}
