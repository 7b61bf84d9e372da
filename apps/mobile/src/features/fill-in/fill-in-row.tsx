import { setValue } from '@planner/client/commands/set-value';
import type { ItemPage } from '@planner/client/queries/item-page';
import type { ItemWithValues } from '@planner/client/queries/items';
import { CURRENCY_DECIMAL_COUNT, getValueSchema } from '@planner/core/attributes/value-schema';
import type { AttributeDef, Value } from '@planner/core/model/types';
import { formatNumberForInput, formatQuantity } from '@planner/core/numbers/format-number';
import { parseNumberInput } from '@planner/core/numbers/parse-number';
import { getAmount, getImpliedPackSize, getPackSize } from '@planner/core/quantity/item-quantity';
import { joinDetails } from '@planner/core/text/join-details';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExecute } from '../../data/use-execute';
import { parseTrimmedText, useAutosavedField } from '../../forms/use-autosaved-field';
import { useServices } from '../../services/services-context';
import { useControlBackground } from '../../ui/background-context';
import { InlineError } from '../../ui/inline-error';
import { TextInput, type TextInputHandle } from '../../ui/text-input';
import { useTheme } from '../../ui/theme';
import { COMPACT_FONT_SCALE, size, spacing } from '../../ui/tokens';
import { ValueSuggestions } from '../item-detail/value-suggestions';
import { FillInHeading } from './fill-in-heading';

interface FillInRowProps {
  page: ItemPage;
  def: AttributeDef;
  item: ItemWithValues;
  /** Undefined for a child of the page's item. */
  parentTitle: string | undefined;
  isLast: boolean;
  /** Shows the suggestions of a text attribute. It outlasts a blur, which must move no row. */
  isExpanded: boolean;
  /** The text that was submitted in the row before. */
  latestText: string;
  onExpand: () => void;
  onInputRef: (input: TextInputHandle | null) => void;
  onSubmit: (text: string) => void;
}

export function FillInRow(props: FillInRowProps): ReactNode {
  const { page, def, item, parentTitle, isLast, onInputRef, onSubmit } = props;
  const { colors } = useTheme();
  const controlBackground = useControlBackground();
  const locale = useServices().locale.languageTag;
  const { executeCommand } = useExecute();
  const [isFocused, setIsFocused] = useState(false);
  const value = item.values[def.id] ?? null;
  const field = useAutosavedField<Value | null>({
    value,
    storedText: value === null ? '' : formatStoredValue(def, value, locale),
    parseText: (text) => parseValueText(def, text, locale),
    saveValue: (newValue) => executeCommand((client) => setValue(client, def, [item.id], newValue)),
    // The "1" of "12" would check an item whose checkedQuantity is 1 or more.
    savesWhileTyping: def.semanticType !== 'quantity',
  });

  const priceBasis =
    def.semanticType === 'price' ? describePriceBasis(page.defs, item, locale) : null;
  const caption = joinDetails([parentTitle, priceBasis]);
  const testID = `fill-in.row.${item.id}`;
  return (
    <View testID={testID}>
      <View style={styles.row}>
        <FillInHeading title={item.title} caption={caption} />
        <TextInput
          {...field.inputProps}
          ref={onInputRef}
          label={`${def.name} of ${item.title}`}
          placeholder="–"
          editable={page.canEdit}
          keyboardType={def.type === 'text' ? 'default' : 'decimal-pad'}
          autoCapitalize={def.semanticType === 'unit' ? 'none' : 'sentences'}
          returnKeyType={isLast ? 'done' : 'next'}
          submitBehavior="submit"
          selectTextOnFocus
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          onSubmitEditing={() => onSubmit(field.text)}
          onFocus={() => {
            setIsFocused(page.canEdit);
            props.onExpand();
          }}
          onBlur={() => {
            setIsFocused(false);
            field.inputProps.onBlur();
          }}
          style={[
            styles.input,
            { backgroundColor: isFocused ? colors.tintBackground : controlBackground },
            field.error !== null && {
              color: colors.danger,
              backgroundColor: colors.dangerBackground,
            },
          ]}
          testID={`${testID}.input`}
        />
      </View>
      <InlineError message={field.error} style={styles.error} testID={`${testID}.error`} />
      {props.isExpanded && def.type === 'text' && (
        <ValueSuggestions
          def={def}
          latestValue={props.latestText.trim()}
          text={field.text}
          onSelect={(text) => {
            field.commitText(text);
            onSubmit(text);
          }}
          testID="fill-in"
        />
      )}
    </View>
  );
}

/** The text is the same with and without focus, since changing it would drop the selection. */
function formatStoredValue(def: AttributeDef, value: Value, locale: string) {
  if (typeof value !== 'number') return String(value);
  return formatNumberForInput(
    value,
    locale,
    def.type === 'currency' ? CURRENCY_DECIMAL_COUNT : undefined,
  );
}

function parseValueText(def: AttributeDef, text: string, locale: string) {
  if (def.type !== 'text') return parseNumberInput(def, text, locale);
  return text.trim() === ''
    ? { value: null, error: null }
    : parseTrimmedText(getValueSchema(def), text);
}

/** Says what amount the price buys, where that is not obvious. */
function describePriceBasis(defs: AttributeDef[], { values }: ItemWithValues, locale: string) {
  const { quantity, unit } = getAmount(defs, values);
  const packSize = getPackSize(defs, values) ?? getImpliedPackSize(defs, values);
  if (packSize !== null) return `Price for ${formatQuantity(packSize, unit, locale)}`;
  if (quantity === null || quantity === 1) return null;
  const isMeasure = unit !== null && !unit.endsWith('s');
  return isMeasure ? `Price per ${unit}` : 'Price for one';
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.field + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: 6,
  },
  input: {
    width: '36%',
    minHeight: size.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.md,
    borderRadius: 12,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
