import { getValidationError, itemTitleSchema } from '@planner/core/model/field-schemas';
import { generateId } from '@planner/core/model/ids';
import type { ValuesByDefId } from '@planner/core/model/types';
import type { ItemPosition } from '@planner/core/operations/item-position';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type RefObject, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExecute } from '../../data/use-execute';
import { Chip } from '../../ui/chip';
import { InlineError } from '../../ui/inline-error';
import { Pressable } from '../../ui/pressable';
import { TextInput, type TextInputHandle } from '../../ui/text-input';
import { useTheme } from '../../ui/theme';
import { DISABLED_OPACITY, radius, size, spacing } from '../../ui/tokens';

export interface AddTarget {
  parentId: string;
  position: ItemPosition;
  /** Values that every new item gets, such as the aisle of a group. */
  presetValues?: ValuesByDefId;
  /** Describes a target other than the end of the page, as a chip that resets it. */
  label?: string;
}

interface QuickAddBarProps {
  rootId: string;
  target: AddTarget;
  disabled: boolean;
  inputRef: RefObject<TextInputHandle | null>;
  onResetTarget: () => void;
  /** Receives the last item that was added, which the outline scrolls to. */
  onAdded: (itemId: string) => void;
}

/** Adds an item and keeps the keyboard open for the next. */
export function QuickAddBar(props: QuickAddBarProps): ReactNode {
  const { rootId, target, disabled, inputRef, onResetTarget, onAdded } = props;
  const { colors } = useTheme();
  const { executeOperations } = useExecute();
  const [text, setText] = useState('');
  const title = text.trim();
  const error = title === '' ? null : getValidationError(itemTitleSchema, title);

  async function addItem(): Promise<void> {
    if (title === '') return inputRef.current?.blur();
    if (error) return;
    const item = {
      id: generateId(),
      parentId: target.parentId,
      title,
      values: target.presetValues,
    };
    setText('');
    const result = await executeOperations(rootId, [
      { name: 'createItems', args: { items: [item], position: target.position } },
    ]);
    if (result) onAdded(item.id);
    else setText((typedText) => `${title} ${typedText}`.trim());
  }

  return (
    <View style={styles.bar}>
      {target.label !== undefined && (
        <Chip
          variant="tinted"
          icon={X}
          text={target.label}
          label={`${target.label}. Add at the end instead`}
          onPress={onResetTarget}
          style={styles.target}
          testID="quick-add.target"
        />
      )}
      <InlineError message={error} style={styles.error} testID="quick-add.error" />
      <View
        style={[
          styles.field,
          { backgroundColor: colors.controlBackground },
          disabled && styles.disabled,
        ]}
      >
        <TextInput
          ref={inputRef}
          label="Add an item"
          placeholder="Add an item"
          value={text}
          editable={!disabled}
          onChangeText={setText}
          onSubmitEditing={addItem}
          submitBehavior="submit"
          returnKeyType="next"
          style={styles.input}
          testID="quick-add.input"
        />
        <View style={styles.icon}>
          <Plus size={20} color={colors.tint} />
        </View>
        {title !== '' && (
          <Pressable label="Add" onPress={addItem} style={styles.submit} testID="quick-add.submit">
            <View style={[styles.submitTile, { backgroundColor: colors.tint }]}>
              <ArrowUp size={20} strokeWidth={2.5} color={colors.textOnTint} />
            </View>
          </Pressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  target: { alignSelf: 'flex-start' },
  error: { paddingBottom: spacing.sm },
  field: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.field },
  disabled: { opacity: DISABLED_OPACITY },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  input: { flex: 1, minHeight: size.row, paddingLeft: 44, paddingVertical: spacing.sm },
  submit: { width: size.row, height: size.row, alignItems: 'center', justifyContent: 'center' },
  submitTile: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
});
