import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Mail from 'lucide-react-native/icons/mail';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSession } from '../../session/account-context';
import { Avatar } from '../../ui/avatar';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { COMPACT_FONT_SCALE, size, spacing } from '../../ui/tokens';
import { formatMemberName } from './sharing-wording';

/** In a narrower window an address needs the avatar's width. */
const MIN_AVATAR_WINDOW_WIDTH = 360;

/** Lets a long address wrap before its "@" and not in the middle of a word. */
function addBreakOpportunity(text: string): string {
  return text.replace('@', '\u200b@');
}

export interface MemberRowProps {
  /** A pressable row with a role opens the role menu. Without a role it navigates. */
  roleLabel?: string;
  /** A third line, in the warning color. */
  warning?: string;
  isBusy?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

type UserRowProps = MemberRowProps & { userId: string; displayName: string; email?: string | null };

export function UserRow({ userId, displayName, email, ...rowProps }: UserRowProps): ReactNode {
  const { user } = useSession();
  return (
    <MemberRow
      {...rowProps}
      avatar={<Avatar name={displayName} />}
      title={formatMemberName(displayName, userId === user.id)}
      subtitle={email ?? undefined}
    />
  );
}

export function PendingRow({ email, ...rowProps }: MemberRowProps & { email: string }): ReactNode {
  const avatar = <Avatar name={email} icon={Mail} isPending />;
  return <MemberRow {...rowProps} avatar={avatar} title={email} warning="Invite pending" />;
}

type GroupRowProps = MemberRowProps & { name: string; subtitle: string };

export function GroupRow({ name, ...rowProps }: GroupRowProps): ReactNode {
  return <MemberRow {...rowProps} avatar={<Avatar name={name} icon={Users} />} title={name} />;
}

function MemberRow(
  props: MemberRowProps & { avatar: ReactNode; title: string; subtitle?: string },
): ReactNode {
  const { title, subtitle, warning, roleLabel, isBusy = false, onPress, testID } = props;
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  // With large text, the role goes below the name and the texts wrap.
  const isStacked = fontScale > COMPACT_FONT_SCALE;
  const lineProps = isStacked ? {} : ({ numberOfLines: 1, ellipsizeMode: 'middle' } as const);
  const content = (
    <>
      {!isStacked && width >= MIN_AVATAR_WINDOW_WIDTH && props.avatar}
      <View style={[styles.body, !isStacked && styles.inlineBody]}>
        <View style={!isStacked && styles.inlineTexts}>
          <Text {...lineProps}>{isStacked ? addBreakOpportunity(title) : title}</Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="secondaryText" {...lineProps}>
              {isStacked ? addBreakOpportunity(subtitle) : subtitle}
            </Text>
          )}
          {warning !== undefined && (
            <Text variant="caption" color="warning">
              {warning}
            </Text>
          )}
        </View>
        {roleLabel !== undefined && (
          <RoleLabel label={roleLabel} isChangeable={onPress !== undefined} isBusy={isBusy} />
        )}
      </View>
      {props.trailing}
      {onPress && roleLabel === undefined && (
        <ChevronRight size={18} color={colors.controlBorder} />
      )}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      label={[title, subtitle, warning, roleLabel].filter(Boolean).join(', ')}
      feedback="highlight"
      aria-busy={isBusy}
      disabled={isBusy}
      dimsWhenDisabled={false}
      onPress={onPress}
      style={styles.row}
      testID={testID}
    >
      {content}
    </Pressable>
  );
}

function RoleLabel(props: { label: string; isChangeable: boolean; isBusy: boolean }): ReactNode {
  const color = useTheme().colors.secondaryText;
  return (
    <View style={styles.role}>
      <Text variant="label" color="secondaryText">
        {props.label}
      </Text>
      {props.isBusy && <ActivityIndicator color={color} style={styles.spinner} />}
      {!props.isBusy && props.isChangeable && (
        <ChevronsUpDown size={size.smallIcon} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  body: { flex: 1 },
  inlineBody: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inlineTexts: { flex: 1 },
  role: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  spinner: { width: size.smallIcon, height: size.smallIcon },
});
