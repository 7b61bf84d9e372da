import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LogoIllustration } from './logo-illustration';
import { Text } from './text';
import { useTheme } from './theme';
import { spacing } from './tokens';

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
  return (
    <View style={styles.container} testID={testID}>
      {Icon ? (
        <View style={[styles.iconTile, { backgroundColor: colors.tintBackground }]}>
          <Icon size={32} strokeWidth={1.75} color={colors.tint} />
        </View>
      ) : (
        <LogoIllustration />
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="heading" style={styles.text}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="secondaryText" style={styles.text}>
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.page,
    padding: spacing.xxl,
  },
  iconTile: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
  },
  texts: { maxWidth: 300, gap: spacing.sm },
  text: { textAlign: 'center' },
});
