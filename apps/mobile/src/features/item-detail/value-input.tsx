import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from '../../ui/text-input';
import { useTheme } from '../../ui/theme';
import { getPlaceholder, type EditorProps } from './editor-props';
import { ROW_TEXT_PADDING, useValueLayout } from './editor-row';

interface ValueInputProps extends Omit<TextInputProps, 'label'> {
  editor: EditorProps;
  hasError: boolean;
}

export function ValueInput({ editor, hasError, style, ...inputProps }: ValueInputProps): ReactNode {
  const { colors } = useTheme();
  const valueLayout = useValueLayout();
  return (
    <TextInput
      label={editor.label}
      placeholder={getPlaceholder(editor)}
      editable={editor.canEdit}
      autoFocus={editor.autoFocus}
      aria-disabled={!editor.canEdit}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      testID={`${editor.testID}.input`}
      {...inputProps}
      style={[styles.input, valueLayout, hasError && { color: colors.danger }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    paddingVertical: ROW_TEXT_PADDING,
    textAlign: 'right',
  },
});
