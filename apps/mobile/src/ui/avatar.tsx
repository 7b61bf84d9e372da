import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { getTintedBackground, useTheme } from './theme';
import { radius } from './tokens';

const AVATAR_TINTS = ['bom', 'shopping', 'travel', 'brain', 'blank'] as const;

function getAvatarTint(name: string) {
  const hash = Array.from(name).reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) >>> 0,
    0,
  );
  return AVATAR_TINTS[hash % AVATAR_TINTS.length] ?? 'travel';
}

interface AvatarProps {
  /** Determines the initial and the color. */
  name: string;
  size?: number;
  /** Replaces the initial, for a group or a pending invite. */
  icon?: LucideIcon;
  isPending?: boolean;
}

export function Avatar({ name, size = 36, icon: Icon, isPending = false }: AvatarProps): ReactNode {
  const { colors, templateTints } = useTheme();
  const color = isPending ? colors.secondaryText : templateTints[getAvatarTint(name)];
  const [initial = '?'] = name.trim();
  return (
    // The opaque outer circle keeps overlapping avatars from showing through each other.
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.surface }]}
    >
      <View
        style={[
          styles.circle,
          styles.content,
          isPending
            ? [styles.pending, { borderColor: colors.controlBorder }]
            : { backgroundColor: getTintedBackground(color) },
        ]}
      >
        {Icon ? (
          <Icon size={size / 2} color={color} />
        ) : (
          <Text
            weight="semibold"
            allowFontScaling={false}
            style={{ color, fontSize: Math.round(size * 0.43), lineHeight: size * 0.6 }}
          >
            {initial.toUpperCase()}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.pill },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pending: { borderWidth: 1, borderStyle: 'dashed' },
});
