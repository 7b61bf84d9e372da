import { searchItems, type SearchOptions, type SearchResult } from '@planner/client/queries/search';
import { useLocalQuery } from '../../data/use-local-query';

/** Undefined while `text` is blank, and until the first results for it or an earlier text arrive. */
export function useSearchResults(options: SearchOptions): SearchResult[] | undefined {
  const { data } = useLocalQuery({
    queryKey: ['search', options],
    rootId: options.rootId,
    queryFn: async (database) => (options.text.trim() ? searchItems(database, options) : null),
    keepPreviousData: true,
  });
  return options.text.trim() ? (data ?? undefined) : undefined;
}
