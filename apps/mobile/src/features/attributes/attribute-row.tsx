import type { AttributeDef } from '@planner/core/model/types';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../services/services-context';
import { CardSeparator } from '../../ui/card';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { durationMs, shadow, size, spacing } from '../../ui/tokens';
import { AttributeIcon } from './attribute-icon';
import { describeAttribute } from './attribute-wording';
import { getRowDrag, getShiftDirection, getSlotOffset, type RowDrag } from './reorder-geometry';

/** Below the distance at which the scroll view or the sheet would take the touch. */
const DRAG_THRESHOLD = 2;

interface AttributeRowProps {
  def: AttributeDef;
  index: number;
  defIds: string[];
  canEdit: boolean;
  drag: SharedValue<RowDrag | null>;
  heightsByDefId: SharedValue<Record<string, number>>;
  onOpen: () => void;
  onDrop: (toIndex: number) => void;
  /** The screen reader's alternative to a drag. */
  onMove: (toIndex: number) => void;
}

export function AttributeRow(props: AttributeRowProps): ReactNode {
  const { def, index, defIds, canEdit, drag, heightsByDefId, onOpen, onDrop, onMove } = props;
  const { colors } = useTheme();
  const { haptics } = useServices();
  const defId = def.id;
  const playImpact = () => haptics.playEffect('impact');

  function getHeights(): number[] {
    'worklet';
    return defIds.map((id) => heightsByDefId.get()[id] ?? size.row);
  }

  const gesture = usePanGesture({
    activeOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onActivate() {
      'worklet';
      scheduleOnRN(playImpact);
    },
    onUpdate({ translationY }) {
      'worklet';
      drag.set(getRowDrag(getHeights(), index, translationY));
    },
    onDeactivate({ canceled }) {
      'worklet';
      const toIndex = drag.get()?.toIndex ?? index;
      if (canceled || toIndex === index) return drag.set(null);
      drag.set({ fromIndex: index, toIndex, offset: getSlotOffset(getHeights(), index, toIndex) });
      scheduleOnRN(onDrop, toIndex);
    },
    testID: `attributes.row.${defId}.drag`,
  });

  const rowStyle = useAnimatedStyle(() => {
    const currentDrag = drag.get();
    if (currentDrag?.fromIndex === index) {
      return { zIndex: 1, transform: [{ translateY: currentDrag.offset }] };
    }
    const shift = currentDrag
      ? getShiftDirection(currentDrag, index) * (getHeights()[currentDrag.fromIndex] ?? 0)
      : 0;
    return {
      zIndex: 0,
      transform: [{ translateY: withTiming(shift, { duration: durationMs.short }) }],
    };
  });
  const liftStyle = useAnimatedStyle(() => ({ opacity: drag.get()?.fromIndex === index ? 1 : 0 }));

  function storeHeight(height: number): void {
    heightsByDefId.modify((heights) => {
      'worklet';
      return { ...heights, [defId]: height };
    });
  }

  const description = describeAttribute(def);
  const isLast = index === defIds.length - 1;
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
    ...(isLast ? [] : [{ name: 'moveDown', label: 'Move down' }]),
  ];

  return (
    <Animated.View
      style={rowStyle}
      onLayout={(event) => storeHeight(event.nativeEvent.layout.height)}
    >
      {!isLast && (
        <View style={styles.separator}>
          <CardSeparator />
        </View>
      )}
      <Animated.View style={[styles.lift, { backgroundColor: colors.raisedSurface }, liftStyle]} />
      <Pressable
        label={`${def.name}, ${description}`}
        feedback="highlight"
        disabled={!canEdit}
        dimsWhenDisabled={false}
        accessibilityActions={canEdit ? moveActions : []}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
        }
        onPress={onOpen}
        style={styles.row}
        testID={`attributes.row.${defId}`}
      >
        <AttributeIcon def={def} color="tint" />
        <View style={styles.texts}>
          <Text>{def.name}</Text>
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {description}
          </Text>
        </View>
      </Pressable>
      {canEdit && defIds.length > 1 && (
        <GestureDetector gesture={gesture}>
          <View
            aria-hidden
            collapsable={false}
            style={styles.handle}
            testID={`attributes.row.${defId}.handle`}
          >
            <GripHorizontal size={20} color={colors.controlBorder} />
          </View>
        </GestureDetector>
      )}
    </Animated.View>
  );
}

const HANDLE_WIDTH = 52;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: HANDLE_WIDTH,
  },
  texts: { flex: 1, paddingVertical: spacing.sm },
  separator: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  lift: { position: 'absolute', inset: 0, boxShadow: shadow.floating, pointerEvents: 'none' },
  handle: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
