import { createContext, type ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { readableColumn, spacing } from './tokens';

/** Leaves room under the focused input for its inline error. */
const KEYBOARD_CLEARANCE = 72;

/** The enclosing form's scroll view, for a drag that scrolls it. */
export const FormScrollRefContext = createContext<AnimatedRef<KeyboardAwareScrollViewRef> | null>(
  null,
);

interface FormScrollViewProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  onScroll?: ScrollViewProps['onScroll'];
  testID?: string;
}

/** Keeps the focused input above the keyboard and the last child above the home indicator. */
export function FormScrollView({
  children,
  contentStyle,
  onScroll,
  testID,
}: FormScrollViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      onScroll={onScroll}
      style={styles.scrollView}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.xl },
        contentStyle,
      ]}
      testID={testID}
    >
      <FormScrollRefContext value={scrollRef}>{children}</FormScrollRefContext>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { ...readableColumn, flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg },
});
