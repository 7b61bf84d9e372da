import { getPreference, setPreference } from '@planner/client/queries/preferences';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../session/account-context';
import { useExecute } from './use-execute';

/**
 * A JSON value that this device keeps for the account. With `rootId`, it is removed with that list.
 * The value is `defaultValue` until `isLoaded`.
 */
export function usePreference<Value>(
  key: string,
  defaultValue: Value,
  rootId?: string,
): [value: Value, setValue: (value: Value) => void, isLoaded: boolean] {
  const { client, localQueryClient } = useAccount();
  const { executeCommand } = useExecute();
  const queryKey = ['preference', key];
  const { data, isPending } = useQuery(
    {
      queryKey,
      queryFn: () => getPreference<Value>(client.database, key),
      meta: { ignoresDataChanges: true },
    },
    localQueryClient,
  );

  function setValue(value: Value): void {
    // A read that is in flight would bring back the old value.
    void localQueryClient.cancelQueries({ queryKey });
    localQueryClient.setQueryData(queryKey, value);
    void executeCommand(({ database }) => setPreference(database, key, value, rootId));
  }

  return [data ?? defaultValue, setValue, !isPending];
}
