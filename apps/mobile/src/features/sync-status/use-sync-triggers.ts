import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/services-context';
import { useClient } from '../../session/account-context';

/** Syncs at launch, on resume and when the network changes, without waiting for the backoff. */
export function useSyncTriggers(): void {
  const client = useClient();
  const { network } = useServices();

  useEffect(() => {
    client.requestSync();
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') client.requestSync();
    });
    // After a network loss, the request fails at once and the status becomes offline.
    const unsubscribeFromNetwork = network.subscribe(() => client.requestSync());
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }, [client, network]);
}
