import { parseNumberText } from '@planner/core/numbers/parse-number';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { TextInput } from '../../ui/text-input';
import { fontWeight, size, spacing } from '../../ui/tokens';

const DIGIT_WIDTH = 10;
const MAX_DIGIT_COUNT = 4;
const MAX_BUILD_COUNT = 10 ** MAX_DIGIT_COUNT - 1;

interface BuildCountStepperProps {
  buildCount: number;
  onChange: (buildCount: number) => void;
}

export function BuildCountStepper({ buildCount, onChange }: BuildCountStepperProps): ReactNode {
  const locale = useServices().locale.languageTag;
  const { fontScale } = useWindowDimensions();
  // Holds text such as "" or "0" while it is being typed, when it is not a valid count yet.
  const [draftText, setDraftText] = useState<string | null>(null);

  const text = draftText ?? String(buildCount);

  function changeText(newText: string): void {
    const count = parseNumberText(newText, locale);
    setDraftText(newText);
    if (count !== null && count >= 1 && Number.isInteger(count)) onChange(count);
  }

  function changeCount(count: number): void {
    setDraftText(null);
    onChange(count);
  }

  return (
    <Stepper
      label="number to build"
      canDecrement={buildCount > 1}
      canIncrement={buildCount < MAX_BUILD_COUNT}
      onDecrement={() => changeCount(buildCount - 1)}
      onIncrement={() => changeCount(buildCount + 1)}
      isRaised
      testID="totals.buildCount"
    >
      <View style={styles.value}>
        <Text variant="label" color="secondaryText" aria-hidden>
          Build
        </Text>
        <TextInput
          label="Number to build"
          value={text}
          onChangeText={changeText}
          onBlur={() => setDraftText(null)}
          inputMode="numeric"
          returnKeyType="done"
          maxLength={MAX_DIGIT_COUNT}
          selectTextOnFocus
          hitSlop={{ left: size.touchTarget }}
          style={[
            styles.input,
            { width: (Math.max(text.length, 1) + 1) * DIGIT_WIDTH * fontScale },
          ]}
          testID="totals.buildCount.value"
        />
      </View>
    </Stepper>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.xs },
  input: { minHeight: size.touchTarget, fontWeight: fontWeight.semibold, textAlign: 'center' },
});
