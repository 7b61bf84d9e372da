import { CODE_LENGTH } from '@planner/core/protocol/auth';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { TextInput } from '../../ui/text-input';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';

const CELL_HEIGHT = 60;

interface CodeInputProps {
  code: string;
  onChangeCode: (code: string) => void;
  hasError: boolean;
  testID: string;
}

/** One cell per digit, under a single transparent input that takes typing, paste and autofill. */
export function CodeInput({ code, onChangeCode, hasError, testID }: CodeInputProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(cellIndex: number): string {
    if (hasError) return colors.danger;
    return isFocused && cellIndex === code.length ? colors.tint : 'transparent';
  }

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, cellIndex) => (
          <View
            key={cellIndex}
            style={[
              styles.cell,
              { backgroundColor: colors.controlBackground, borderColor: getBorderColor(cellIndex) },
            ]}
          >
            <Text variant="title" weight="semibold" isTabular>
              {code[cellIndex]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        label={`${CODE_LENGTH}-digit code`}
        value={code}
        // No maxLength: it would cut off a pasted "123 456" before the space is removed.
        onChangeText={(text) => onChangeCode(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
        testID={testID}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    height: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.field,
  },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
});
