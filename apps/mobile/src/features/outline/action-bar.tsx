import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { shadow, spacing } from '../../ui/tokens';

export interface BarAction {
  /** The button has the testID `action-bar.${id}`. */
  id: string;
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Replaces the add bar while rows are selected. */
export function ActionBar({ actions }: { actions: BarAction[] }): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <View
      role="toolbar"
      style={[styles.bar, { backgroundColor: isDark ? colors.controlBackground : colors.surface }]}
      testID="action-bar"
    >
      {actions.map(({ id, label, icon: Icon, isDestructive, disabled, onPress }) => {
        const color = isDestructive ? 'danger' : 'primaryText';
        return (
          <Pressable
            key={id}
            label={label}
            disabled={disabled}
            onPress={onPress}
            style={styles.button}
            testID={`action-bar.${id}`}
          >
            <Icon size={21} color={colors[color]} />
            <Text
              variant="caption"
              weight="medium"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: 20,
    boxShadow: shadow.floating,
  },
  button: { flex: 1, height: 60, alignItems: 'center', justifyContent: 'center', gap: 3 },
  label: { fontSize: 12, lineHeight: 16 },
});
