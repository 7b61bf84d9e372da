import type { ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { readableColumn, spacing } from './tokens';

/** Leaves room under the focused input for its inline error. */
const KEYBOARD_CLEARANCE = 72;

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
  return (
    <KeyboardAwareScrollView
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
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { ...readableColumn, flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg },
});
