import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LogoIllustration } from './logo-illustration';
import { Text } from './text';
import { useTheme } from './theme';
import { spacing } from './tokens';

const MAX_TEXT_WIDTH = 300;

interface EmptyStateProps {
  /** Replaces the logo illustration. */
  icon?: LucideIcon;
  title: string;
  message?: string;
  /** The buttons that offer a way forward. */
  children?: ReactNode;
  testID?: string;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  children,
  testID,
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.container} testID={testID}>
      {Icon ? (
        <View style={[styles.iconTile, { backgroundColor: colors.tintBackground }]}>
          <Icon size={32} strokeWidth={1.75} color={colors.tint} />
        </View>
      ) : (
        <LogoIllustration />
      )}
      <View style={[styles.texts, { maxWidth: MAX_TEXT_WIDTH * fontScale }]}>
        <Text role="heading" variant="heading" style={styles.text}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="secondaryText" style={styles.text}>
            {message}
          </Text>
        )}
      </View>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.page,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  iconTile: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
  },
  texts: { gap: spacing.sm },
  actions: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.xs },
  text: { textAlign: 'center' },
});
