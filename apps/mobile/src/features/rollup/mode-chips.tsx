import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/chip';
import { spacing } from '../../ui/tokens';
import type { TotalsMode } from './totals-rows';

const MODES: { mode: TotalsMode; label: string }[] = [
  { mode: 'parts', label: 'All parts' },
  { mode: 'stores', label: 'By store' },
  { mode: 'steps', label: 'Ready to do' },
];

interface ModeChipsProps {
  mode: TotalsMode;
  onChange: (mode: TotalsMode) => void;
}

export function ModeChips({ mode: selectedMode, onChange }: ModeChipsProps): ReactNode {
  return (
    <View role="tablist" style={styles.chips}>
      {MODES.map(({ mode, label }) => (
        <Chip
          key={mode}
          role="tab"
          label={label}
          aria-selected={mode === selectedMode}
          variant={mode === selectedMode ? 'filled' : 'neutral'}
          onPress={() => onChange(mode)}
          testID={`totals.mode.${mode}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginHorizontal: spacing.page,
    marginTop: spacing.sm,
    marginBottom: -spacing.sm,
  },
});
