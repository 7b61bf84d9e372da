import { ApiError } from '@planner/client/api/errors';
import type { LocalDatabase } from '@planner/client/database/schema';
import { getPreference, setPreference } from '@planner/client/queries/preferences';
import { generateId } from '@planner/core/model/ids';
import type { Role, ShareRole, User } from '@planner/core/model/types';
import type { OperationResult } from '@planner/core/protocol/sync';

const STATE_KEY = 'fakeServerState';

export interface FakeAccount {
  user: User;
  password: string | null;
}

export interface FakeList {
  rootId: string;
  ownerId: string;
  changeSequence: number;
  /** Only a device's last request can be repeated, after the app was killed during it. */
  lastResultsByDeviceId: Record<string, OperationResult[]>;
}

/** Grantees and members are addresses, so one is pending for as long as it has no account. */
export interface FakeShare {
  id: string;
  rootId: string;
  role: ShareRole;
  email?: string;
  groupId?: string;
}

export interface FakeGroup {
  id: string;
  name: string;
  ownerId: string;
  /** The owner first. */
  memberEmails: string[];
}

export interface FakeState {
  syncEpoch: string;
  accounts: FakeAccount[];
  lists: FakeList[];
  shares: FakeShare[];
  groups: FakeGroup[];
}

export interface FakeTransaction {
  /** Holds the rows of every list, in the client's schema. */
  database: LocalDatabase;
  /** Changes to it are stored when the transaction commits. */
  state: FakeState;
}

/** What a server would keep in PostgreSQL, in a second SQLite database on the device. */
export interface FakeStore {
  runTransaction<Result>(
    work: (transaction: FakeTransaction) => Result | Promise<Result>,
  ): Promise<Result>;
}

export function createFakeStore(databasePromise: Promise<LocalDatabase>): FakeStore {
  return {
    runTransaction: async (work) =>
      (await databasePromise).transaction().execute(async (database) => {
        const state = (await getPreference<FakeState>(database, STATE_KEY)) ?? createEmptyState();
        const result = await work({ database, state });
        await setPreference(database, STATE_KEY, state);
        return result;
      }),
  };
}

function createEmptyState(): FakeState {
  return { syncEpoch: generateId(), accounts: [], lists: [], shares: [], groups: [] };
}

/** A fake session token is the id of its user. */
export function requireAccount(state: FakeState, token: string): FakeAccount {
  const account = state.accounts.find(({ user }) => user.id === token);
  if (account) return account;
  throw new ApiError(401, { code: 'unauthorized', message: 'Sign in again to continue.' });
}

export function findAccountByEmail(state: FakeState, email: string): FakeAccount | undefined {
  return state.accounts.find(({ user }) => user.email === email);
}

export function getSharesOfUser(state: FakeState, user: User, rootId: string): FakeShare[] {
  const groupIds = state.groups
    .filter((group) => group.memberEmails.includes(user.email))
    .map((group) => group.id);
  return state.shares.filter(
    (share) =>
      share.rootId === rootId &&
      (share.email === user.email || groupIds.includes(share.groupId ?? '')),
  );
}

/** Returns the highest role of `user` on the list, or null without access. */
export function getRole(state: FakeState, user: User, rootId: string): Role | null {
  if (state.lists.some((list) => list.rootId === rootId && list.ownerId === user.id))
    return 'owner';
  const roles = getSharesOfUser(state, user, rootId).map((share) => share.role);
  return roles.includes('edit') ? 'edit' : (roles[0] ?? null);
}

export function createNotFoundError(): ApiError {
  return new ApiError(404, { code: 'notFound', message: 'This is no longer available.' });
}
