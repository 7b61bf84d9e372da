import type { OutlineRow } from '@planner/client/queries/outline-rows';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Checkbox, CheckMark } from '../../ui/checkbox';
import { Pressable } from '../../ui/pressable';
import { useTheme } from '../../ui/theme';
import { radius, size, spacing } from '../../ui/tokens';
import { LONG_PRESS_DELAY_MS } from './drag-geometry';
import { getAccessibilityActions, type RowAction } from './row-actions';
import { ChildCount, QuantityBadge, RowTexts } from './row-content';
import { getRowSummary, type RowFormat } from './row-summary';
import type { SelectionMode } from './use-selection';
import { HIGHLIGHT_DURATION_MS } from './use-remote-highlights';
import { SwipeableRow } from './swipeable-row';

const CHECKBOX_TARGET_WIDTH = size.checkbox + 2 * spacing.md;
const LEADING_PADDING = spacing.page - spacing.md;

interface ItemRowProps {
  row: OutlineRow;
  depth: number;
  format: RowFormat;
  showsParent: boolean;
  canEdit: boolean;
  selectionMode: SelectionMode;
  isExpanded: boolean;
  isSelected: boolean;
  isDragged: boolean;
  isHighlighted: boolean;
  onAction: (action: RowAction, row: OutlineRow) => void;
}

/** Every prop keeps its identity while the row is unchanged, so checking one row renders no other. */
export const ItemRow = memo(function ItemRow(props: ItemRowProps) {
  const { row, depth, canEdit, selectionMode, isExpanded, isSelected, onAction } = props;
  const summary = getRowSummary(row, props.format, props.showsParent);
  const isSelecting = selectionMode !== 'none';
  const testID = `outline.row.${row.id}`;
  const longPressProps = {
    delayLongPress: LONG_PRESS_DELAY_MS,
    onLongPress: canEdit ? () => onAction('select', row) : undefined,
  };

  return (
    <SwipeableRow
      isEnabled={canEdit && !isSelecting}
      checked={row.checked}
      onToggleChecked={() => onAction('toggleChecked', row)}
      onDelete={() => onAction('delete', row)}
    >
      <View
        style={[
          styles.row,
          { paddingLeft: LEADING_PADDING + depth * spacing.indent },
          props.isDragged && styles.dragged,
        ]}
        testID={testID}
      >
        <IndentGuides depth={depth} />
        {isSelected && <RowHighlight depth={depth} />}
        {props.isHighlighted && <RowHighlight key={row.id} depth={depth} isFading />}

        {selectionMode === 'multiple' ? (
          <Pressable
            role="checkbox"
            label={`Select ${row.title}`}
            aria-checked={isSelected}
            onPress={() => onAction('toggleSelected', row)}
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
            onChange={() => onAction('toggleChecked', row)}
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
            onAction(nativeEvent.actionName as RowAction, row)
          }
          onPress={() => onAction(isSelecting ? 'toggleSelected' : 'open', row)}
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
            onPress={() => onAction(isSelecting ? 'toggleSelected' : 'editQuantity', row)}
            style={[styles.accessory, row.childCount === 0 && styles.lastAccessory]}
            testID={`${testID}.quantity`}
            {...longPressProps}
          >
            <QuantityBadge text={summary.quantityText} checked={row.checked} />
          </Pressable>
        )}
        {row.childCount > 0 && (
          <Pressable
            label={`Items in ${row.title}: ${row.checkedChildCount} of ${row.childCount} done`}
            aria-expanded={isExpanded}
            onPress={() => onAction('toggleExpanded', row)}
            style={[styles.accessory, styles.lastAccessory]}
            testID={`${testID}.expand`}
            {...longPressProps}
          >
            <ChildCount row={row} isExpanded={isExpanded} />
          </Pressable>
        )}
      </View>
    </SwipeableRow>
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

function RowHighlight({ depth, isFading = false }: { depth: number; isFading?: boolean }) {
  const { colors } = useTheme();
  return (
    <Animated.View
      style={[
        styles.highlight,
        { left: LEADING_PADDING + depth * spacing.indent, backgroundColor: colors.tintBackground },
        isFading && {
          animationName: { '0%': { opacity: 1 }, '60%': { opacity: 1 }, '100%': { opacity: 0 } },
          animationDuration: HIGHLIGHT_DURATION_MS,
          animationFillMode: 'forwards',
        },
      ]}
      testID={isFading ? 'outline.remote-highlight' : undefined}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.row, flexDirection: 'row', paddingRight: spacing.page },
  dragged: { opacity: 0.3 },
  guide: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  highlight: {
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
