import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useStore } from 'zustand';
import { useServices } from '../services/services-context';
import {
  createSessionStore,
  type SessionActions,
  type SessionState,
  type SessionStore,
} from './session-store';

const SessionStoreContext = createContext<SessionStore | null>(null);

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [store] = useState(() => createSessionStore(services));

  useEffect(() => {
    void store.actions.restoreSession();
    return () => void store.actions.closeSession();
  }, [store]);

  return <SessionStoreContext value={store}>{children}</SessionStoreContext>;
}

function useSessionStore(): SessionStore {
  const store = use(SessionStoreContext);
  if (!store) throw new Error('useSessionStore requires a SessionProvider');
  return store;
}

export function useSessionState(): SessionState {
  return useStore(useSessionStore().state);
}

export function useSessionActions(): SessionActions {
  return useSessionStore().actions;
}
