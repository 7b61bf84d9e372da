import { accessibility } from '../../apps/mobile/src/adapters/accessibility';
import { createOpSqliteDatabases } from '../../apps/mobile/src/adapters/op-sqlite-databases';
import { createServerServices } from '../../apps/mobile/src/services/server-services';
import type { KeyValueStorage, Services } from '../../apps/mobile/src/services/types';

/** The production API clients, op-sqlite and accessibility adapters, and fakes for the rest. */
export function createTestServices(serverUrl: string, databaseDirectory: string): Services {
  return {
    ...createServerServices({ serverUrl, fetch }),
    databases: createOpSqliteDatabases(databaseDirectory),
    secureStorage: createMemoryStorage(),
    deviceStorage: createMemoryStorage(),
    network: { subscribe: () => () => {} },
    haptics: { playEffect: jest.fn() },
    accessibility,
    files: { pickFile: jest.fn(async () => null), shareFile: jest.fn(async () => {}) },
    clipboard: { getText: jest.fn(async () => ''), setText: jest.fn(async () => {}) },
    dialogs: { requestConfirmation: jest.fn(async () => true) },
    DatePicker: jest.fn(() => null),
    locale: { languageTag: 'en-GB', currencyCode: 'EUR' },
    setNativeAppearance: jest.fn(),
    crashReporter: {
      setEnabled: jest.fn(async () => {}),
      reportError: jest.fn((error) => console.error('The app reported an error:', error)),
      reportRejectedOperation: jest.fn(),
    },
  };
}

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}
