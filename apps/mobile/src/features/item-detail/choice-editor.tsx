import { formatNumber } from '@planner/core/numbers/format-number';
import { foldText } from '@planner/core/text/fold-text';
import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { Chip, RadioChip } from '../../ui/chip';
import { SearchField } from '../../ui/search-field';
import { spacing } from '../../ui/tokens';
import type { EditorProps } from './editor-props';
import { EditorRow } from './editor-row';
import { ValueButton } from './value-button';

/** A choice with more options gets a search field. */
const MAX_SHOWN_OPTION_COUNT = 24;

export function ChoiceEditor(editor: EditorProps): ReactNode {
  const { haptics } = useServices();

  function selectOption(option: string): void {
    haptics.playEffect('selection');
    editor.setIsExpanded(false);
    void editor.saveValue(option);
  }

  return (
    <EditorRow
      editor={editor}
      isClearable={editor.value !== null}
      accessory={editor.isExpanded && <OptionPicker editor={editor} onSelect={selectOption} />}
    >
      <ValueButton editor={editor} />
    </EditorRow>
  );
}

interface OptionPickerProps {
  editor: EditorProps;
  onSelect: (option: string) => void;
}

function OptionPicker({ editor: { def, label, value, testID }, onSelect }: OptionPickerProps) {
  const router = useRouter();
  const locale = useServices().locale.languageTag;
  const [searchText, setSearchText] = useState('');
  const foldedSearchText = foldText(searchText.trim());
  const options = def.options.filter((option) => foldText(option).includes(foldedSearchText));
  return (
    <View style={styles.picker}>
      {def.options.length > MAX_SHOWN_OPTION_COUNT && (
        <SearchField
          label={`Search ${formatNumber(def.options.length, locale)} options`}
          value={searchText}
          onChangeText={setSearchText}
          testID={`${testID}.search`}
        />
      )}
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.slice(0, MAX_SHOWN_OPTION_COUNT).map((option) => (
          <RadioChip
            key={option}
            label={option}
            isSelected={option === value}
            onPress={() => onSelect(option)}
            testID={`${testID}.option.${option}`}
          />
        ))}
        <Chip
          variant="tinted"
          icon={Pencil}
          label={def.options.length === 0 ? 'Add options' : 'Edit options'}
          text={def.options.length === 0 ? undefined : 'Edit'}
          onPress={() =>
            router.navigate({
              pathname: '/sheets/attribute',
              params: { rootId: def.rootId, defId: def.id },
            })
          }
          testID={`${testID}.edit-options`}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
