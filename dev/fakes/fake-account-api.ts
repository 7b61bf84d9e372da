import type { AccountApi } from '@planner/client/api/account-api';
import { ApiError } from '@planner/client/api/errors';
import { deleteListRows } from '@planner/client/database/row-store';
import type { Account } from '@planner/core/protocol/account';
import { requireAccount, type FakeAccount, type FakeStore } from './fake-store';

export function createFakeAccountApi(store: FakeStore): AccountApi {
  return {
    getAccount: (token) =>
      store.runTransaction(({ state }) => describeAccount(requireAccount(state, token))),

    updateAccount: (token, { displayName }) =>
      store.runTransaction(({ state }) => {
        const account = requireAccount(state, token);
        account.user.displayName = displayName;
        return describeAccount(account);
      }),

    setPassword: (token, { currentPassword, newPassword }) =>
      store.runTransaction(({ state }) => {
        const account = requireAccount(state, token);
        if (account.password !== null && account.password !== currentPassword) {
          const message = "That isn't your current password.";
          throw new ApiError(400, { code: 'wrongPassword', message, field: 'currentPassword' });
        }
        account.password = newPassword;
        return describeAccount(account);
      }),

    deleteAccount: (token) =>
      store.runTransaction(async ({ database, state }) => {
        const { id, email } = requireAccount(state, token).user;
        for (const list of state.lists) {
          if (list.ownerId === id) await deleteListRows(database, list.rootId);
        }
        state.accounts = state.accounts.filter(({ user }) => user.id !== id);
        state.lists = state.lists.filter((list) => list.ownerId !== id);
        state.groups = state.groups.filter((group) => group.ownerId !== id);
        for (const group of state.groups) {
          group.memberEmails = group.memberEmails.filter((memberEmail) => memberEmail !== email);
        }
        state.shares = state.shares.filter(
          (share) =>
            share.email !== email && state.lists.some((list) => list.rootId === share.rootId),
        );
      }),
  };
}

function describeAccount({ user, password }: FakeAccount): Account {
  return { user, hasPassword: password !== null, requiresCurrentPassword: password !== null };
}
