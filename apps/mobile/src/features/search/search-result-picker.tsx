import type { SearchResult } from '@planner/client/queries/search';
import type { ReactNode } from 'react';
import { KeyboardAwareList } from '../../ui/keyboard-aware-list';
import { ListCardCell } from '../../ui/list-card-cell';
import { NoResults } from './no-results';
import { SearchResultRow } from './search-result-row';

interface SearchResultPickerProps {
  /** Undefined while loading. */
  results: SearchResult[] | undefined;
  searchText: string;
  selectedId: string | undefined;
  onSelect: (result: SearchResult) => void;
  /** A row has the testID `${testID}.result.<title>`. */
  testID: string;
}

/** Search results as radio buttons in a sheet. */
export function SearchResultPicker({
  results,
  searchText,
  selectedId,
  onSelect,
  testID,
}: SearchResultPickerProps): ReactNode {
  return (
    <KeyboardAwareList
      data={results}
      keyExtractor={(result) => result.id}
      ListEmptyComponent={
        results && <NoResults searchText={searchText} testID={`${testID}.no-results`} />
      }
      renderItem={({ item: result, index }) => (
        <ListCardCell index={index} rowCount={results?.length ?? 0}>
          <SearchResultRow
            result={result}
            searchText={searchText}
            isSelected={result.id === selectedId}
            onPress={() => onSelect(result)}
            testID={`${testID}.result.${result.title}`}
          />
        </ListCardCell>
      )}
    />
  );
}
