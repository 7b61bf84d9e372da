import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import { Keyboard, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { scheduleOnRN } from 'react-native-worklets';
import type { BarButtonProps } from './bar-button';
import { BackgroundContext } from './background-context';
import { SheetHeader } from './sheet';
import type { TextInputHandle } from './text-input';
import { useTheme } from './theme';
import { ModalToastHost } from './toast';
import { durationMs, radius, spacing } from './tokens';

const MAX_PANEL_WIDTH = 520;
const SLIDE_DISTANCE = 120;

interface BottomPanelProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** With it the header shows Cancel and this button, without it Done. */
  confirm?: BarButtonProps;
  /** Focused once the panel is open. In an Android Modal, `autoFocus` opens no keyboard. */
  initialFocusRef?: RefObject<TextInputHandle | null>;
  children: ReactNode;
  testID: string;
}

/** A small modal panel for a menu, a confirmation or a few controls. It needs no route. */
export function BottomPanel(props: BottomPanelProps): ReactNode {
  const { isOpen, onClose } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);
  if (!isMounted) return null;

  const content = <PanelContent {...props} setIsMounted={setIsMounted} />;
  // An iOS Modal is a view controller, and no sheet can be presented while it is being dismissed.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {content}
    </Modal>
  );
}

function PanelContent({
  isOpen,
  onClose,
  title,
  confirm,
  initialFocusRef,
  children,
  testID,
  setIsMounted,
}: BottomPanelProps & { setIsMounted: (isMounted: boolean) => void }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);

  useEffect(() => {
    // The keyboard would cover the panel and type into a field behind it.
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  useEffect(() => {
    function finishTransition(): void {
      if (isOpen) initialFocusRef?.current?.focus();
      else setIsMounted(false);
    }
    const duration = isOpen ? durationMs.medium : durationMs.short;
    progress.set(
      withTiming(isOpen ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }, (isFinished) => {
        if (isFinished) scheduleOnRN(finishTransition);
      }),
    );
  }, [initialFocusRef, isOpen, progress, setIsMounted]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <View
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[styles.overlay, !isOpen && styles.closing]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}
      >
        <Pressable
          accessible={false}
          onPress={onClose}
          style={styles.overlay}
          testID={`${testID}.backdrop`}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <Animated.View
          style={[
            styles.panel,
            {
              backgroundColor: colors.groupedBackground,
              boxShadow: `0 0 0 1px ${colors.separator}`,
            },
            panelStyle,
          ]}
          testID={testID}
        >
          <SheetHeader
            title={title}
            onCancel={confirm && onClose}
            confirm={confirm ?? { label: 'Done', onPress: onClose }}
            testID={testID}
          />
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            <BackgroundContext value="grouped">{children}</BackgroundContext>
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
      {isOpen && <ModalToastHost />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  closing: { pointerEvents: 'none' },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: MAX_PANEL_WIDTH,
    flexShrink: 1,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
