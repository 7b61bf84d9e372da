import type { Group } from '@planner/core/protocol/sharing';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSession } from '../../session/account-context';
import { Chip } from '../../ui/chip';
import { spacing } from '../../ui/tokens';
import { getOwnerName } from '../groups/group-wording';
import type { Contact } from './invite-recipient';

interface RecipientSuggestionsProps {
  contacts: Contact[];
  groups: Group[];
  offersNewGroup: boolean;
  /** The text of the invite field. */
  text: string;
  selectedGroupId: string | undefined;
  /** Receives "" when the selected chip is pressed again. */
  onSelect: (text: string, group?: Group) => void;
}

export function RecipientSuggestions(props: RecipientSuggestionsProps): ReactNode {
  const { contacts, groups, offersNewGroup, text, selectedGroupId, onSelect } = props;
  const { user } = useSession();
  const router = useRouter();
  if (contacts.length === 0 && groups.length === 0 && !offersNewGroup) return null;

  const getChipProps = (isSelected: boolean, selectRecipient: () => void) =>
    ({
      variant: isSelected ? 'filled' : 'tinted',
      'aria-selected': isSelected,
      onPress: isSelected ? () => onSelect('') : selectRecipient,
    }) as const;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {groups.map((group) => (
        <Chip
          key={group.id}
          icon={Users}
          label={group.ownerId === user.id ? group.name : `${group.name} · ${getOwnerName(group)}`}
          {...getChipProps(group.id === selectedGroupId, () => onSelect(group.name, group))}
          testID={`share.suggestion.${group.name}`}
        />
      ))}
      {contacts.map(({ displayName, email }) => (
        <Chip
          key={email}
          icon={User}
          label={`${displayName}, ${email}`}
          text={displayName}
          {...getChipProps(email === text, () => onSelect(email))}
          testID={`share.suggestion.${email}`}
        />
      ))}
      {offersNewGroup && (
        <Chip
          icon={Plus}
          label="New group"
          onPress={() => router.navigate('/sheets/group-name')}
          testID="share.new-group"
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
