import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { getTintedBackground, useTheme } from './theme';
import { COMPACT_FONT_SCALE, radius, spacing } from './tokens';

interface BadgeProps {
  text: string;
  color?: 'tint' | 'secondaryText' | 'warning';
  icon?: LucideIcon;
  testID?: string;
}

export function Badge({ text, color = 'tint', icon: Icon, testID }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor =
    color === 'secondaryText' ? colors.controlBackground : getTintedBackground(colors[color]);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {Icon && <Icon size={14} color={colors[color]} />}
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        isTabular
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.text}
        testID={testID}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 28,
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.badge,
  },
  text: { flexShrink: 1 },
});
