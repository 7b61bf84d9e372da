import { useEffect, useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { create } from 'zustand';
import { useServices } from '../services/services-context';
import { BusyIndicator } from './busy-indicator';
import { Pressable } from './pressable';
import { Text } from './text';
import { useTheme } from './theme';
import { durationMs, radius, shadow, size, spacing } from './tokens';

const DEFAULT_TIMEOUT_MS = 5_000;

interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  content: ToastContent | null;
  /** The mounted instances of `ModalToastHost`, topmost last. */
  modalHostIds: string[];
  bottomBarHeight: number;
}

const useToastState = create<ToastState>(() => ({
  content: null,
  modalHostIds: [],
  bottomBarHeight: 0,
}));

function clearToast(): void {
  useToastState.setState({ content: null });
}

/** Replaces the visible toast. The testIDs are `toast.message` and `toast.action`. */
export function showToast(content: ToastContent): void {
  useToastState.setState({ content });
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast({ message, action: { label: 'Undo', onPress: onUndo } });
}

/** Keeps toasts above a bar of `height` at the bottom of the screen. Returns the reset function. */
export function setBottomBarHeight(height: number): () => void {
  useToastState.setState({ bottomBarHeight: height });
  return () => useToastState.setState({ bottomBarHeight: 0 });
}

function ToastMessage({ message, action }: ToastContent) {
  const { colors } = useTheme();
  return (
    <View style={[styles.toast, { backgroundColor: colors.toastBackground }]} testID="toast">
      <Text
        variant="label"
        color="toastText"
        numberOfLines={4}
        style={styles.message}
        testID="toast.message"
      >
        {message}
      </Text>
      {action && (
        <Pressable
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
          style={styles.action}
          testID="toast.action"
        >
          <Text variant="label" weight="semibold" color="toastAction">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still reach its action.
  message: ({ isVisible, props }: ToastConfigParams<Partial<ToastContent>>) =>
    isVisible && props.message !== undefined ? (
      <ToastMessage message={props.message} action={props.action} />
    ) : null,
};

const SLIDE_ANIMATION = { type: 'timing', duration: durationMs.medium } as const;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

/**
 * Announces every toast, and shows it while no sheet or panel is open. Render it once, after the
 * root navigator.
 */
export function ToastHost(): ReactNode {
  const isCovered = useToastState(({ modalHostIds }) => modalHostIds.length > 0);
  const content = useToastState((state) => state.content);
  const { accessibility } = useServices();

  useEffect(() => {
    if (!content) return;
    const { message, action } = content;
    accessibility.announceMessage(action ? `${message}. ${action.label} is available.` : message);
  }, [accessibility, content]);

  useEffect(() => clearToast, []);
  return isCovered ? null : <ToastLayer hasBottomBar />;
}

/**
 * Shows toasts in a sheet or a panel, whose native view covers `ToastHost`. A toast that is visible
 * when this unmounts moves to the host beneath.
 */
export function ModalToastHost(): ReactNode {
  const hostId = useId();
  const isTopmost = useToastState(({ modalHostIds }) => modalHostIds.at(-1) === hostId);

  useEffect(() => {
    // An earlier toast would cover the controls that have just appeared.
    clearToast();
    useToastState.setState(({ modalHostIds }) => ({ modalHostIds: [...modalHostIds, hostId] }));
    return () =>
      useToastState.setState(({ modalHostIds }) => ({
        modalHostIds: modalHostIds.filter((id) => id !== hostId),
      }));
  }, [hostId]);

  return isTopmost ? <ToastLayer hasBottomBar={false} /> : null;
}

function ToastLayer({ hasBottomBar }: { hasBottomBar: boolean }) {
  const content = useToastState((state) => state.content);
  const { accessibility } = useServices();
  const [timeoutMs, setTimeoutMs] = useState(DEFAULT_TIMEOUT_MS);
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const barClearance = useToastState((state) => state.bottomBarHeight) + spacing.md;
  const bottom =
    Math.max(keyboardHeight, insets.bottom) + (hasBottomBar ? barClearance : spacing.lg);

  // Android sends no event when its timeout setting changes, so each toast reads it.
  useEffect(() => {
    if (content) void accessibility.getTimeoutMs(DEFAULT_TIMEOUT_MS).then(setTimeoutMs);
  }, [accessibility, content]);

  useEffect(() => {
    if (content) Toast.show({ props: content, visibilityTime: timeoutMs, onHide: clearToast });
  }, [content, timeoutMs]);

  return (
    // The library's own keyboard avoidance is for iOS only.
    <View style={[styles.host, { bottom }]} testID="toast.host">
      {!content && <BusyIndicator />}
      <Toast
        config={TOAST_CONFIG}
        type="message"
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
        animationConfig={isMotionReduced ? NO_ANIMATION : SLIDE_ANIMATION}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    boxShadow: shadow.floating,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { minHeight: size.row, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
