import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../services/services-context';
import { useTheme } from '../../ui/theme';
import { durationMs, size, spacing } from '../../ui/tokens';

const ACTIVATION_DISTANCE = 20;
const VERTICAL_TOLERANCE = 12;
const CHECK_DISTANCE = 72;
const DELETE_DISTANCE = 120;
/** A swipe that starts this close to a screen edge belongs to the system's back gesture. */
const SYSTEM_EDGE_WIDTH = 32;

function isPastThreshold(translationX: number): boolean {
  'worklet';
  return translationX >= CHECK_DISTANCE || translationX <= -DELETE_DISTANCE;
}

interface SwipeableRowProps {
  isEnabled: boolean;
  checked: boolean;
  /** True from the start of a swipe until the row has slid back. */
  isSwiping: boolean;
  onSwipingChange: (isSwiping: boolean) => void;
  onToggleChecked: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** A swipe to the right toggles `checked`, and a longer one to the left deletes. */
export function SwipeableRow(props: SwipeableRowProps): ReactNode {
  const { isEnabled, checked, isSwiping, onSwipingChange, onToggleChecked, onDelete, children } =
    props;
  const { haptics } = useServices();
  const offset = useSharedValue(0);
  const playThresholdEffect = () => haptics.playEffect('selection');

  const gesture = usePanGesture({
    enabled: isEnabled,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE],
    hitSlop: { horizontal: -SYSTEM_EDGE_WIDTH },
    onActivate: () => scheduleOnRN(onSwipingChange, true),
    onUpdate: ({ translationX }) => {
      if (isPastThreshold(translationX) !== isPastThreshold(offset.get())) {
        scheduleOnRN(playThresholdEffect);
      }
      offset.set(translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && isPastThreshold(translationX)) {
        scheduleOnRN(translationX > 0 ? onToggleChecked : onDelete);
      }
      offset.set(
        withTiming(0, { duration: durationMs.short }, (isFinished) => {
          if (isFinished) scheduleOnRN(onSwipingChange, false);
        }),
      );
    },
  });
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.row}>
        {isSwiping && <SwipeActions offset={offset} checked={checked} />}
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

function SwipeActions({ offset, checked }: { offset: SharedValue<number>; checked: boolean }) {
  const { colors } = useTheme();
  const checkStyle = useAnimatedStyle(() => ({
    width: Math.max(0, offset.get()),
    opacity: isPastThreshold(offset.get()) ? 1 : 0.45,
  }));
  const deleteStyle = useAnimatedStyle(() => ({
    width: Math.max(0, -offset.get()),
    opacity: isPastThreshold(offset.get()) ? 1 : 0.45,
  }));
  const CheckIcon = checked ? Undo2 : Check;
  return (
    <View aria-hidden style={styles.actions}>
      <Animated.View style={[styles.action, { backgroundColor: colors.tint }, checkStyle]}>
        <View style={styles.icon}>
          <CheckIcon size={size.icon} color={colors.textOnTint} />
        </View>
      </Animated.View>
      <Animated.View
        style={[
          styles.action,
          styles.deleteAction,
          { backgroundColor: colors.danger },
          deleteStyle,
        ]}
      >
        <View style={styles.icon}>
          <Trash size={size.icon} color={colors.textOnTint} />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  actions: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  action: { justifyContent: 'center', alignItems: 'flex-start', overflow: 'hidden' },
  deleteAction: { alignItems: 'flex-end' },
  icon: { paddingHorizontal: spacing.page },
});
