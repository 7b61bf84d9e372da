import type { AccountApi } from '@planner/client/api/account-api';
import type { AuthClient } from '@planner/client/api/auth-client';
import type { RealtimeSource } from '@planner/client/api/realtime-source';
import type { SharingApi } from '@planner/client/api/sharing-api';
import type { SyncApi } from '@planner/client/api/sync-api';
import type { SqlConnection } from '@planner/client/database/sql-connection';
import type { ComponentType } from 'react';

/** Everything that the app needs from the server and the device. An entry point builds it. */
export type Services = ServerServices & DeviceServices;

export interface ServerServices {
  authClient: AuthClient;
  accountApi: AccountApi;
  sharingApi: SharingApi;
  syncApi: SyncApi;
  realtimeSource: RealtimeSource;
}

export interface DeviceServices {
  databases: AccountDatabases;
  /** The keychain or keystore. On iOS it survives a reinstall. */
  secureStorage: KeyValueStorage;
  /** Small settings that belong to the device and outlive a sign-out. */
  deviceStorage: KeyValueStorage;
  network: NetworkMonitor;
  haptics: Haptics;
  accessibility: Accessibility;
  files: FileExchange;
  clipboard: Clipboard;
  dialogs: Dialogs;
  DatePicker: ComponentType<DatePickerProps>;
  locale: DeviceLocale;
  /** Sets the color scheme of native views: the keyboard, dialogs and pickers. */
  setNativeAppearance(appearance: AppearancePreference): void;
  crashReporter: CrashReporter;
}

/** One SQLite database per account. */
export interface AccountDatabases {
  /** Creates the database if it does not exist. */
  openDatabase(userId: string): Promise<SqlConnection>;
  hasDatabase(userId: string): Promise<boolean>;
  /** The database must be closed. Does nothing if it does not exist. */
  deleteDatabase(userId: string): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` when the device gains or loses a network. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

/** `selection`: a value changed. `impact`: a row was checked, lifted or dropped. */
export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface Accessibility {
  /** Speaks `message` if a screen reader is on. */
  announceMessage(message: string): void;
  /** Resolves to `defaultTimeoutMs`, or to more for a user who needs longer to reach a control. */
  getTimeoutMs(defaultTimeoutMs: number): Promise<number>;
}

export interface PickedFile {
  name: string;
  /** Lets the caller refuse a large file before reading it. */
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

export interface FileExchange {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the system share sheet. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to whether the user confirmed. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}

/** The picker is open while it is mounted: inline on iOS, as a dialog on Android. */
export interface DatePickerProps {
  /** `YYYY-MM-DD`, or null to start at today. */
  value: string | null;
  tintColor: string;
  /** Receives `YYYY-MM-DD`. An inline picker calls it for each change. */
  onSelect(date: string): void;
  /** The caller then unmounts the picker. */
  onDismiss(): void;
  testID?: string;
}

export interface DeviceLocale {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  /** ISO 4217, such as `EUR`. */
  currencyCode: string;
}

export type AppearancePreference = 'system' | 'light' | 'dark';

/** Sends nothing until it is enabled, and never sends user content. */
export interface CrashReporter {
  setEnabled(isEnabled: boolean): Promise<void>;
  reportError(error: unknown): void;
  reportRejectedOperation(rejection: { operationName: string; code: string }): void;
}
