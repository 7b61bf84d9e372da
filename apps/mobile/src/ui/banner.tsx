import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useControlBackground } from './background-context';
import { Pressable } from './pressable';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, size, spacing } from './tokens';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  color?: 'warning' | 'danger' | 'tint';
  icon: LucideIcon;
  title?: string;
  message: string;
  /** The button has the testID `${testID}.action`. */
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Banner({
  color = 'warning',
  icon: Icon,
  title,
  message,
  action,
  style,
  testID,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = {
    warning: colors.warningBackground,
    danger: colors.dangerBackground,
    tint: useControlBackground(),
  }[color];
  useAnnouncement(color === 'danger' ? (title ?? message) : null);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor }, style]} testID={testID}>
      <Icon size={18} color={colors[color]} />
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="label" weight="semibold" color={color}>
            {title}
          </Text>
        )}
        <Text variant="label" color={color} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Pressable {...action} style={styles.action} testID={testID && `${testID}.action`}>
          <Text variant="label" weight="semibold" color={color}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radius.field,
  },
  texts: { flex: 1, paddingVertical: 10 },
  message: { fontSize: 14 },
  action: { minHeight: size.touchTarget, justifyContent: 'center', paddingLeft: spacing.xs },
});
