import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { Chip } from '../../ui/chip';
import { spacing } from '../../ui/tokens';
import type { EditorProps } from './editor-props';
import { EditorRow } from './editor-row';

const OPTIONS = [
  { value: true, text: 'Yes' },
  { value: false, text: 'No' },
] as const;

/** Two chips, because a switch cannot show a missing value. Pressing the selected one clears it. */
export function BooleanEditor(editor: EditorProps): ReactNode {
  const { label, value, canEdit, saveValue, testID } = editor;
  const { haptics } = useServices();

  function toggleOption(optionValue: boolean): void {
    haptics.playEffect('selection');
    void saveValue(optionValue === value ? null : optionValue);
  }

  return (
    <EditorRow editor={editor}>
      <View style={styles.options}>
        {OPTIONS.map((option) => (
          <Chip
            key={option.text}
            role="checkbox"
            label={`${label}, ${option.text}`}
            text={option.text}
            aria-checked={option.value === value}
            variant={option.value === value ? 'filled' : 'neutral'}
            disabled={!canEdit}
            dimsWhenDisabled={option.value !== value}
            onPress={() => toggleOption(option.value)}
            testID={`${testID}.${option.value}`}
          />
        ))}
      </View>
    </EditorRow>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm },
});
