import type { Account } from '@planner/core/protocol/account';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useServerQuery } from '../../data/use-server-query';
import { useServices } from '../../services/services-context';
import { useSessionActions } from '../../session/session-context';

const ACCOUNT_QUERY_KEY = ['account'];

export function useAccountQuery(): UseQueryResult<Account> {
  const { accountApi } = useServices();
  const { updateUser } = useSessionActions();
  return useServerQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    async queryFn(token) {
      const account = await accountApi.getAccount(token);
      // Another device may have changed the name.
      await updateUser(account.user);
      return account;
    },
  });
}

/** Returns a function that stores the server's response to an account change. */
export function useStoreAccount(): (account: Account) => Promise<void> {
  const queryClient = useQueryClient();
  const { updateUser } = useSessionActions();
  return async function storeAccount(account) {
    queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
    await updateUser(account.user);
  };
}
