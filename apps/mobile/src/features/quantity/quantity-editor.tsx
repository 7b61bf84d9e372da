import type { ItemPage } from '@planner/client/queries/item-page';
import type { ItemWithValues } from '@planner/client/queries/items';
import { MAX_CHOICE_OPTION_LENGTH } from '@planner/core/limits';
import type { Template } from '@planner/core/model/types';
import { formatNumber, formatNumberForInput } from '@planner/core/numbers/format-number';
import { getAmount } from '@planner/core/quantity/item-quantity';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FRACTION_KEYBOARD_TYPE } from '../../forms/keyboard-props';
import { useServices } from '../../services/services-context';
import { BottomPanel } from '../../ui/bottom-panel';
import { Card } from '../../ui/card';
import { InlineError } from '../../ui/inline-error';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { TextInput } from '../../ui/text-input';
import { COMPACT_FONT_SCALE, fontWeight, size, spacing } from '../../ui/tokens';
import { QuantityProgress } from './quantity-progress';
import { useAmountEditing } from './use-amount-editing';

const CHECKED_LABELS: Partial<Record<Template, string>> = { travel: 'Packed' };
const MIN_VALUE_WIDTH = 56;
const DIGIT_WIDTH = 11;
const MAX_VISIBLE_DIGIT_COUNT = 9;

interface QuantityEditorProps {
  page: ItemPage;
  item: ItemWithValues;
  isOpen: boolean;
  onClose: () => void;
}

export function QuantityEditor({ page, item, isOpen, onClose }: QuantityEditorProps): ReactNode {
  const locale = useServices().locale.languageTag;
  const { fontScale } = useWindowDimensions();
  const amount = getAmount(page.defs, item.values);
  const editing = useAmountEditing(item, amount);

  const quantity = amount.quantity ?? 1;
  const checkedQuantity = item.checked ? quantity : Math.min(item.checkedQuantity, quantity);
  const checkedLabel = CHECKED_LABELS[page.list.template] ?? 'Picked up';
  const quantityText = editing.quantityDraft ?? formatNumberForInput(quantity, locale);
  const digitCount = Math.min(quantityText.length, MAX_VISIBLE_DIGIT_COUNT);
  const valueScale = Math.min(fontScale, COMPACT_FONT_SCALE);
  const valueStyle = [
    styles.value,
    { width: Math.max(MIN_VALUE_WIDTH, digitCount * DIGIT_WIDTH * valueScale) },
  ];
  const inputProps = {
    editable: page.canEdit,
    onBlur: editing.saveDrafts,
    selectTextOnFocus: true,
    returnKeyType: 'done',
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  } as const;

  function saveAndClose(): void {
    editing.saveDrafts();
    onClose();
  }

  return (
    <BottomPanel isOpen={isOpen} onClose={saveAndClose} title={item.title} testID="quantity">
      <QuantityProgress
        quantity={quantity}
        checkedQuantity={checkedQuantity}
        unit={amount.unit}
        checked={item.checked}
        label={checkedLabel}
      />
      <Card footer={page.canEdit ? undefined : 'You have view access'}>
        <LabelledRow label={checkedLabel}>
          <Stepper
            label={checkedLabel.toLowerCase()}
            disabled={!page.canEdit}
            canDecrement={checkedQuantity > 0}
            canIncrement={!item.checked}
            onDecrement={() => editing.stepCheckedQuantity(-1)}
            onIncrement={() => editing.stepCheckedQuantity(1)}
            testID="quantity.checked"
          >
            <Text
              isTabular
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={valueStyle}
            >
              {formatNumber(checkedQuantity, locale)}
            </Text>
          </Stepper>
        </LabelledRow>
        <View>
          <LabelledRow label="Needed">
            <Stepper
              label="needed"
              disabled={!page.canEdit}
              canDecrement={quantity > editing.step}
              onDecrement={() => editing.stepQuantity(-1)}
              onIncrement={() => editing.stepQuantity(1)}
              testID="quantity.needed"
            >
              <TextInput
                {...inputProps}
                label="Needed"
                value={quantityText}
                onChangeText={editing.setQuantityDraft}
                keyboardType={FRACTION_KEYBOARD_TYPE}
                style={[valueStyle, styles.input]}
                testID="quantity.needed.value"
              />
            </Stepper>
          </LabelledRow>
          <InlineError
            message={editing.quantityError}
            style={styles.error}
            testID="quantity.needed.error"
          />
        </View>
        <LabelledRow label="Unit">
          <TextInput
            {...inputProps}
            label="Unit"
            placeholder={page.canEdit ? 'kg, l, packs…' : 'None'}
            value={editing.unitDraft ?? amount.unit ?? ''}
            onChangeText={editing.setUnitDraft}
            maxLength={MAX_CHOICE_OPTION_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            style={[styles.input, styles.unit]}
            testID="quantity.unit"
          />
        </LabelledRow>
      </Card>
    </BottomPanel>
  );
}

function LabelledRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.field + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  label: { flexShrink: 1 },
  value: { fontWeight: fontWeight.semibold, textAlign: 'center' },
  input: { minHeight: size.touchTarget },
  unit: { flex: 1, textAlign: 'right' },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
