import NetInfo from '@react-native-community/netinfo';
import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';
import type { DeviceServices } from '../services/types';
import { accessibility } from './accessibility';
import { DatePicker } from './date-picker';
import { dialogs } from './dialogs';
import { files } from './files';
import { haptics } from './haptics';
import { createOpSqliteDatabases } from './op-sqlite-databases';
import { createSentryCrashReporter } from './sentry-crash-reporter';
import { createDeviceStorage, secureStorage } from './storage';

const FALLBACK_CURRENCY_CODE = 'USD';

export function createDeviceServices({ sentryDsn }: { sentryDsn?: string } = {}): DeviceServices {
  // The sync engine finds out whether the server answers. NetInfo would probe a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const [{ languageTag, currencyCode }] = getLocales();

  return {
    databases: createOpSqliteDatabases(),
    secureStorage,
    deviceStorage: createDeviceStorage(),
    network: {
      subscribe: (listener) =>
        NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    },
    haptics,
    accessibility,
    files,
    clipboard: {
      getText: () => Clipboard.getStringAsync(),
      setText: async (text) => void (await Clipboard.setStringAsync(text)),
    },
    dialogs,
    DatePicker,
    locale: { languageTag, currencyCode: currencyCode ?? FALLBACK_CURRENCY_CODE },
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
    crashReporter: createSentryCrashReporter(sentryDsn, Constants.expoConfig?.version),
  };
}
