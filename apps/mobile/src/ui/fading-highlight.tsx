import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';

interface FadingHighlightProps {
  durationMs: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Tints its parent row from the moment it mounts, then fades out. */
export function FadingHighlight({ durationMs, style, testID }: FadingHighlightProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Animated.View
      style={[
        styles.highlight,
        {
          backgroundColor: colors.tintBackground,
          animationName: { '0%': { opacity: 1 }, '60%': { opacity: 1 }, '100%': { opacity: 0 } },
          animationDuration: durationMs,
          animationFillMode: 'forwards',
        },
        style,
      ]}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({
  highlight: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    left: spacing.sm,
    right: spacing.sm,
    borderRadius: radius.field,
  },
});
