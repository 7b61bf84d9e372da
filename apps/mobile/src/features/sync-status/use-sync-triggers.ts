import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/services-context';
import { useAccount } from '../../session/account-context';

/** Syncs at launch, on resume and when the network returns, without waiting for the backoff. */
export function useSyncTriggers(): void {
  const { client, serverQueryClient, syncStatusStore } = useAccount();
  const { network } = useServices();

  useEffect(() => {
    const refreshServerQueries = () => void serverQueryClient.invalidateQueries();
    client.requestSync();

    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      client.requestSync();
      refreshServerQueries();
    });
    // After a network loss, the request fails at once and the status becomes offline.
    const unsubscribeFromNetwork = network.subscribe(() => client.requestSync());
    const unsubscribeFromStatus = syncStatusStore.subscribe((status, previousStatus) => {
      if (status.connection === 'online' && previousStatus.connection === 'offline') {
        refreshServerQueries();
      }
    });

    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      unsubscribeFromStatus();
    };
  }, [client, network, serverQueryClient, syncStatusStore]);
}
