import type { OutlineRow } from '@planner/client/queries/outline-rows';
import { formatNumber } from '@planner/core/numbers/format-number';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { HIGHLIGHT_DURATION_MS } from '../../data/use-remote-highlights';
import { Checkbox, CheckMark } from '../../ui/checkbox';
import { FadingHighlight } from '../../ui/fading-highlight';
import { Pressable } from '../../ui/pressable';
import { useTheme } from '../../ui/theme';
import { radius, size, spacing } from '../../ui/tokens';
import { DisplacedRow } from './displaced-row';
import { LONG_PRESS_DELAY_MS, type RowDisplacement } from './drag-geometry';
import { getAccessibilityActions, type RowAction } from './row-actions';
import { ChildCount, QuantityBadge, RowTexts } from './row-content';
import { getRowSummary, type RowFormat } from './row-summary';
import type { SelectionMode } from './use-selection';
import { SwipeableRow } from './swipeable-row';

const CHECKBOX_TARGET_WIDTH = size.checkbox + 2 * spacing.md;
const LEADING_PADDING = spacing.page - spacing.md;

interface ItemRowProps extends RowDisplacement {
  row: OutlineRow;
  depth: number;
  format: RowFormat;
  showsParent: boolean;
  canEdit: boolean;
  selectionMode: SelectionMode;
  isExpanded: boolean;
  isSelected: boolean;
  isHighlighted: boolean;
  onAction: (action: RowAction, row: OutlineRow) => void;
}

/** Every prop keeps its identity while the row is unchanged, so checking one row renders no other. */
export const ItemRow = memo(function ItemRow(props: ItemRowProps) {
  const { row, depth, canEdit, selectionMode, isExpanded, isSelected } = props;
  const [isSwiping, setIsSwiping] = useState(false);
  const summary = getRowSummary(row, props.format, props.showsParent);
  const { locale } = props.format;
  const { colors } = useTheme();
  const left = LEADING_PADDING + depth * spacing.indent;
  const isSelecting = selectionMode !== 'none';
  const testID = `outline.row.${row.id}`;

  /** The release that ends a swipe is not a press. */
  function runAction(action: RowAction): void {
    if (!isSwiping) props.onAction(action, row);
  }

  const longPressProps = {
    delayLongPress: LONG_PRESS_DELAY_MS,
    onLongPress: canEdit ? () => runAction('select') : undefined,
  };

  return (
    <DisplacedRow offsetY={props.offsetY} opacity={props.opacity}>
      <SwipeableRow
        isEnabled={canEdit && !isSelecting}
        checked={row.checked}
        isSwiping={isSwiping}
        onSwipingChange={setIsSwiping}
        onToggleChecked={() => props.onAction('toggleChecked', row)}
        onDelete={() => props.onAction('delete', row)}
      >
        <View style={[styles.row, { paddingLeft: left }]} testID={testID}>
          <IndentGuides depth={depth} />
          {isSelected && (
            <View style={[styles.selection, { left, backgroundColor: colors.tintBackground }]} />
          )}
          {props.isHighlighted && (
            <FadingHighlight
              key={`highlight:${row.id}`}
              durationMs={HIGHLIGHT_DURATION_MS}
              style={{ left }}
              testID="outline.remote-highlight"
            />
          )}

          {selectionMode === 'multiple' ? (
            <Pressable
              role="checkbox"
              label={`Select ${row.title}`}
              aria-checked={isSelected}
              onPress={() => runAction('toggleSelected')}
              style={styles.checkbox}
              testID={`${testID}.select`}
            >
              <CheckMark key={row.id} checked={isSelected} shape="circle" />
            </Pressable>
          ) : (
            // The key stops a recycled row from animating to another item's state.
            <Checkbox
              key={`checkbox:${row.id}`}
              label={row.title}
              checked={row.checked}
              disabled={!canEdit}
              onChange={() => runAction('toggleChecked')}
              style={styles.checkbox}
              testID={`${testID}.checkbox`}
              {...longPressProps}
            />
          )}

          <Pressable
            label={[row.title, summary.subtitle, summary.dependencyText].filter(Boolean).join(', ')}
            aria-selected={isSelecting ? isSelected : undefined}
            accessibilityActions={getAccessibilityActions(canEdit, row.checked)}
            onAccessibilityAction={({ nativeEvent }) =>
              runAction(nativeEvent.actionName as RowAction)
            }
            onPress={() => runAction(isSelecting ? 'toggleSelected' : 'open')}
            style={styles.body}
            testID={`${testID}.open`}
            {...longPressProps}
          >
            <RowTexts row={row} summary={summary} testID={`${testID}.title`} />
          </Pressable>

          {summary.quantityText !== null && (
            <Pressable
              label={`Quantity of ${row.title}: ${summary.quantityText}`}
              disabled={!canEdit}
              dimsWhenDisabled={false}
              onPress={() => runAction(isSelecting ? 'toggleSelected' : 'editQuantity')}
              style={[styles.accessory, row.childCount === 0 && styles.lastAccessory]}
              testID={`${testID}.quantity`}
              {...longPressProps}
            >
              <QuantityBadge text={summary.quantityText} checked={row.checked} />
            </Pressable>
          )}
          {row.childCount > 0 && (
            <Pressable
              label={`Items in ${row.title}: ${formatNumber(row.checkedChildCount, locale)} of ${formatNumber(row.childCount, locale)} done`}
              aria-expanded={isExpanded}
              onPress={() => runAction('toggleExpanded')}
              style={[styles.accessory, styles.lastAccessory]}
              testID={`${testID}.expand`}
              {...longPressProps}
            >
              <ChildCount row={row} isExpanded={isExpanded} />
            </Pressable>
          )}
        </View>
      </SwipeableRow>
    </DisplacedRow>
  );
});

function IndentGuides({ depth }: { depth: number }) {
  const { colors } = useTheme();
  return Array.from({ length: depth }, (_element, level) => (
    <View
      key={level}
      style={[
        styles.guide,
        {
          left: spacing.page + size.checkbox / 2 + level * spacing.indent,
          backgroundColor: colors.separator,
        },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  row: { minHeight: size.row, flexDirection: 'row', paddingRight: spacing.page },
  guide: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  selection: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    right: spacing.sm,
    borderRadius: radius.field,
  },
  checkbox: { width: CHECKBOX_TARGET_WIDTH, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  accessory: {
    minWidth: size.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: spacing.sm,
  },
  // The touch target extends over the page margin.
  lastAccessory: { marginRight: -spacing.page, paddingRight: spacing.page, minWidth: 56 },
});
