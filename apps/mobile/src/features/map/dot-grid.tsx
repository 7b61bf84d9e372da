import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import type { Size } from './geometry';

const DOT_SPACING = 20;

interface DotGridProps {
  viewport: Size;
  x: SharedValue<number>;
  y: SharedValue<number>;
}

/** Moves with the map. It is one cell larger than the viewport on each side and wraps around. */
export function DotGrid({ viewport, x, y }: DotGridProps): ReactNode {
  const { colors } = useTheme();
  const patternId = useId();
  const width = viewport.width + 2 * DOT_SPACING;
  const height = viewport.height + 2 * DOT_SPACING;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() % DOT_SPACING }, { translateY: y.get() % DOT_SPACING }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.grid, animatedStyle]}>
      <Svg width={width} height={height}>
        <Defs>
          <Pattern
            id={patternId}
            width={DOT_SPACING}
            height={DOT_SPACING}
            patternUnits="userSpaceOnUse"
          >
            <Circle cx={DOT_SPACING / 2} cy={DOT_SPACING / 2} r={1.1} fill={colors.separator} />
          </Pattern>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${patternId})`} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  grid: { position: 'absolute', left: -DOT_SPACING, top: -DOT_SPACING, pointerEvents: 'none' },
});
