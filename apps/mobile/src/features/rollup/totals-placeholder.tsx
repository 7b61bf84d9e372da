import Calculator from 'lucide-react-native/icons/calculator';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { Button } from '../../ui/button';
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

interface TotalsEmptyStateProps {
  /** Undefined for a viewer. */
  onAddItems: (() => void) | undefined;
}

export function TotalsEmptyState({ onAddItems }: TotalsEmptyStateProps): ReactNode {
  return (
    <EmptyState
      icon={Calculator}
      title="Nothing to add up yet"
      message="Quantities and prices add up here, however deep the items nest."
      testID="totals.empty"
    >
      {onAddItems && (
        <Button
          label="Add items"
          icon={Plus}
          variant="secondary"
          isCompact
          onPress={onAddItems}
          testID="totals.addItems"
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', gap: spacing.md, padding: spacing.xxl * 2 },
});
