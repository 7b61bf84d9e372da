import type { NetworkMonitor } from '../../../apps/mobile/src/services/types';

export const browserNetwork: NetworkMonitor = {
  subscribe(listener) {
    const abortController = new AbortController();
    const { signal } = abortController;
    window.addEventListener('online', () => listener(true), { signal });
    window.addEventListener('offline', () => listener(false), { signal });
    return () => abortController.abort();
  },
};
