import type { DeviceServices } from '../../../apps/mobile/src/services/types';
import { BrowserDatePicker } from './browser-date-picker';
import { browserDialogs } from './browser-dialogs';
import { browserFiles } from './browser-files';
import { browserNetwork } from './browser-network';
import { createBrowserStorage } from './browser-storage';
import { createSqliteWorkerDatabases } from './sqlite-worker-databases';

/** A browser has no haptics, accessibility settings or currency, and sends no reports. */
export function createBrowserServices(storageKeyPrefix = ''): DeviceServices {
  return {
    databases: createSqliteWorkerDatabases(),
    secureStorage: createBrowserStorage(`${storageKeyPrefix}secure.`),
    deviceStorage: createBrowserStorage(`${storageKeyPrefix}device.`),
    network: browserNetwork,
    haptics: { playEffect: () => {} },
    accessibility: { announceMessage: () => {}, getTimeoutMs: async (timeoutMs) => timeoutMs },
    files: browserFiles,
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: (text) => navigator.clipboard.writeText(text),
    },
    dialogs: browserDialogs,
    DatePicker: BrowserDatePicker,
    locale: { languageTag: navigator.language, currencyCode: 'EUR' },
    setNativeAppearance(appearance) {
      document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
    },
    crashReporter: {
      setEnabled: async () => {},
      reportError: (error) => console.error(error),
      reportRejectedOperation: (rejection) => console.info('Rejected operation', rejection),
    },
  };
}
