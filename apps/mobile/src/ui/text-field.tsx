import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineError } from './inline-error';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';
import { useTheme } from './theme';
import { radius, size, spacing } from './tokens';

export interface TextFieldProps extends TextInputProps {
  /** Shown under the field, with the testID `${testID}.error`. */
  error?: string | null;
  hint?: string;
  /** A control at the end of the field, such as "Show password". */
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.tint : colors.separator;
  return (
    <View style={styles.field}>
      <Text variant="label" weight="semibold">
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
      >
        <TextInput
          {...inputProps}
          label={label}
          style={[styles.input, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      <InlineError message={error} testID={inputProps.testID && `${inputProps.testID}.error`} />
      {hint !== undefined && !error && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  input: {
    flex: 1,
    minHeight: size.field - 2,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
});
