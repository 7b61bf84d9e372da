import { getLists } from '@planner/client/queries/lists';
import { formatCount } from '@planner/core/text/format-count';
import { useMutation } from '@tanstack/react-query';
import ListTree from 'lucide-react-native/icons/list-tree';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../data/use-local-query';
import { NeedsConnectionBanner } from '../../forms/needs-connection-banner';
import { getRequestErrorMessage } from '../../forms/request-error';
import { useServices } from '../../services/services-context';
import { useSession } from '../../session/account-context';
import { useSessionActions } from '../../session/session-context';
import { Button } from '../../ui/button';
import { Card, CardRow } from '../../ui/card';
import { InlineError } from '../../ui/inline-error';
import { showToast } from '../../ui/toast';
import { FormPage } from '../../navigation/form-page';

export function DeleteAccountScreen(): ReactNode {
  const { accountApi, dialogs, locale } = useServices();
  const { token, user } = useSession();
  const { signOut } = useSessionActions();
  const { data: lists = [] } = useLocalQuery({ queryKey: ['lists'], queryFn: getLists });
  const ownedListCount = lists.filter((list) => list.role === 'owner').length;

  const deletion = useMutation({
    async mutationFn() {
      await accountApi.deleteAccount(token);
      await signOut();
      showToast({ message: 'Your account was deleted' });
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete your account?',
      message: `${user.email} and every list it owns will be gone for good.`,
      confirmLabel: 'Delete account',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <FormPage backLabel="Settings" title="Delete account" testID="delete-account">
      <NeedsConnectionBanner action="Deleting your account" />
      <Card
        title="What goes"
        footer="Items that you added to other people's lists stay there. Deleting can't be undone."
      >
        <CardRow
          icon={ListTree}
          title={
            ownedListCount > 1
              ? `Your ${formatCount(ownedListCount, 'list', locale.languageTag)}`
              : 'Your lists'
          }
          subtitle="Including Trash and the lists you share"
        />
        <CardRow
          icon={Users}
          title="Your groups and memberships"
          subtitle="You lose access to lists shared with you"
        />
        <CardRow
          icon={Smartphone}
          title="This app's data on your phone"
          subtitle="Your other devices stop syncing"
        />
      </Card>
      <InlineError
        message={deletion.error && getRequestErrorMessage(deletion.error)}
        testID="delete-account.error"
      />
      <Button
        variant="danger"
        label="Delete my account"
        isLoading={deletion.isPending}
        onPress={() => void confirmDeletion()}
        testID="delete-account.submit"
      />
    </FormPage>
  );
}
