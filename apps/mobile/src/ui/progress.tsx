import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from './theme';
import { durationMs, radius } from './tokens';

interface ProgressProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  testID?: string;
}

function getProgressAccessibilityProps({ fraction, label, testID }: ProgressProps) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
    testID,
  } as const;
}

export function ProgressBar(props: ProgressProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      {...getProgressAccessibilityProps(props)}
      style={[styles.track, { backgroundColor: colors.separator }]}
    >
      <Animated.View
        style={[
          styles.fill,
          {
            width: `${props.fraction * 100}%`,
            backgroundColor: colors.tint,
            transitionProperty: 'width',
            transitionDuration: isMotionReduced ? 0 : durationMs.medium,
          },
        ]}
      />
    </View>
  );
}

const RING_SIZE = 22;
const RING_STROKE_WIDTH = 3;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING_CIRCLE = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: RING_STROKE_WIDTH,
  fill: 'none',
};

export function ProgressRing(props: ProgressProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View {...getProgressAccessibilityProps(props)} style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...RING_CIRCLE} stroke={colors.separator} />
        {props.fraction > 0 && (
          <Circle
            {...RING_CIRCLE}
            stroke={colors.tint}
            strokeLinecap="round"
            strokeDasharray={[props.fraction * RING_CIRCUMFERENCE, RING_CIRCUMFERENCE]}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill },
  ring: { width: RING_SIZE, height: RING_SIZE, transform: [{ rotate: '-90deg' }] },
});
