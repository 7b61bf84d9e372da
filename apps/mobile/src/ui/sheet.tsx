import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BarButton, type BarButtonProps } from './bar-button';
import { FormScrollView } from './form-scroll-view';
import { BackgroundContext } from './background-context';
import { Text } from './text';
import { useTheme } from './theme';
import { COMPACT_FONT_SCALE, readableColumn, size, spacing } from './tokens';

/**
 * On Android a drag closes a `formSheet` despite `usePreventRemove`, and the app then stops
 * responding (react-native-screens issue 4331). Sheets are full-screen dialogs there.
 */
export const IS_SHEET_FULL_SCREEN = Platform.OS === 'android';

const CANCEL_BUTTON_WIDTH = 88;
const DONE_BUTTON_WIDTH = 68;

interface SheetHeaderProps {
  title: string;
  /** Shows the leading button, which has the testID `${testID}.cancel`. */
  onCancel?: () => void;
  cancelLabel?: string;
  /** The trailing button, such as Done or Create. Its testID defaults to `${testID}.confirm`. */
  confirm?: BarButtonProps;
  testID: string;
}

export function SheetHeader({
  title,
  onCancel,
  cancelLabel = 'Cancel',
  confirm,
  testID,
}: SheetHeaderProps): ReactNode {
  // Equal sides keep the title centred.
  const sideStyle = { minWidth: onCancel ? CANCEL_BUTTON_WIDTH : DONE_BUTTON_WIDTH };
  return (
    <View style={styles.header}>
      <View style={[styles.leading, sideStyle]}>
        {onCancel && (
          <BarButton label={cancelLabel} onPress={onCancel} testID={`${testID}.cancel`} />
        )}
      </View>
      <Text
        role="heading"
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.trailing, sideStyle]}>
        {confirm && <BarButton isPrimary testID={`${testID}.confirm`} {...confirm} />}
      </View>
    </View>
  );
}

interface SheetProps extends SheetHeaderProps {
  /** False when `children` has its own virtualized list, which then adds the margins too. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The content of a route under `sheets/`. */
export function Sheet({ isScrollable = true, children, ...headerProps }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    // react-native-screens resizes a scroll view that is a direct child of a formSheet, which
    // would cover the header. collapsable={false} keeps this view between them.
    <View
      collapsable={false}
      style={[
        styles.sheet,
        { backgroundColor: colors.groupedBackground },
        IS_SHEET_FULL_SCREEN && { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
      testID={headerProps.testID}
    >
      <SheetHeader {...headerProps} />
      <BackgroundContext value="grouped">
        {isScrollable ? (
          <FormScrollView testID={`${headerProps.testID}.scroll`}>{children}</FormScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
      </BackgroundContext>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  header: {
    ...readableColumn,
    minHeight: size.touchTarget + spacing.md + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  leading: { alignItems: 'flex-start' },
  trailing: { alignItems: 'flex-end' },
  title: { flex: 1, textAlign: 'center' },
  body: { ...readableColumn, flex: 1 },
});
