import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineError } from '../../ui/inline-error';
import { TextInput, type TextInputProps } from '../../ui/text-input';
import { size, spacing } from '../../ui/tokens';

interface InputRowProps extends TextInputProps {
  error: string | null | undefined;
  leading?: ReactNode;
  trailing?: ReactNode;
  testID: string;
}

/** A row of a `Card` that is one input, with its error under it. */
export function InputRow({
  error,
  leading,
  trailing,
  style,
  ...inputProps
}: InputRowProps): ReactNode {
  return (
    <View>
      <View style={styles.row}>
        {leading}
        <TextInput
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          {...inputProps}
          style={[styles.input, inputProps.variant === 'heading' && styles.heading, style]}
        />
        {trailing}
      </View>
      <InlineError message={error} style={styles.error} testID={`${inputProps.testID}.error`} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  input: { flex: 1, minHeight: size.row, paddingVertical: spacing.md },
  heading: { paddingVertical: spacing.lg },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
