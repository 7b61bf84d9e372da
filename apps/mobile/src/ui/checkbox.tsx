import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Pressable, type PressableProps } from './pressable';
import { useTheme } from './theme';
import { durationMs, radius, size } from './tokens';

interface CheckMarkProps {
  checked: boolean;
  /** A circle marks a selection, a square marks an item as checked. */
  shape?: 'square' | 'circle';
  isMuted?: boolean;
  testID?: string;
}

/** The drawing of a checkbox, for a row that handles the press itself. */
export function CheckMark({
  checked,
  shape = 'square',
  isMuted = false,
  testID,
}: CheckMarkProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const borderRadius = shape === 'square' ? radius.checkbox : size.checkbox / 2;
  return (
    <View style={styles.mark} testID={testID}>
      <View
        style={[
          styles.border,
          { borderRadius, borderColor: colors.controlBorder },
          isMuted && styles.muted,
          checked && styles.hidden,
        ]}
      />
      <Animated.View
        style={[
          styles.fill,
          {
            borderRadius,
            backgroundColor: isMuted ? colors.controlBorder : colors.tint,
            opacity: checked ? 1 : 0,
            transform: [{ scale: checked ? 1 : 0.6 }],
            transitionProperty: ['opacity', 'transform'],
            transitionDuration: isMotionReduced ? 0 : durationMs.short,
          },
        ]}
      >
        {checked && <Check size={15} strokeWidth={3.2} color={colors.textOnTint} />}
      </Animated.View>
    </View>
  );
}

interface CheckboxProps extends Omit<PressableProps, 'children' | 'onPress'> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({
  checked,
  onChange,
  style,
  ...pressableProps
}: CheckboxProps): ReactNode {
  return (
    <Pressable
      {...pressableProps}
      role="checkbox"
      aria-checked={checked}
      dimsWhenDisabled={false}
      onPress={() => onChange(!checked)}
      style={[styles.target, style]}
    >
      <CheckMark
        checked={checked}
        isMuted={pressableProps.disabled === true}
        testID={`${pressableProps.testID}.${checked ? 'checked' : 'unchecked'}`}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: { width: size.checkbox, height: size.checkbox },
  border: { position: 'absolute', inset: 0, borderWidth: 1.5 },
  muted: { opacity: 0.5 },
  hidden: { opacity: 0 },
  fill: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
