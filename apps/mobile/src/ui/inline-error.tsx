import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { size, spacing, typography } from './tokens';
import { useAnnouncement } from './use-announcement';

interface InlineErrorProps {
  message: string | null | undefined;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Renders nothing without a `message`. */
export function InlineError({ message, style, testID }: InlineErrorProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.icon, { height: typography.label.lineHeight * fontScale }]}>
        <CircleAlert size={size.smallIcon} color={colors.danger} />
      </View>
      <Text role="alert" variant="label" color="danger" style={styles.message} testID={testID}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  icon: { justifyContent: 'center' },
  message: { flex: 1 },
});
