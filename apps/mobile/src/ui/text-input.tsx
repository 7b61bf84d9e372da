import type { ComponentRef, Ref, ReactNode } from 'react';
import {
  TextInput as NativeTextInput,
  Platform,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { getHighlightColor, useTheme } from './theme';
import { typography } from './tokens';

export type TextInputHandle = ComponentRef<typeof NativeTextInput>;

export interface TextInputProps extends NativeTextInputProps {
  /** What a screen reader announces. */
  label: string;
  variant?: keyof typeof typography;
  ref?: Ref<TextInputHandle>;
}

/** A themed input without a frame, for use inside a card or a bar. */
export function TextInput({
  label,
  variant = 'body',
  style,
  ...inputProps
}: TextInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const { fontSize, fontWeight, lineHeight } = typography[variant];
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.secondaryText}
      // iOS tints the caret with selectionColor, whereas Android paints it behind selected text.
      selectionColor={Platform.OS === 'ios' ? colors.tint : getHighlightColor(colors.tint)}
      cursorColor={colors.tint}
      selectionHandleColor={colors.tint}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[
        styles.input,
        { color: colors.primaryText, fontSize, fontWeight },
        // iOS misaligns a single-line input that has a lineHeight.
        inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, paddingHorizontal: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
