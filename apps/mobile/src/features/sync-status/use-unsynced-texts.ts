import type { UnsyncedTextRow } from '@planner/client/database/schema';
import { getUnsyncedTexts } from '@planner/client/queries/unsynced-texts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../../data/use-local-query';

export const UNSYNCED_TEXTS_QUERY_KEY = ['unsyncedTexts'];

export function useUnsyncedTexts(): UseQueryResult<UnsyncedTextRow[]> {
  return useLocalQuery({ queryKey: UNSYNCED_TEXTS_QUERY_KEY, queryFn: getUnsyncedTexts });
}
