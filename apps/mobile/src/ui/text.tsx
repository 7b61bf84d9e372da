import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme, type ColorName } from './theme';
import { COMPACT_FONT_SCALE, fontWeight, typography } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fontWeight;
  /** Gives all digits one width, for counts and amounts. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'primaryText',
  weight,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? COMPACT_FONT_SCALE : undefined}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontWeight: fontWeight[weight] },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
