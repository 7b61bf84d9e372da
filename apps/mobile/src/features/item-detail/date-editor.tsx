import { toCalendarDate } from '@planner/core/numbers/calendar-date';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { Chip } from '../../ui/chip';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import type { EditorProps } from './editor-props';
import { EditorRow } from './editor-row';
import { ValueButton } from './value-button';

// The inline picker on iOS starts at today, and reports no change when today is pressed.
const SHORTCUTS = [
  { id: 'today', label: 'Today', dayOffset: 0 },
  { id: 'tomorrow', label: 'Tomorrow', dayOffset: 1 },
] as const;

function getDateFromToday(dayOffset: number): string {
  const date = new Date();
  date.setDate(date.getDate() + dayOffset);
  return toCalendarDate(date);
}

export function DateEditor(editor: EditorProps): ReactNode {
  return (
    <EditorRow
      editor={editor}
      isClearable={editor.value !== null}
      accessory={editor.isExpanded && <DateOptions {...editor} />}
    >
      <ValueButton editor={editor} />
    </EditorRow>
  );
}

function DateOptions({ value, setIsExpanded, saveValue, testID }: EditorProps) {
  const { DatePicker } = useServices();
  const { colors } = useTheme();

  function selectDate(date: string): void {
    setIsExpanded(false);
    void saveValue(date);
  }

  return (
    <>
      <View style={styles.shortcuts}>
        {SHORTCUTS.map(({ id, label, dayOffset }) => (
          <Chip
            key={id}
            label={label}
            variant="tinted"
            onPress={() => selectDate(getDateFromToday(dayOffset))}
            testID={`${testID}.${id}`}
          />
        ))}
      </View>
      <DatePicker
        value={value === null ? null : String(value)}
        tintColor={colors.tint}
        onSelect={(date) => void saveValue(date)}
        onDismiss={() => setIsExpanded(false)}
        testID={`${testID}.picker`}
      />
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
