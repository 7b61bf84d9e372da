import type { Session } from '@planner/core/protocol/auth';
import type { KeyValueStorage } from '../services/types';

const SESSION_KEY = 'session';

export async function readStoredSession(secureStorage: KeyValueStorage): Promise<Session | null> {
  const json = await secureStorage.getItem(SESSION_KEY);
  return json === null ? null : (JSON.parse(json) as Session);
}

export function writeStoredSession(
  secureStorage: KeyValueStorage,
  session: Session,
): Promise<void> {
  return secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeStoredSession(secureStorage: KeyValueStorage): Promise<void> {
  return secureStorage.removeItem(SESSION_KEY);
}
