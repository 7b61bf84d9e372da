import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Pressable, type PressableProps } from './pressable';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, size, spacing } from './tokens';

interface ButtonProps extends Omit<PressableProps, 'children' | 'feedback'> {
  variant?: 'primary' | 'secondary' | 'plain' | 'danger';
  isCompact?: boolean;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

const TEXT_COLORS = {
  primary: 'textOnTint',
  secondary: 'tint',
  plain: 'tint',
  danger: 'danger',
} as const;

export function Button({
  label,
  variant = 'primary',
  isCompact = false,
  icon: Icon,
  isLoading = false,
  disabled,
  style,
  ...pressableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const textColor = TEXT_COLORS[variant];
  const backgroundColor = {
    primary: colors.tint,
    secondary: colors.tintBackground,
    plain: 'transparent',
    danger: colors.dangerBackground,
  }[variant];
  return (
    <Pressable
      {...pressableProps}
      label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      dimsWhenDisabled={!isLoading}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
    >
      {isLoading && <ActivityIndicator color={colors[textColor]} />}
      {!isLoading && Icon && <Icon size={isCompact ? 18 : 20} color={colors[textColor]} />}
      <Text
        variant={isCompact ? 'label' : 'body'}
        weight="semibold"
        color={textColor}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
  },
  compact: { minHeight: size.touchTarget, paddingHorizontal: spacing.lg, borderRadius: 12 },
  label: { flexShrink: 1, textAlign: 'center' },
});
