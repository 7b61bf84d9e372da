import { getTextValues } from '@planner/client/queries/attribute-values';
import { suggestTextValues } from '@planner/core/attributes/suggest-text-values';
import { getValueSchema } from '@planner/core/attributes/value-schema';
import { useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useLocalQuery } from '../../data/use-local-query';
import { parseTrimmedText, useAutosavedField } from '../../forms/use-autosaved-field';
import { Chip } from '../../ui/chip';
import { spacing } from '../../ui/tokens';
import { saveTypedValue, type EditorProps } from './editor-props';
import { EditorRow } from './editor-row';
import { ValueInput } from './value-input';

export function TextEditor(editor: EditorProps): ReactNode {
  const { def, value, savesWhileTyping, isExpanded, setIsExpanded } = editor;
  const field = useAutosavedField({
    value,
    storedText: String(value ?? ''),
    parseText: (text) =>
      text.trim() === ''
        ? { value: null, error: null }
        : parseTrimmedText(getValueSchema(def), text),
    saveValue: (typedValue) => saveTypedValue(editor, typedValue),
    savesWhileTyping,
  });

  function selectSuggestion(suggestion: string): void {
    field.commitText(suggestion);
    setIsExpanded(false);
    Keyboard.dismiss();
  }

  return (
    <EditorRow
      editor={editor}
      error={field.error}
      accessory={
        isExpanded && <Suggestions editor={editor} text={field.text} onSelect={selectSuggestion} />
      }
    >
      <ValueInput
        {...field.inputProps}
        editor={editor}
        hasError={field.error !== null}
        multiline
        scrollEnabled={false}
        autoCapitalize={def.semanticType === 'unit' ? 'none' : 'sentences'}
        autoCorrect={def.semanticType !== 'unit'}
        onFocus={() => setIsExpanded(true)}
        // Collapsing on blur would move the rows below under the finger that caused the blur.
        onSubmitEditing={() => setIsExpanded(false)}
      />
    </EditorRow>
  );
}

interface SuggestionsProps {
  editor: EditorProps;
  text: string;
  onSelect: (suggestion: string) => void;
}

function Suggestions({ editor: { def, value, testID }, text, onSelect }: SuggestionsProps) {
  // Read once per expansion, so that autosaved partial text is not suggested.
  const { data: existingValues = [] } = useLocalQuery({
    queryKey: ['textValues', def.rootId, def.id],
    queryFn: (database) => getTextValues(database, def),
    ignoresDataChanges: true,
  });
  const [textAtFocus] = useState(String(value ?? ''));
  const filterText = text === textAtFocus ? '' : text;
  const suggestions = suggestTextValues(existingValues, filterText).filter(
    (suggestion) => suggestion !== text,
  );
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
