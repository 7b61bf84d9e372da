import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { EmptyState } from '../../ui/empty-state';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { durationMs, spacing } from '../../ui/tokens';

/** A list of ordinary size has its totals before the indicator appears. */
const INDICATOR_DELAY_MS = 400;

const DELAYED_FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDelay: INDICATOR_DELAY_MS,
  animationDuration: durationMs.medium,
  animationFillMode: 'backwards',
} as const;

export function TotalsLoadingState(): ReactNode {
  const { colors } = useTheme();
  return (
    <Animated.View style={[styles.loading, DELAYED_FADE_IN]} testID="totals.loading">
      <ActivityIndicator color={colors.tint} />
      <Text variant="label" color="secondaryText">
        Adding it all up
      </Text>
    </Animated.View>
  );
}

export function TotalsEmptyState({ canEdit }: { canEdit: boolean }): ReactNode {
  return (
    <EmptyState
      icon={Calculator}
      title="Nothing to add up yet"
      message={
        canEdit
          ? 'Add items in Outline. Their quantities and prices add up here, however deep they nest.'
          : 'Quantities and prices add up here once this has items.'
      }
      testID="totals.empty"
    />
  );
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', gap: spacing.md, padding: spacing.xxl * 2 },
});
