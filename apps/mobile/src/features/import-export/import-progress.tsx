import { formatNumber } from '@planner/core/numbers/format-number';
import { formatCount } from '@planner/core/text/format-count';
import Import from 'lucide-react-native/icons/import';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { useHiddenBusyIndicator } from '../../ui/busy-indicator';
import { EmptyState } from '../../ui/empty-state';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

export function ReadingIndicator(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.reading} testID="import.reading">
      <ActivityIndicator color={colors.secondaryText} />
      <Text role="status" color="secondaryText">
        Reading…
      </Text>
    </View>
  );
}

interface ImportProgressProps {
  fraction: number;
  itemCount: number;
}

export function ImportProgress({ fraction, itemCount }: ImportProgressProps): ReactNode {
  const { languageTag } = useServices().locale;
  useHiddenBusyIndicator();
  const storedText = formatNumber(Math.round(fraction * itemCount), languageTag);
  return (
    <EmptyState icon={Import} title="Importing…" message="Keep the app open until it's done.">
      <View style={styles.progress}>
        <ProgressBar fraction={fraction} label="Import progress" testID="import.progress" />
        <Text variant="label" color="secondaryText" isTabular style={styles.count}>
          {storedText} of {formatCount(itemCount, 'item', languageTag)}
        </Text>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  reading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  progress: { width: '100%', maxWidth: 280, gap: spacing.md },
  count: { textAlign: 'center' },
});
