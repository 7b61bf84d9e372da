import { formatAttributeValue } from '@planner/core/numbers/format-value';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useServices } from '../../services/services-context';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { size, spacing } from '../../ui/tokens';
import { getPlaceholder, type EditorProps } from './editor-props';
import { useValueLayout } from './editor-row';

/** Shows a value that is picked, and opens or closes its picker. */
export function ValueButton({ editor }: { editor: EditorProps }): ReactNode {
  const { def, label, value, canEdit, isExpanded, setIsExpanded, testID } = editor;
  const { locale } = useServices();
  const valueLayout = useValueLayout();
  const text =
    value === null ? getPlaceholder(editor) : formatAttributeValue(def, value, locale.languageTag);
  const collapsedColor = value === null ? 'secondaryText' : 'primaryText';
  return (
    <Pressable
      label={`${label}, ${text}`}
      aria-expanded={isExpanded}
      disabled={!canEdit}
      dimsWhenDisabled={false}
      onPress={() => {
        Keyboard.dismiss();
        setIsExpanded(!isExpanded);
      }}
      style={[styles.button, editor.heading ? styles.compact : valueLayout]}
      testID={`${testID}.button`}
    >
      <Text color={isExpanded ? 'tint' : collapsedColor} style={styles.text}>
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingVertical: spacing.sm },
  // A heading takes the rest of the row.
  compact: {
    flexShrink: 1,
    minWidth: size.touchTarget,
    minHeight: size.row,
    paddingLeft: spacing.md,
  },
  text: { textAlign: 'right' },
});
