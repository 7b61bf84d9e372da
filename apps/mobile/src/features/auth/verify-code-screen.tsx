import { NetworkError } from '@planner/client/api/errors';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@planner/core/protocol/auth';
import { Redirect, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getRequestErrorMessage } from '../../forms/request-error';
import { useServices } from '../../services/services-context';
import { useSessionActions } from '../../session/session-context';
import { Button } from '../../ui/button';
import { InlineError } from '../../ui/inline-error';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { AuthScreen } from './auth-screen';
import { CodeInput } from './code-input';
import { useMailedCode, type MailedCode } from './mailed-code-context';
import { useCountdown } from './use-countdown';

const RESEND_DELAY_SECONDS = 30;

export function VerifyCodeScreen(): ReactNode {
  const { mailedCode } = useMailedCode();
  return mailedCode ? <VerifyCodeForm mailedCode={mailedCode} /> : <Redirect href="/sign-in" />;
}

function VerifyCodeForm({ mailedCode }: { mailedCode: MailedCode }): ReactNode {
  const { authClient } = useServices();
  const { startSession } = useSessionActions();
  const { requestCode } = useMailedCode();
  const router = useRouter();
  const resendDelay = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isVerifying, setIsVerifying] = useState(false);

  async function verifyCode(completeCode: string): Promise<void> {
    const { attemptSecret } = mailedCode;
    setErrorMessage(null);
    setIsVerifying(true);
    try {
      await startSession(await authClient.verifyAttempt({ attemptSecret, code: completeCode }));
    } catch (error) {
      setErrorMessage(getRequestErrorMessage(error));
      // After a network error the same code can still work.
      if (!(error instanceof NetworkError)) setCode('');
      setIsVerifying(false);
    }
  }

  function changeCode(nextCode: string): void {
    if (isVerifying || nextCode === code) return;
    setCode(nextCode);
    setErrorMessage(null);
    if (nextCode.length === CODE_LENGTH) void verifyCode(nextCode);
  }

  async function resendCode(): Promise<void> {
    resendDelay.restart();
    setErrorMessage(null);
    try {
      await requestCode(mailedCode);
      setCode('');
      showToast({ message: 'A new code is on its way' });
    } catch (error) {
      setErrorMessage(getRequestErrorMessage(error));
    }
  }

  return (
    <AuthScreen
      title="Check your e-mail"
      subtitle={
        <>
          {mailedCode.purpose === 'signIn' ? 'Tap the link or enter the code' : 'Enter the code'} we
          sent to <Text weight="semibold">{mailedCode.email}</Text>
        </>
      }
      onBack={() => router.back()}
      testID="verify-code"
    >
      <CodeInput
        code={code}
        onChangeCode={changeCode}
        hasError={errorMessage !== null}
        testID="verify-code.code"
      />
      <InlineError message={errorMessage} testID="verify-code.error" />
      <Button
        label="Continue"
        isLoading={isVerifying}
        disabled={code.length < CODE_LENGTH}
        onPress={() => void verifyCode(code)}
        testID="verify-code.submit"
      />
      {resendDelay.remainingSeconds > 0 ? (
        <Text variant="label" color="secondaryText" isTabular style={styles.resendDelay}>
          The code works for {CODE_LIFETIME_MINUTES} minutes.{'\n'}You can ask for another in{' '}
          {resendDelay.remainingSeconds} s.
        </Text>
      ) : (
        <Button
          variant="plain"
          isCompact
          label="Send a new code"
          disabled={isVerifying}
          onPress={() => void resendCode()}
          testID="verify-code.resend"
        />
      )}
    </AuthScreen>
  );
}

const styles = StyleSheet.create({ resendDelay: { textAlign: 'center' } });
