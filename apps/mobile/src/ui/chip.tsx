import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useControlBackground } from './background-context';
import { Pressable, type PressableProps } from './pressable';
import { Text } from './text';
import { useTheme } from './theme';
import { COMPACT_FONT_SCALE, radius, size, spacing } from './tokens';

interface ChipProps extends Omit<PressableProps, 'children' | 'feedback'> {
  /** The visible text, where it is shorter than `label`. */
  text?: string;
  icon?: LucideIcon;
  /** `tinted` marks an active option, `filled` the selected one of several, `outlined` a blank. */
  variant?: 'neutral' | 'outlined' | 'tinted' | 'filled';
  /** Has less padding, for a row of chips that grow to fill it. */
  isDense?: boolean;
}

const TEXT_COLORS = {
  neutral: 'secondaryText',
  outlined: 'secondaryText',
  tinted: 'tint',
  filled: 'textOnTint',
} as const;

export function Chip({
  text,
  icon: Icon,
  variant = 'neutral',
  isDense = false,
  style,
  ...props
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const controlBackground = useControlBackground();
  const backgroundColor = {
    neutral: controlBackground,
    outlined: 'transparent',
    tinted: colors.tintBackground,
    filled: colors.tint,
  }[variant];
  return (
    <Pressable {...props} style={[styles.target, style]}>
      <View
        style={[
          styles.chip,
          isDense && styles.dense,
          { backgroundColor },
          variant === 'outlined' && [styles.outlined, { borderColor: colors.separator }],
        ]}
      >
        {Icon && <Icon size={15} color={colors[TEXT_COLORS[variant]]} />}
        <Text
          variant="label"
          weight={variant === 'tinted' || variant === 'filled' ? 'semibold' : 'medium'}
          color={TEXT_COLORS[variant]}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.text}
        >
          {text ?? props.label}
        </Text>
      </View>
    </Pressable>
  );
}

interface RadioChipProps extends Omit<ChipProps, 'role' | 'variant'> {
  isSelected: boolean;
}

/** One option of a `radiogroup`. */
export function RadioChip({ isSelected, ...props }: RadioChipProps): ReactNode {
  const variant = isSelected ? 'filled' : 'neutral';
  return <Chip {...props} role="radio" aria-checked={isSelected} variant={variant} />;
}

const styles = StyleSheet.create({
  target: { minHeight: size.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minWidth: size.touchTarget,
    minHeight: 34,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  outlined: { borderWidth: 1 },
  dense: { paddingHorizontal: spacing.sm },
  text: { flexShrink: 1, fontSize: 14 },
});
