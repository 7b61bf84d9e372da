import type { ReactNode } from 'react';
import {
  Platform,
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from './theme';
import { DISABLED_OPACITY } from './tokens';

const PRESSED_OPACITY = 0.55;

export interface PressableProps extends Omit<NativePressableProps, 'style'> {
  /** What a screen reader announces. */
  label: string;
  /** `highlight` suits rows, `fade` suits everything else. */
  feedback?: 'fade' | 'highlight';
  /** False for a disabled control that still shows data, such as a viewer's checkbox. */
  dimsWhenDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Pressable({
  label,
  feedback = 'fade',
  dimsWhenDisabled = true,
  role = 'button',
  disabled,
  style,
  ...pressableProps
}: PressableProps): ReactNode {
  const { colors } = useTheme();
  const pressedStyle =
    feedback === 'fade'
      ? { opacity: PRESSED_OPACITY }
      : { backgroundColor: colors.pressedBackground };
  return (
    <NativePressable
      {...pressableProps}
      // iOS has no trait for a tab, so VoiceOver would not announce it as a control.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        disabled && dimsWhenDisabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}
