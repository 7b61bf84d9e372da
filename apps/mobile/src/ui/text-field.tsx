import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackgroundContext } from './background-context';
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
  // Among cards the field looks like a card, with its title and footer.
  const isGrouped = use(BackgroundContext) === 'grouped';
  const blurredBorderColor = isGrouped ? colors.surface : colors.separator;
  const validBorderColor = isFocused ? colors.tint : blurredBorderColor;
  return (
    <View style={styles.field}>
      {isGrouped ? (
        <Text variant="caption" weight="semibold" color="secondaryText" style={styles.groupedLabel}>
          {label}
        </Text>
      ) : (
        <Text variant="label" weight="semibold">
          {label}
        </Text>
      )}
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
      <InlineError
        message={error}
        style={isGrouped && styles.groupedFooter}
        testID={inputProps.testID && `${inputProps.testID}.error`}
      />
      {hint !== undefined && !error && (
        <Text variant="caption" color="secondaryText" style={isGrouped && styles.groupedFooter}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  groupedLabel: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  groupedFooter: { paddingHorizontal: spacing.lg },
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
