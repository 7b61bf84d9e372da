import { getValueSchema } from '@planner/core/attributes/value-schema';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { parseTrimmedText, useAutosavedField } from '../../forms/use-autosaved-field';
import { saveTypedValue, type EditorProps } from './editor-props';
import { EditorRow } from './editor-row';
import { ValueInput } from './value-input';
import { ValueSuggestions } from './value-suggestions';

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
        isExpanded && (
          <ValueSuggestions
            def={def}
            text={field.text}
            onSelect={selectSuggestion}
            testID={editor.testID}
          />
        )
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
