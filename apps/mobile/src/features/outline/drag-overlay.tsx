import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { useTheme } from '../../ui/theme';
import { radius, shadow, spacing } from '../../ui/tokens';
import type { DragPosition } from './use-row-drag';

const DOT_SIZE = 10;

interface DragOverlayProps {
  position: DerivedValue<DragPosition | null>;
  /** The drawn depth of the lifted row. */
  depth: number;
  maxDepth: number;
  /** The content of the lifted row. */
  children: ReactNode;
}

/** The lifted row and the drop indicator, drawn over the list. */
export function DragOverlay({ position, depth, maxDepth, children }: DragOverlayProps): ReactNode {
  const { colors } = useTheme();

  const rowStyle = useAnimatedStyle(() => {
    const current = position.get();
    const indent = depth * spacing.indent + (current?.translationX ?? 0);
    return {
      opacity: current ? 1 : 0,
      left: spacing.sm + Math.min(Math.max(indent, 0), maxDepth * spacing.indent),
      transform: [{ translateY: current?.rowTop ?? 0 }],
    };
  });
  const indicatorStyle = useAnimatedStyle(() => {
    const current = position.get();
    return {
      opacity: current?.target ? 1 : 0,
      left: spacing.page + Math.min(current?.target?.depth ?? 0, maxDepth) * spacing.indent,
      transform: [{ translateY: (current?.indicatorTop ?? 0) - DOT_SIZE / 2 }],
    };
  });

  return (
    <View aria-hidden style={styles.overlay}>
      <Animated.View
        style={[styles.row, { backgroundColor: colors.raisedSurface }, rowStyle]}
        testID="outline.lifted-row"
      >
        {children}
      </Animated.View>
      <Animated.View style={[styles.indicator, indicatorStyle]} testID="outline.drop-indicator">
        <View
          style={[styles.dot, { borderColor: colors.tint, backgroundColor: colors.background }]}
        />
        <View style={[styles.line, { backgroundColor: colors.tint }]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  row: {
    position: 'absolute',
    top: 0,
    right: spacing.sm,
    borderRadius: radius.field,
    boxShadow: shadow.floating,
  },
  indicator: {
    position: 'absolute',
    top: 0,
    right: spacing.page,
    flexDirection: 'row',
    alignItems: 'center',
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill, borderWidth: 2 },
  line: { flex: 1, height: 2, borderRadius: radius.pill },
});
