export interface AppConfig {
  /** Without a trailing slash. */
  serverUrl: string;
  /** Without it, no crash report is sent. */
  sentryDsn: string | undefined;
}

/** Expo inlines `EXPO_PUBLIC_*` variables when it builds the bundle. */
export function getAppConfig(): AppConfig {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  if (!/^https?:\/\/[^/]/.test(serverUrl)) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an http or https URL, got "${serverUrl}"`);
  }
  return {
    serverUrl: serverUrl.replace(/\/+$/, ''),
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN || undefined,
  };
}
