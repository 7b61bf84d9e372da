import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { quoteTitle } from '../item-page/use-item-actions';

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
      message={`Nothing matches ${quoteTitle(searchText.trim())}. Try fewer or shorter words.`}
      testID={testID}
    />
  );
}
