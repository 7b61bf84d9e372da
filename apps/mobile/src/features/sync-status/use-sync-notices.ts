import type { SyncNotice } from '@planner/client/types';
import { createRevertOperation } from '@planner/core/operations/conflicts';
import { REJECTION_MESSAGES, WARNING_MESSAGES } from '@planner/core/operations/outcome';
import { useEffect, useEffectEvent } from 'react';
import { useExecute } from '../../data/use-execute';
import { useServices } from '../../services/services-context';
import { useClient } from '../../session/account-context';
import { showToast } from '../../ui/toast';

/** Turns what the sync engine reports into toasts and crash reports. */
export function useSyncNotices(): void {
  const { events } = useClient();
  const { crashReporter } = useServices();
  const { executeOperations } = useExecute();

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
        return showToast({ message: `“${notice.title}” is no longer available` });
    }
  });

  useEffect(() => {
    const forwardNotice = (notice: SyncNotice) => handleNotice(notice);
    events.on('notice', forwardNotice);
    events.on('syncError', crashReporter.reportError);
    return () => {
      events.off('notice', forwardNotice);
      events.off('syncError', crashReporter.reportError);
    };
  }, [crashReporter, events]);
}
