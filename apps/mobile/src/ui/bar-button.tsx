import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Pressable } from './pressable';
import { Text } from './text';
import { useTheme } from './theme';
import { COMPACT_FONT_SCALE, size, spacing } from './tokens';

export interface BarButtonProps {
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  testID?: string;
}

/** A text button in a top bar or a sheet's header. */
export function BarButton({
  isPrimary,
  isLoading = false,
  disabled,
  ...props
}: BarButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      {...props}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={styles.button}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.tint} />
      ) : (
        <Text
          color="tint"
          weight={isPrimary ? 'semibold' : 'regular'}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {props.label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: size.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
});
