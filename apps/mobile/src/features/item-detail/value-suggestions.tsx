import { getTextValues } from '@planner/client/queries/attribute-values';
import { suggestTextValues } from '@planner/core/attributes/suggest-text-values';
import type { AttributeDef } from '@planner/core/model/types';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useLocalQuery } from '../../data/use-local-query';
import { Chip } from '../../ui/chip';
import { spacing } from '../../ui/tokens';

interface ValueSuggestionsProps {
  def: AttributeDef;
  /** A value that may not be stored yet. It is suggested first. */
  latestValue?: string;
  text: string;
  onSelect: (suggestion: string) => void;
  /** A chip has the testID `${testID}.suggestion.<value>`. */
  testID: string;
}

/** The values that the list already uses for a text attribute, as a row of chips. */
export function ValueSuggestions({
  def,
  latestValue,
  text,
  onSelect,
  testID,
}: ValueSuggestionsProps): ReactNode {
  // Read once per expansion, so that autosaved partial text is not suggested.
  const { data: existingValues = [] } = useLocalQuery({
    queryKey: ['textValues', def.rootId, def.id],
    queryFn: (database) => getTextValues(database, def),
    ignoresDataChanges: true,
  });
  const [textAtFocus] = useState(text);
  const filterText = text === textAtFocus ? '' : text;
  const suggestions = suggestTextValues(
    latestValue ? [latestValue, ...existingValues] : existingValues,
    filterText,
  ).filter((suggestion) => suggestion !== text);
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.suggestions}
    >
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          variant="tinted"
          onPress={() => onSelect(suggestion)}
          style={styles.suggestion}
          testID={`${testID}.suggestion.${suggestion}`}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  suggestion: { maxWidth: 220 },
});
