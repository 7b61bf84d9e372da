import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useServices } from '../services/services-context';
import type { AppearancePreference, KeyValueStorage } from '../services/types';

const STORAGE_KEY = 'settings';

/** The settings that belong to the device and outlive a sign-out. */
export interface DeviceSettings {
  appearance: AppearancePreference;
  isCrashReportingEnabled: boolean;
}

const DEFAULT_SETTINGS: DeviceSettings = { appearance: 'system', isCrashReportingEnabled: false };

interface DeviceSettingsContextValue {
  settings: DeviceSettings;
  isLoaded: boolean;
  /** Applies `changes` at once. Rejects if they could not be stored. */
  updateSettings: (changes: Partial<DeviceSettings>) => Promise<void>;
}

const DeviceSettingsContext = createContext<DeviceSettingsContextValue | null>(null);

export function DeviceSettingsProvider({ children }: PropsWithChildren): ReactNode {
  const { crashReporter, deviceStorage } = useServices();
  const [loadedSettings, setLoadedSettings] = useState<DeviceSettings | null>(null);
  const settings = loadedSettings ?? DEFAULT_SETTINGS;

  useEffect(() => {
    readSettings(deviceStorage).then(setLoadedSettings, () => setLoadedSettings(DEFAULT_SETTINGS));
  }, [deviceStorage]);

  useEffect(() => {
    void crashReporter.setEnabled(settings.isCrashReportingEnabled);
  }, [crashReporter, settings.isCrashReportingEnabled]);

  function updateSettings(changes: Partial<DeviceSettings>): Promise<void> {
    const nextSettings = { ...settings, ...changes };
    setLoadedSettings(nextSettings);
    return deviceStorage.setItem(STORAGE_KEY, JSON.stringify(nextSettings));
  }

  return (
    <DeviceSettingsContext value={{ settings, isLoaded: loadedSettings !== null, updateSettings }}>
      {children}
    </DeviceSettingsContext>
  );
}

export function useDeviceSettings(): DeviceSettingsContextValue {
  const value = use(DeviceSettingsContext);
  if (!value) throw new Error('useDeviceSettings requires a DeviceSettingsProvider');
  return value;
}

async function readSettings(deviceStorage: KeyValueStorage): Promise<DeviceSettings> {
  const json = await deviceStorage.getItem(STORAGE_KEY);
  return { ...DEFAULT_SETTINGS, ...(JSON.parse(json ?? '{}') as Partial<DeviceSettings>) };
}
