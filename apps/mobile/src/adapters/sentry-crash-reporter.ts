import type { CrashReporter } from '../services/types';
import { scrubCrashEvent } from './scrub-crash-event';

type SentrySdk = typeof import('@sentry/react-native');

/** The SDK is evaluated on the first opt-in. Without `dsn`, the reporter does nothing. */
export function createSentryCrashReporter(
  dsn: string | undefined,
  release?: string,
): CrashReporter {
  let isEnabled = false;
  let startedSdk: SentrySdk | undefined;

  function startSdk(): SentrySdk {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- defers the SDK's evaluation
    const sdk = require('@sentry/react-native') as SentrySdk;
    sdk.init({
      dsn,
      release,
      // The native SDKs send their own events and breadcrumbs, which bypass `beforeSend`.
      // package.json therefore excludes them from autolinking.
      enableNative: false,
      enableNativeNagger: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      attachStacktrace: false,
      maxBreadcrumbs: 0,
      defaultIntegrations: false,
      integrations: [
        sdk.reactNativeErrorHandlersIntegration(),
        sdk.createReactNativeRewriteFrames(),
        sdk.dedupeIntegration(),
      ],
      // Global error handlers cannot be uninstalled, so an opt-out takes effect here.
      beforeSend: (event) => (isEnabled ? scrubCrashEvent(event) : null),
    });
    return sdk;
  }

  return {
    async setEnabled(shouldEnable) {
      isEnabled = shouldEnable;
      if (isEnabled && dsn) startedSdk ??= startSdk();
    },
    reportError(error) {
      if (isEnabled) startedSdk?.captureException(error);
    },
    reportRejectedOperation({ operationName, code }) {
      if (!isEnabled) return;
      startedSdk?.captureEvent({ level: 'warning', tags: { operationName, rejectionCode: code } });
    },
  };
}
