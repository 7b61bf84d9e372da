import { getRecentValue } from '@planner/client/queries/attribute-values';
import {
  formatCalendarDate,
  toCalendarDate,
  toLocalDate,
} from '@planner/core/numbers/calendar-date';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalQuery } from '../../data/use-local-query';
import { useServices } from '../../services/services-context';
import { Chip } from '../../ui/chip';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import type { EditorProps } from './editor-props';
import { EditorRow } from './editor-row';
import { ValueButton } from './value-button';

// The inline picker on iOS reports no change when the date at which it starts is pressed.
const SHORTCUTS = [
  { id: 'today', label: 'Today', dayOffset: 0 },
  { id: 'tomorrow', label: 'Tomorrow', dayOffset: 1 },
] as const;

function addDays(date: Date, dayCount: number): string {
  const shiftedDate = new Date(date);
  shiftedDate.setDate(date.getDate() + dayCount);
  return toCalendarDate(shiftedDate);
}

function getDateFromToday(dayOffset: number): string {
  return addDays(new Date(), dayOffset);
}

export function DateEditor(editor: EditorProps): ReactNode {
  return (
    <EditorRow
      editor={editor}
      isClearable={editor.value !== null}
      accessory={editor.isExpanded && <DateOptions {...editor} />}
    >
      <NextDayChip {...editor} />
      <ValueButton editor={editor} />
    </EditorRow>
  );
}

function NextDayChip({
  label,
  value,
  precedingValue,
  canEdit,
  setIsExpanded,
  saveValue,
  testID,
}: EditorProps) {
  const { haptics, locale } = useServices();
  if (!canEdit || value !== null || typeof precedingValue !== 'string') return null;
  const date = addDays(toLocalDate(precedingValue), 1);
  return (
    <Chip
      variant="tinted"
      text="Next day"
      label={`Set ${label} to ${formatCalendarDate(date, locale.languageTag)}`}
      onPress={() => {
        haptics.playEffect('selection');
        setIsExpanded(false);
        void saveValue(date);
      }}
      testID={`${testID}.next-day`}
    />
  );
}

function DateOptions({ def, value, setIsExpanded, saveValue, testID }: EditorProps) {
  const { DatePicker, locale } = useServices();
  const { colors } = useTheme();
  const { data: recentValue } = useLocalQuery({
    queryKey: ['recentValue', def.rootId, def.id],
    queryFn: (database) => getRecentValue(database, def),
    ignoresDataChanges: true,
  });
  if (recentValue === undefined) return null;

  // The dates of a trip are near each other, so an empty field starts at the one used last.
  const isRecentDateUsed =
    value === null && typeof recentValue === 'string' && recentValue > getDateFromToday(1);
  const recentDate = isRecentDateUsed ? recentValue : null;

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
        {recentDate !== null && (
          <Chip
            label={formatCalendarDate(recentDate, locale.languageTag)}
            variant="tinted"
            onPress={() => selectDate(recentDate)}
            testID={`${testID}.recent`}
          />
        )}
      </View>
      <DatePicker
        value={value === null ? recentDate : String(value)}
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
