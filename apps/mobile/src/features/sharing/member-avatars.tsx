import { formatNumber } from '@planner/core/numbers/format-number';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { useSession } from '../../session/account-context';
import { Avatar } from '../../ui/avatar';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radius, size, spacing } from '../../ui/tokens';
import { useListSharing } from './use-list-sharing';

const MAX_AVATAR_COUNT = 3;
const AVATAR_SIZE = 26;
const AVATAR_OVERLAP = 8;

/** The list's other members, for a top bar. Renders nothing for a list that is not shared. */
export function MemberAvatars({ rootId }: { rootId: string }): ReactNode {
  const { colors } = useTheme();
  const { user } = useSession();
  const locale = useServices().locale.languageTag;
  const router = useRouter();
  const members = useListSharing(rootId).data?.members.filter(({ userId }) => userId !== user.id);
  if (!members?.length) return null;

  const visibleMembers = members.slice(0, MAX_AVATAR_COUNT);
  const hiddenCount = members.length - visibleMembers.length;
  const hiddenCountText = formatNumber(hiddenCount, locale);
  const names = visibleMembers.map((member) => member.displayName).join(', ');
  return (
    <Pressable
      label={
        hiddenCount > 0
          ? `Shared with ${names} and ${hiddenCountText} more`
          : `Shared with ${names}`
      }
      onPress={() => router.navigate(`/sheets/share/${rootId}`)}
      style={styles.button}
      testID="member-avatars"
    >
      {visibleMembers.map(({ userId, displayName }, index) => (
        <View
          key={userId}
          style={[styles.ring, index > 0 && styles.overlapping, { borderColor: colors.background }]}
        >
          <Avatar name={displayName} size={AVATAR_SIZE} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" weight="semibold" color="secondaryText" allowFontScaling={false}>
          +{hiddenCountText}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  ring: { borderWidth: 2, borderRadius: radius.pill },
  overlapping: { marginLeft: -AVATAR_OVERLAP },
});
