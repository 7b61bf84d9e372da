import type { DataChange } from '@planner/client/types';
import { useEffect, useEffectEvent } from 'react';
import { useClient } from '../session/account-context';

export function useDataChange(rootId: string, listener: (change: DataChange) => void): void {
  const { events } = useClient();
  const callListener = useEffectEvent(listener);
  useEffect(() => {
    function handleDataChange(change: DataChange): void {
      if (change.rootId === rootId) callListener(change);
    }
    events.on('dataChange', handleDataChange);
    return () => events.off('dataChange', handleDataChange);
  }, [events, rootId]);
}
