import { SHARE_ROLES, type ShareRole } from '@planner/core/model/types';
import type { Group, InviteRequest, Share } from '@planner/core/protocol/sharing';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { INVITE_INPUT_PROPS } from '../../forms/keyboard-props';
import { getRequestErrorMessage } from '../../forms/request-error';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { useServices } from '../../services/services-context';
import { useSession } from '../../session/account-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { InlineError } from '../../ui/inline-error';
import { SegmentedControl } from '../../ui/segmented-control';
import { TextInput } from '../../ui/text-input';
import { size, spacing } from '../../ui/tokens';
import { useGroups } from '../groups/use-groups';
import { getSuggestedContacts, getSuggestedGroups, parseRecipient } from './invite-recipient';
import { RecipientSuggestions } from './recipient-suggestions';
import { ROLE_LABELS } from './sharing-wording';
import { useCachedShares, useStoreListSharing } from './use-list-sharing';

const ROLE_OPTIONS = SHARE_ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

export function InviteForm({ rootId, shares }: { rootId: string; shares: Share[] }): ReactNode {
  const { accessibility, sharingApi } = useServices();
  const { token, user } = useSession();
  const { data: groups = [], isSuccess: areGroupsLoaded } = useGroups();
  const otherShares = useCachedShares(rootId);
  const storeListSharing = useStoreListSharing(rootId);
  const [text, setText] = useState('');
  const [selectedGroup, setSelectedGroup] = useState<Group | null>(null);
  const [role, setRole] = useState<ShareRole>('edit');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useDiscardConfirmation(text.trim() !== '');

  function setRecipient(newText: string, group: Group | null = null): void {
    setText(newText);
    setSelectedGroup(group);
    setErrorMessage(null);
  }

  const invitation = useMutation({
    mutationFn: (request: InviteRequest) => sharingApi.createShare(token, rootId, request),
    onSuccess(sharing) {
      storeListSharing(sharing);
      setRecipient('');
      accessibility.announceMessage('Invited');
    },
    onError: (error) => setErrorMessage(getRequestErrorMessage(error)),
  });

  function submitInvite(): void {
    if (invitation.isPending) return;
    const { recipient, error } = parseRecipient(text, selectedGroup ? [selectedGroup] : groups);
    setErrorMessage(error);
    if (recipient) invitation.mutate({ ...recipient, role });
  }

  return (
    <Card>
      <View>
        <TextInput
          label="E-mail address or group"
          placeholder="E-mail or group"
          value={text}
          onChangeText={(newText) => setRecipient(newText)}
          {...INVITE_INPUT_PROPS}
          onSubmitEditing={submitInvite}
          style={styles.input}
          testID="share.recipient"
        />
        <InlineError message={errorMessage} style={styles.error} testID="share.recipient.error" />
        <RecipientSuggestions
          contacts={getSuggestedContacts(text, otherShares, shares).filter(
            ({ email }) => email !== user.email,
          )}
          groups={getSuggestedGroups(text, groups, shares)}
          offersNewGroup={areGroupsLoaded && groups.length === 0}
          text={text}
          selectedGroupId={selectedGroup?.id}
          onSelect={setRecipient}
        />
      </View>
      <View style={styles.controls}>
        <SegmentedControl
          label="Role"
          options={ROLE_OPTIONS}
          value={role}
          onChange={setRole}
          isCompact
          style={styles.roles}
          testID="share.role"
        />
        <Button
          isCompact
          label="Invite"
          isLoading={invitation.isPending}
          onPress={submitInvite}
          style={styles.submit}
          testID="share.invite"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: size.field, paddingHorizontal: spacing.lg },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  // On one line the roles take the spare width. After a wrap, each control fills its own line.
  roles: { flexGrow: 100 },
  submit: { flexGrow: 1 },
});
