import { ApiError } from '@planner/client/api/errors';
import type { SyncNotice } from '@planner/client/types';
import { createRevertOperation } from '@planner/core/operations/conflicts';
import { REJECTION_MESSAGES, WARNING_MESSAGES } from '@planner/core/operations/outcome';
import { quoteTitle } from '@planner/core/text/quote-title';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useExecute } from '../../data/use-execute';
import { useServices } from '../../services/services-context';
import { useClient } from '../../session/account-context';
import { showToast } from '../../ui/toast';

/** A failed sync step is retried at least once a minute, and must not show a toast each time. */
const SYNC_ERROR_TOAST_INTERVAL_MS = 10 * 60_000;
const SERVER_ERROR_MESSAGE = "Couldn't sync: something went wrong on our side. We'll keep trying.";
const DEVICE_ERROR_MESSAGE = "Couldn't sync. Check your phone's free space. We'll keep trying.";

/** Turns what the sync engine reports into toasts and crash reports. */
export function useSyncNotices(): void {
  const { events, getSyncStatus } = useClient();
  const { crashReporter } = useServices();
  const { executeOperations } = useExecute();
  const lastErrorToastTimeRef = useRef(0);

  const handleNotice = useEffectEvent((notice: SyncNotice) => {
    switch (notice.type) {
      case 'operationsRejected':
        for (const operationName of new Set(notice.operationNames)) {
          crashReporter.reportRejectedOperation({ operationName, code: notice.code });
        }
        return showToast({ message: REJECTION_MESSAGES[notice.code] });
      case 'operationWarning':
        return showToast({ message: WARNING_MESSAGES[notice.code] });
      case 'conflictsLost':
        return showToast({
          message: 'Updated by someone else',
          action: {
            label: 'Keep mine',
            onPress: () =>
              void executeOperations(notice.rootId, notice.conflicts.map(createRevertOperation)),
          },
        });
      case 'listRemoved':
        return showToast({ message: `${quoteTitle(notice.title)} is no longer available` });
    }
  });

  const handleSyncError = useEffectEvent((error: unknown) => {
    crashReporter.reportError(error);
    // `SyncBanner` explains the other states.
    if (getSyncStatus().connection !== 'online') return;
    if (Date.now() - lastErrorToastTimeRef.current < SYNC_ERROR_TOAST_INTERVAL_MS) return;
    lastErrorToastTimeRef.current = Date.now();
    showToast({ message: error instanceof ApiError ? SERVER_ERROR_MESSAGE : DEVICE_ERROR_MESSAGE });
  });

  useEffect(() => {
    const forwardNotice = (notice: SyncNotice) => handleNotice(notice);
    const forwardSyncError = (error: unknown) => handleSyncError(error);
    events.on('notice', forwardNotice);
    events.on('syncError', forwardSyncError);
    return () => {
      events.off('notice', forwardNotice);
      events.off('syncError', forwardSyncError);
    };
  }, [events]);
}
