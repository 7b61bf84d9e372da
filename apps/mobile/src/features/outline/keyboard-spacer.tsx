import type { ReactNode } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../ui/tokens';

/** Takes the height of the keyboard frame by frame, or of the bottom inset while it is closed. */
export function KeyboardSpacer(): ReactNode {
  const minHeight = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  const { height } = useReanimatedKeyboardAnimation();
  // `height` is a translation, so it is negative while the keyboard is open.
  const style = useAnimatedStyle(() => ({ height: Math.max(minHeight, -height.value) }));
  return <Animated.View style={style} />;
}
