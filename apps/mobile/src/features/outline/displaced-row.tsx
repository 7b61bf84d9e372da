import type { PropsWithChildren, ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { durationMs } from '../../ui/tokens';
import type { RowDisplacement } from './drag-geometry';

type DisplacedRowProps = PropsWithChildren<RowDisplacement & { testID?: string }>;

/** Draws a row as a drag displaces it. The list's layout stays the same. */
export function DisplacedRow({ offsetY, opacity, children, testID }: DisplacedRowProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  // After a drop the new layout replaces the offset, so a transition would move the row twice.
  const isAnimated = offsetY !== null && !isMotionReduced;
  return (
    <Animated.View
      style={{
        opacity,
        transform: [{ translateY: offsetY ?? 0 }],
        transitionProperty: 'transform',
        transitionDuration: isAnimated ? durationMs.short : 0,
      }}
      testID={testID}
    >
      {children}
    </Animated.View>
  );
}
