import { NUMBER_DECIMAL_COUNT, roundToDecimals } from '@planner/core/attributes/value-schema';
import { MAX_NUMERIC_VALUE } from '@planner/core/limits';
import { formatNumberForInput } from '@planner/core/numbers/format-number';
import { formatEditableValue } from '@planner/core/numbers/format-value';
import { parseNumberInput } from '@planner/core/numbers/parse-number';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FRACTION_KEYBOARD_TYPE } from '../../forms/keyboard-props';
import { useAutosavedField, type AutosavedField } from '../../forms/use-autosaved-field';
import { useServices } from '../../services/services-context';
import { Stepper } from '../../ui/stepper';
import { COMPACT_FONT_SCALE, fontWeight, size } from '../../ui/tokens';
import { saveTypedValue, type EditorProps } from './editor-props';
import { EditorRow } from './editor-row';
import { ValueInput } from './value-input';

/** Totals count a missing quantity as 1. */
const DEFAULT_QUANTITY = 1;
const DIGIT_WIDTH = 11;
const MIN_DIGIT_COUNT = 4;
const MAX_DIGIT_COUNT = 10;

function useNumberField(editor: EditorProps, storedText: string): AutosavedField {
  const { def, value, savesWhileTyping } = editor;
  const { locale } = useServices();
  return useAutosavedField({
    value,
    storedText,
    parseText: (text) => parseNumberInput(def, text, locale.languageTag),
    saveValue: (typedValue) => saveTypedValue(editor, typedValue),
    savesWhileTyping,
  });
}

/** Edits a number or an amount. */
export function NumberEditor(editor: EditorProps): ReactNode {
  const { def, value } = editor;
  const { languageTag } = useServices().locale;
  const storedText = value === null ? '' : formatEditableValue(def, Number(value), languageTag);
  const field = useNumberField(editor, storedText);
  return (
    <EditorRow editor={editor} error={field.error}>
      <ValueInput
        {...field.inputProps}
        editor={editor}
        hasError={field.error !== null}
        keyboardType={def.type === 'currency' ? 'decimal-pad' : FRACTION_KEYBOARD_TYPE}
        autoCorrect={false}
        selectTextOnFocus
      />
    </EditorRow>
  );
}

export function StepperEditor(editor: EditorProps): ReactNode {
  const { def, label, value, isMixed, canEdit, testID } = editor;
  const { haptics, locale } = useServices();
  const { fontScale } = useWindowDimensions();
  const formatQuantity = (quantity: number) => formatNumberForInput(quantity, locale.languageTag);
  const field = useNumberField(editor, value === null ? '' : formatQuantity(Number(value)));
  const typedQuantity = parseNumberInput(def, field.text, locale.languageTag).value;
  const quantity = typedQuantity ?? Number(value ?? DEFAULT_QUANTITY);

  function stepQuantity(step: number): void {
    haptics.playEffect('selection');
    const steppedQuantity = Math.min(Math.max(quantity + step, 0), MAX_NUMERIC_VALUE);
    field.commitText(formatQuantity(roundToDecimals(steppedQuantity, NUMBER_DECIMAL_COUNT)));
  }

  const digitCount = Math.min(Math.max(field.text.length, MIN_DIGIT_COUNT), MAX_DIGIT_COUNT);
  const width = digitCount * DIGIT_WIDTH * Math.min(fontScale, COMPACT_FONT_SCALE);
  return (
    <EditorRow editor={editor} error={field.error}>
      <Stepper
        label={label}
        disabled={!canEdit}
        canDecrement={quantity > 0}
        canIncrement={quantity < MAX_NUMERIC_VALUE}
        onDecrement={() => stepQuantity(-1)}
        onIncrement={() => stepQuantity(1)}
        testID={`${testID}.stepper`}
      >
        <ValueInput
          {...field.inputProps}
          editor={editor}
          hasError={field.error !== null}
          placeholder={isMixed ? '…' : formatQuantity(DEFAULT_QUANTITY)}
          keyboardType={FRACTION_KEYBOARD_TYPE}
          autoCorrect={false}
          selectTextOnFocus
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[styles.quantity, { width }]}
        />
      </Stepper>
    </EditorRow>
  );
}

const styles = StyleSheet.create({
  quantity: {
    flexGrow: 0,
    minHeight: size.touchTarget,
    paddingVertical: 0,
    textAlign: 'center',
    fontWeight: fontWeight.semibold,
    fontVariant: ['tabular-nums'],
  },
});
