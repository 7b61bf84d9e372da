import type { AttributeDef } from '@planner/core/model/types';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../services/services-context';
import { CardSeparator } from '../../ui/card';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { durationMs, shadow, spacing } from '../../ui/tokens';
import { AttributeIcon } from './attribute-icon';
import { describeAttribute } from './attribute-wording';
import { getShiftDirection } from './reorder-geometry';
import type { AttributeDrag } from './use-attribute-drag';

/** Below the distance at which the scroll view or the sheet would take the touch. */
const DRAG_THRESHOLD = 2;

interface AttributeRowProps {
  def: AttributeDef;
  index: number;
  rowCount: number;
  canEdit: boolean;
  attributeDrag: AttributeDrag;
  onOpen: () => void;
  onDrop: (toIndex: number) => void;
  /** The screen reader's alternative to a drag. */
  onMove: (toIndex: number) => void;
}

export function AttributeRow(props: AttributeRowProps): ReactNode {
  const { def, index, rowCount, canEdit, attributeDrag, onOpen, onDrop, onMove } = props;
  const { drag, storeHeight, getHeights, startDrag, moveDrag, endDrag } = attributeDrag;
  const { colors } = useTheme();
  const locale = useServices().locale.languageTag;
  const defId = def.id;

  const gesture = usePanGesture({
    activeOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onActivate() {
      'worklet';
      startDrag(index);
    },
    onUpdate({ translationY }) {
      'worklet';
      moveDrag(translationY);
    },
    onDeactivate({ canceled }) {
      'worklet';
      const toIndex = endDrag(canceled);
      if (toIndex !== null) scheduleOnRN(onDrop, toIndex);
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

  const description = describeAttribute(def, locale);
  const isLast = index === rowCount - 1;
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
    ...(isLast ? [] : [{ name: 'moveDown', label: 'Move down' }]),
  ];

  return (
    <Animated.View
      style={rowStyle}
      onLayout={(event) => storeHeight(defId, event.nativeEvent.layout.height)}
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
      {canEdit && rowCount > 1 && (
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
