import { ApiError } from '@planner/client/api/errors';
import { useLocalSearchParams, useRouter } from 'expo-router';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { getRequestErrorMessage } from '../../forms/request-error';
import { useServices } from '../../services/services-context';
import { useSessionActions, useSessionState } from '../../session/session-context';
import { Button } from '../../ui/button';
import { useTheme } from '../../ui/theme';
import { MessageScreen } from '../errors/message-screen';

export function MagicLinkScreen(): ReactNode {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  // A second link replaces the parameter of the open screen and must start afresh.
  return <MagicLinkFlow key={token} linkToken={token} />;
}

function MagicLinkFlow({ linkToken }: { linkToken: string }): ReactNode {
  const router = useRouter();
  const sessionState = useSessionState();
  const isSignedIn = sessionState.status === 'signedIn';
  // Anyone can send a link, so it replaces a working session only after the user agrees.
  const [isConfirmed, setIsConfirmed] = useState(!isSignedIn || sessionState.isExpired);
  const leaveScreen = () => router.dismissTo(isSignedIn ? '/' : '/sign-in');

  if (isConfirmed || !isSignedIn) {
    return <LinkRedemption linkToken={linkToken} onLeave={leaveScreen} />;
  }
  return (
    <MessageScreen
      icon={UserCheck}
      title="You're already signed in"
      message={`The link may switch this phone from ${sessionState.session.user.email} to another account.`}
      testID="magic-link.signed-in"
    >
      <Button label="Stay signed in" onPress={leaveScreen} testID="magic-link.stay" />
      <Button
        variant="plain"
        label="Use the link"
        onPress={() => setIsConfirmed(true)}
        testID="magic-link.confirm"
      />
    </MessageScreen>
  );
}

function LinkRedemption({
  linkToken,
  onLeave,
}: {
  linkToken: string;
  onLeave: () => void;
}): ReactNode {
  const { authClient } = useServices();
  const { startSession } = useSessionActions();
  const { colors } = useTheme();
  const router = useRouter();
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  const redeemLink = useEffectEvent(() => {
    authClient
      .verifyAttempt({ linkToken })
      .then(startSession)
      .then(
        () => router.dismissTo('/'),
        (error: unknown) => setFailure({ error }),
      );
  });

  useEffect(() => {
    if (!failure) redeemLink();
  }, [failure]);

  if (!failure) {
    return (
      <MessageScreen title="Signing you in" testID="magic-link.pending">
        <ActivityIndicator color={colors.tint} />
      </MessageScreen>
    );
  }

  const isLinkRefused = failure.error instanceof ApiError && failure.error.status === 400;
  return (
    <MessageScreen
      icon={MailWarning}
      title="That link didn't work"
      message={getRequestErrorMessage(failure.error)}
      testID="magic-link.error"
    >
      {!isLinkRefused && (
        <Button label="Try again" onPress={() => setFailure(null)} testID="magic-link.retry" />
      )}
      <Button
        variant={isLinkRefused ? 'primary' : 'plain'}
        label="Go back"
        onPress={onLeave}
        testID="magic-link.back"
      />
    </MessageScreen>
  );
}
