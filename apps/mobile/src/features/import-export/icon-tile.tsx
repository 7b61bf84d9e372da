import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../ui/theme';
import { size, spacing } from '../../ui/tokens';

export function IconTile({ icon: Icon }: { icon: LucideIcon }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.tintBackground }]}>
      <Icon size={size.icon} color={colors.tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.md,
    borderRadius: 11,
  },
});
