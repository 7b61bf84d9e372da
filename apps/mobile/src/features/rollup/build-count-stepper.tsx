import { parseNumberText } from '@planner/core/numbers/parse-number';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useServices } from '../../services/services-context';
import { Stepper } from '../../ui/stepper';
import { TextInput } from '../../ui/text-input';
import { fontWeight, size } from '../../ui/tokens';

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

  function changeText(text: string): void {
    const count = parseNumberText(text, locale);
    setDraftText(text);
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
      <TextInput
        label="Number to build"
        value={draftText ?? String(buildCount)}
        onChangeText={changeText}
        onBlur={() => setDraftText(null)}
        inputMode="numeric"
        returnKeyType="done"
        maxLength={MAX_DIGIT_COUNT}
        selectTextOnFocus
        style={[styles.input, { width: size.touchTarget * fontScale }]}
        testID="totals.buildCount.value"
      />
    </Stepper>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: size.touchTarget, fontWeight: fontWeight.semibold, textAlign: 'center' },
});
