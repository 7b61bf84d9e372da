import { createOptionSchema } from '@planner/core/attributes/def-form-schemas';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUnsavedTextGuard } from '../../forms/unsaved-text-guard';
import { parseTrimmedText, useAutosavedField } from '../../forms/use-autosaved-field';
import { useFlushOnExit } from '../../forms/use-flush-on-exit';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useRowLimit } from '../../ui/use-row-limit';
import { InputRow } from './input-row';
import type { AttributeActions } from './use-attribute-actions';

const INITIAL_ROW_LIMIT = 50;

interface OptionsProps {
  options: string[];
  actions: AttributeActions;
}

export function OptionsCard({ options, actions }: OptionsProps): ReactNode {
  const { rowLimit, moreRow } = useRowLimit(
    options.length,
    INITIAL_ROW_LIMIT,
    'attribute.options.more',
  );
  return (
    <Card
      title="Options"
      footer="Renaming an option changes it on every item."
      testID="attribute.options"
    >
      {options.slice(0, rowLimit).map((option) => (
        <OptionRow key={option} option={option} options={options} actions={actions} />
      ))}
      {moreRow}
      <NewOptionRow options={options} actions={actions} />
    </Card>
  );
}

function OptionRow({ option, options, actions }: OptionsProps & { option: string }) {
  const field = useAutosavedField({
    value: option,
    storedText: option,
    parseText: (text) =>
      parseTrimmedText(createOptionSchema(options.filter((other) => other !== option)), text),
    saveValue: (newOption) => actions.changeOption(option, newOption),
    // A rename changes the row's key, which would unmount the focused input.
    savesWhileTyping: false,
  });
  // Removing the row would flush a pending rename, which adds the option again.
  const hasPendingRename = field.text !== option && field.error === null;
  return (
    <InputRow
      {...field.inputProps}
      label={`Option ${option}`}
      error={field.error}
      trailing={
        <IconButton
          icon={CircleMinus}
          iconSize={20}
          color="danger"
          label={`Remove ${option}`}
          disabled={hasPendingRename}
          onPress={() => void actions.removeOption(option)}
          style={styles.removeButton}
          testID={`attribute.option.${option}.remove`}
        />
      }
      testID={`attribute.option.${option}`}
    />
  );
}

function NewOptionRow({ options, actions }: OptionsProps) {
  const { colors } = useTheme();
  const [text, setText] = useState('');
  const [isErrorShown, setIsErrorShown] = useState(false);
  const result = text.trim() === '' ? null : parseTrimmedText(createOptionSchema(options), text);
  useUnsavedTextGuard(Boolean(result?.error));

  async function addOption(): Promise<void> {
    setIsErrorShown(true);
    if (result?.error !== null) return;
    setText('');
    if (!(await actions.changeOption(null, result.value))) setText(text);
  }
  useFlushOnExit(addOption);

  return (
    <InputRow
      label="Add option"
      placeholder="Add option"
      placeholderTextColor={colors.tint}
      leading={<Plus size={20} color={colors.tint} />}
      value={text}
      error={isErrorShown ? result?.error : null}
      returnKeyType="next"
      submitBehavior="submit"
      onChangeText={(newText) => {
        setText(newText);
        setIsErrorShown(false);
      }}
      onSubmitEditing={() => void addOption()}
      onBlur={() => void addOption()}
      testID="attribute.new-option"
    />
  );
}

const styles = StyleSheet.create({
  removeButton: { marginHorizontal: -spacing.md },
});
