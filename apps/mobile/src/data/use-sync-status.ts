import type { SyncStatus } from '@planner/client/types';
import { useStore } from 'zustand';
import { useAccount } from '../session/account-context';

export function useSyncStatus(): SyncStatus {
  return useStore(useAccount().syncStatusStore);
}

/** Unlike `useSyncStatus`, does not render again for each queued operation. */
export function useConnection(): SyncStatus['connection'] {
  return useStore(useAccount().syncStatusStore, (status) => status.connection);
}
