import { quoteTitle } from '@planner/core/text/quote-title';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';

export function NoResults({
  searchText,
  testID,
}: {
  searchText: string;
  testID: string;
}): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title="No results"
      message={`Nothing matches ${quoteTitle(searchText.trim())}.\nTry fewer or shorter words.`}
      testID={testID}
    />
  );
}
