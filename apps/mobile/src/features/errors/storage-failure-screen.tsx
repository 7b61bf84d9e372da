import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import { useSessionActions } from '../../session/session-context';
import type { StorageFailure } from '../../session/session-store';
import { Button } from '../../ui/button';
import { MessageScreen } from './message-screen';

const FAILURE_CONTENT = {
  newerDatabase: {
    icon: CircleArrowUp,
    title: 'Update the app',
    message: 'Your lists were saved by a newer version and need it to open.',
  },
  unreadable: {
    icon: DatabaseZap,
    title: "Your lists couldn't be opened",
    message: 'Nothing was deleted. Check that this phone has free space.',
  },
};

export function StorageFailureScreen({ failure }: { failure: StorageFailure }): ReactNode {
  const { dialogs } = useServices();
  const { restoreSession, signOut } = useSessionActions();

  async function confirmReset(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Start over on this phone?',
      message:
        "You'll be signed out, and your lists will download again when you sign in. Changes that haven't synced will be lost.",
      confirmLabel: 'Start over',
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <MessageScreen {...FAILURE_CONTENT[failure]} testID="storage-failure">
      <Button
        label="Try again"
        onPress={() => void restoreSession()}
        testID="storage-failure.retry"
      />
      <Button
        variant="plain"
        label="Start over on this phone"
        onPress={() => void confirmReset()}
        testID="storage-failure.reset"
      />
    </MessageScreen>
  );
}
