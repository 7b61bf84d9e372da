import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackgroundContext } from './background-context';
import { Pressable } from './pressable';
import { Text } from './text';
import { useTheme } from './theme';
import { COMPACT_FONT_SCALE, readableColumn, size, spacing } from './tokens';

interface ScreenProps {
  /** The grey background of a screen that consists of cards. */
  isGrouped?: boolean;
  /** Lets a canvas fill a tablet. Children then apply `readableColumn` to their text. */
  isFullWidth?: boolean;
  children: ReactNode;
  testID?: string;
}

/** Applies the top and side insets. Content scrolls under the bottom inset, so children add it. */
export function Screen({
  isGrouped = false,
  isFullWidth = false,
  children,
  testID,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: isGrouped ? colors.groupedBackground : colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
      testID={testID}
    >
      <View style={[styles.content, !isFullWidth && readableColumn]}>
        <BackgroundContext value={isGrouped ? 'grouped' : 'page'}>{children}</BackgroundContext>
      </View>
    </View>
  );
}

interface TopBarProps {
  /** Shows the back button, which has the testID `top-bar.back`. */
  onBack?: () => void;
  backLabel?: string;
  /** A small title, which replaces the back button's text. */
  title?: string;
  /** Defaults to true with a `title`. */
  hasSeparator?: boolean;
  /** The controls at the end of the bar. */
  children?: ReactNode;
}

export function TopBar({
  onBack,
  backLabel = 'Back',
  title,
  hasSeparator = title !== undefined,
  children,
}: TopBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.topBar}>
      {onBack && (
        <Pressable label={backLabel} onPress={onBack} style={styles.back} testID="top-bar.back">
          <ChevronLeft size={26} color={colors.tint} />
          {title === undefined && (
            <Text color="tint" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {backLabel}
            </Text>
          )}
        </Pressable>
      )}
      <View style={[styles.title, onBack && styles.titleAfterBack]}>
        {title !== undefined && (
          <Text
            role="heading"
            weight="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      {children}
      {hasSeparator && <View style={[styles.separator, { backgroundColor: colors.separator }]} />}
    </View>
  );
}

/** The large title of a screen. It includes the page margin. */
export function ScreenTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="title" numberOfLines={2} style={styles.screenTitle}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flex: 1 },
  topBar: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  back: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1, paddingLeft: spacing.md, paddingRight: spacing.xs },
  titleAfterBack: { paddingLeft: 0 },
  separator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: StyleSheet.hairlineWidth,
  },
  screenTitle: { paddingHorizontal: spacing.page, marginBottom: spacing.md },
});
