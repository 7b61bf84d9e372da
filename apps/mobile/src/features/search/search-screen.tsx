import { DEFAULT_RESULT_LIMIT } from '@planner/client/queries/search';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { BarButton } from '../../ui/bar-button';
import { EmptyState } from '../../ui/empty-state';
import { KeyboardAwareList } from '../../ui/keyboard-aware-list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { spacing } from '../../ui/tokens';
import { NoResults } from './no-results';
import { SearchResultRow } from './search-result-row';
import { useSearchResults } from './use-search-results';

export function SearchScreen(): ReactNode {
  const { goBack, openItem } = useAppNavigation();
  const [search, setSearch] = useState({ text: '', limit: DEFAULT_RESULT_LIMIT });
  const results = useSearchResults({ ...search, includesNotes: true });

  function loadMoreResults(): void {
    if (results?.length === search.limit) setSearch({ ...search, limit: search.limit * 2 });
  }

  return (
    <Screen testID="search">
      <View style={styles.bar}>
        <View style={styles.field}>
          <SearchField
            label="Search everything"
            autoFocus
            value={search.text}
            onChangeText={(text) => setSearch({ text, limit: DEFAULT_RESULT_LIMIT })}
            testID="search.field"
          />
        </View>
        <BarButton label="Cancel" onPress={goBack} testID="search.cancel" />
      </View>
      <KeyboardAwareList
        data={results}
        keyExtractor={(result) => result.id}
        onEndReached={loadMoreResults}
        ListEmptyComponent={
          <View style={styles.placeholder}>
            <SearchPlaceholder searchText={search.text} isLoading={results === undefined} />
          </View>
        }
        renderItem={({ item: result }) => (
          <SearchResultRow
            result={result}
            searchText={search.text}
            onPress={() => {
              Keyboard.dismiss();
              openItem(result.id);
            }}
            style={styles.row}
            testID={`search.result.${result.title}`}
          />
        )}
      />
    </Screen>
  );
}

function SearchPlaceholder({
  searchText,
  isLoading,
}: {
  searchText: string;
  isLoading: boolean;
}): ReactNode {
  if (searchText.trim() === '') {
    return (
      <EmptyState
        icon={Search}
        title="Find anything"
        message="Search the titles and notes of all your lists, even offline."
        testID="search.hint"
      />
    );
  }
  if (isLoading) return <ActivityIndicator aria-label="Searching" style={styles.spinner} />;
  return <NoResults searchText={searchText} testID="search.no-results" />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.page,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  field: { flex: 1 },
  row: { paddingHorizontal: spacing.page },
  placeholder: { paddingTop: spacing.xxl },
  spinner: { padding: spacing.xxl },
});
