import { reduceIndexBacklog } from '@planner/client/database/search-index';
import { useEffect } from 'react';
import { useServices } from '../../services/services-context';
import { useClient } from '../../session/account-context';

const IDLE_DELAY_MS = 2_000;
/** Without a pause, every query of a screen would wait behind one batch. */
const BATCH_PAUSE_MS = 100;

/** Updates the search index once the data has stopped changing, so that a search rarely has to. */
export function useSearchIndexing(): void {
  const client = useClient();
  const { crashReporter } = useServices();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isActive = true;

    function scheduleBatch(delayMs: number): void {
      clearTimeout(timer);
      timer = setTimeout(() => indexBatch().catch(crashReporter.reportError), delayMs);
    }

    async function indexBatch(): Promise<void> {
      if ((await reduceIndexBacklog(client.database)) && isActive) scheduleBatch(BATCH_PAUSE_MS);
    }

    const scheduleUpdate = () => scheduleBatch(IDLE_DELAY_MS);
    scheduleUpdate();
    client.events.on('dataChange', scheduleUpdate);
    return () => {
      isActive = false;
      clearTimeout(timer);
      client.events.off('dataChange', scheduleUpdate);
    };
  }, [client, crashReporter]);
}
