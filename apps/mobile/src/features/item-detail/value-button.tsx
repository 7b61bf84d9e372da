import { formatAttributeValue } from '@planner/core/numbers/format-value';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useServices } from '../../services/services-context';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { size, spacing } from '../../ui/tokens';
import { getPlaceholder, type EditorProps } from './editor-props';

interface ValueButtonProps {
  editor: EditorProps;
  isExpanded: boolean;
  onToggle: () => void;
}

/** Shows a value that is picked, and opens or closes its picker. */
export function ValueButton({ editor, isExpanded, onToggle }: ValueButtonProps): ReactNode {
  const { def, label, value, canEdit, testID } = editor;
  const { locale } = useServices();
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
        onToggle();
      }}
      style={styles.button}
      testID={`${testID}.button`}
    >
      <Text color={isExpanded ? 'tint' : collapsedColor} style={styles.text}>
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: size.row, justifyContent: 'center', paddingVertical: spacing.sm },
  text: { textAlign: 'right' },
});
