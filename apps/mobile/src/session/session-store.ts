import { DatabaseTooNewError } from '@planner/client/database/migrations';
import type { User } from '@planner/core/model/types';
import type { Session } from '@planner/core/protocol/auth';
import { createStore, type StoreApi } from 'zustand';
import type { Services } from '../services/types';
import { countUnsyncedChanges } from './count-unsynced-changes';
import { openAccount, type OpenAccount } from './open-account';
import { readStoredSession, removeStoredSession, writeStoredSession } from './stored-session';

export type StorageFailure = 'newerDatabase' | 'unreadable';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut' }
  | { status: 'signedIn'; session: Session; account: OpenAccount; isExpired: boolean }
  | { status: 'storageFailed'; failure: StorageFailure };

/** The actions run one at a time and never reject: a failure becomes the `storageFailed` state. */
export interface SessionActions {
  /** Opens the stored session without the network. Also retries after `storageFailed`. */
  restoreSession(): Promise<void>;
  /** Signs in, replacing the current session if there is one. */
  startSession(session: Session): Promise<void>;
  /** Deletes the account's data from the device, pending operations included. */
  signOut(): Promise<void>;
  updateUser(user: User): Promise<void>;
  /** Closes the database and keeps the stored session. */
  closeSession(): Promise<void>;
}

export interface SessionStore {
  state: StoreApi<SessionState>;
  actions: SessionActions;
}

export function createSessionStore(services: Services): SessionStore {
  const { authClient, crashReporter, databases, secureStorage } = services;
  const state = createStore<SessionState>(() => ({ status: 'loading' }));
  const setState = (nextState: SessionState) => state.setState(nextState, true);
  let currentSession: Session | null = null;
  let lastAction = Promise.resolve();

  function enqueueAction(action: () => Promise<void>): Promise<void> {
    lastAction = lastAction.then(action).catch(async (error: unknown) => {
      crashReporter.reportError(error);
      const failure = error instanceof DatabaseTooNewError ? 'newerDatabase' : 'unreadable';
      await closeAccount({ status: 'storageFailed', failure });
    });
    return lastAction;
  }

  async function openSession(session: Session): Promise<void> {
    const account = await openAccount(services, session);
    account.syncStatusStore.subscribe(({ connection }) => {
      const current = state.getState();
      if (current.status !== 'signedIn' || current.account !== account) return;
      const isExpired = connection === 'sessionExpired';
      if (isExpired !== current.isExpired) setState({ ...current, isExpired });
    });
    setState({ status: 'signedIn', session, account, isExpired: false });
  }

  /** The state changes first, so that no screen reads from the closing database. */
  async function closeAccount(nextState: SessionState): Promise<void> {
    const current = state.getState();
    setState(nextState);
    if (current.status === 'signedIn')
      await current.account.close().catch(crashReporter.reportError);
  }

  function revokeToken({ token }: Session): void {
    // Signing out works offline. The device then forgets the token, and it expires on the server.
    authClient.logOut(token).catch(() => {});
  }

  async function restoreSession(): Promise<void> {
    currentSession ??= await readStoredSession(secureStorage);
    if (!currentSession) return setState({ status: 'signedOut' });
    // The iOS keychain survives a reinstall, which deletes the database.
    if (!(await databases.hasDatabase(currentSession.user.id))) return signOut();
    await openSession(currentSession);
  }

  async function startSession(session: Session): Promise<void> {
    const previous = state.getState();
    if (previous.status === 'signedIn') {
      const previousUserId = previous.session.user.id;
      // Unsynced changes stay in their account's database until that account signs in again.
      const keepsDatabase =
        previousUserId === session.user.id ||
        (await countUnsyncedChanges(previous.account.client)) > 0;
      await closeAccount({ status: 'signedOut' });
      revokeToken(previous.session);
      if (!keepsDatabase) await databases.deleteDatabase(previousUserId);
    }
    currentSession = session;
    await writeStoredSession(secureStorage, session);
    await openSession(session);
  }

  async function signOut(): Promise<void> {
    await closeAccount({ status: 'signedOut' });
    if (currentSession) {
      revokeToken(currentSession);
      // If the app stops after this step, the next launch discards the token.
      await databases.deleteDatabase(currentSession.user.id);
    }
    await removeStoredSession(secureStorage);
    currentSession = null;
  }

  async function updateUser(user: User): Promise<void> {
    const current = state.getState();
    if (current.status !== 'signedIn' || current.session.user.id !== user.id) return;
    currentSession = { ...current.session, user };
    setState({ ...current, session: currentSession });
    await writeStoredSession(secureStorage, currentSession).catch(crashReporter.reportError);
  }

  return {
    state,
    actions: {
      restoreSession: () => enqueueAction(restoreSession),
      startSession: (session) => enqueueAction(() => startSession(session)),
      signOut: () => enqueueAction(signOut),
      updateUser: (user) => enqueueAction(() => updateUser(user)),
      closeSession: () => enqueueAction(() => closeAccount({ status: 'loading' })),
    },
  };
}
