import { updateSearchIndex } from '@planner/client/database/search-index';
import { useEffect } from 'react';
import { useServices } from '../../services/services-context';
import { useClient } from '../../session/account-context';

const IDLE_DELAY_MS = 2_000;

/** Updates the search index once the data has stopped changing, so that a search rarely has to. */
export function useSearchIndexing(): void {
  const client = useClient();
  const { crashReporter } = useServices();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function scheduleUpdate(): void {
      clearTimeout(timer);
      timer = setTimeout(
        () => updateSearchIndex(client.database).catch(crashReporter.reportError),
        IDLE_DELAY_MS,
      );
    }
    scheduleUpdate();
    client.events.on('dataChange', scheduleUpdate);
    return () => {
      clearTimeout(timer);
      client.events.off('dataChange', scheduleUpdate);
    };
  }, [client, crashReporter]);
}
