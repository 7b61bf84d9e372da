import { formatCount } from '@planner/core/text/format-count';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import type { ConfirmationRequest } from '../../services/types';
import { useClient } from '../../session/account-context';
import { countUnsyncedChanges } from '../../session/count-unsynced-changes';
import { useSessionActions } from '../../session/session-context';
import { CardRow } from '../../ui/card';

export function SignOutRow(): ReactNode {
  const client = useClient();
  const { dialogs, locale } = useServices();
  const { signOut } = useSessionActions();

  async function confirmSignOut(): Promise<void> {
    const unsyncedCount = await countUnsyncedChanges(client);
    const request = getConfirmationRequest(unsyncedCount, locale.languageTag);
    if (await dialogs.requestConfirmation(request)) await signOut();
  }

  return (
    <CardRow
      icon={LogOut}
      title="Sign out"
      titleColor="tint"
      onPress={() => void confirmSignOut()}
      testID="settings.sign-out"
    />
  );
}

function getConfirmationRequest(unsyncedCount: number, locale: string): ConfirmationRequest {
  if (unsyncedCount === 0) {
    return {
      title: 'Sign out?',
      message: 'Your lists leave this phone, and come back when you sign in.',
      confirmLabel: 'Sign out',
    };
  }
  const changes = formatCount(unsyncedCount, 'change', locale);
  return {
    title: `${changes} ${unsyncedCount === 1 ? "hasn't" : "haven't"} synced`,
    message: `If you sign out now, ${unsyncedCount === 1 ? 'it' : 'they'} will be lost.`,
    confirmLabel: 'Sign out anyway',
    isDestructive: true,
  };
}
