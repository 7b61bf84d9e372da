import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from '../../ui/text-input';
import { useTheme } from '../../ui/theme';
import { size, typography } from '../../ui/tokens';
import { getPlaceholder, type EditorProps } from './editor-props';

interface ValueInputProps extends Omit<TextInputProps, 'label'> {
  editor: EditorProps;
  hasError: boolean;
}

export function ValueInput({ editor, hasError, style, ...inputProps }: ValueInputProps): ReactNode {
  const { colors } = useTheme();
  return (
    <TextInput
      label={editor.label}
      placeholder={getPlaceholder(editor)}
      editable={editor.canEdit}
      aria-disabled={!editor.canEdit}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      testID={`${editor.testID}.input`}
      {...inputProps}
      style={[styles.input, hasError && { color: colors.danger }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: size.row,
    paddingVertical: (size.row - typography.body.lineHeight) / 2,
    textAlign: 'right',
  },
});
