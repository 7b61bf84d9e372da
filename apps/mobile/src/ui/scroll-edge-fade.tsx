import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from './theme';
import { spacing } from './tokens';

const FADE_LENGTH = spacing.lg;

const GRADIENT_VECTORS = {
  bottom: { x1: 0, y1: 0, x2: 0, y2: 1 },
  left: { x1: 1, y1: 0, x2: 0, y2: 0 },
  right: { x1: 0, y1: 0, x2: 1, y2: 0 },
};

/**
 * Fades out an edge of the scroll view that precedes it, and takes no space. For `left` and `right`
 * the two need a parent of their own.
 */
export function ScrollEdgeFade({
  edge = 'bottom',
}: {
  edge?: keyof typeof GRADIENT_VECTORS;
}): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.fade, styles[edge]]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} {...GRADIENT_VECTORS[edge]}>
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { pointerEvents: 'none' },
  bottom: { height: FADE_LENGTH, marginTop: -FADE_LENGTH },
  left: { position: 'absolute', top: 0, bottom: 0, left: 0, width: FADE_LENGTH },
  right: { position: 'absolute', top: 0, bottom: 0, right: 0, width: FADE_LENGTH },
});
