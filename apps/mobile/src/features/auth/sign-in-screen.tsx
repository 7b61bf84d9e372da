import { yupResolver } from '@hookform/resolvers/yup';
import { emailSchema, loginRequestSchema, type LoginRequest } from '@planner/core/protocol/auth';
import { useRouter } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormEmailField } from '../../forms/form-email-field';
import { FormPasswordField } from '../../forms/form-password-field';
import { setRequestError } from '../../forms/request-error';
import { useServices } from '../../services/services-context';
import { useSessionActions, useSessionState } from '../../session/session-context';
import { Button } from '../../ui/button';
import { InlineError } from '../../ui/inline-error';
import { LogoIllustration } from '../../ui/logo-illustration';
import { spacing } from '../../ui/tokens';
import { AuthScreen } from './auth-screen';
import { useMailedCode } from './mailed-code-context';

export function SignInScreen(): ReactNode {
  const { authClient } = useServices();
  const { startSession } = useSessionActions();
  const { requestCode } = useMailedCode();
  const router = useRouter();
  const sessionState = useSessionState();
  const expiredUser = sessionState.status === 'signedIn' ? sessionState.session.user : null;

  const form = useForm<LoginRequest>({
    resolver: yupResolver(loginRequestSchema),
    defaultValues: { email: expiredUser?.email ?? '', password: '' },
  });
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const [isSendingLink, setIsSendingLink] = useState(false);

  const submitPassword = form.handleSubmit((request) =>
    authClient.logIn(request).then(startSession, (error) => setRequestError(form, error)),
  );

  async function sendMagicLink(): Promise<void> {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = emailSchema.cast(form.getValues('email'));
    setIsSendingLink(true);
    try {
      await requestCode({
        purpose: 'signIn',
        email,
        sendRequest: () => authClient.requestMagicLink(email),
      });
      router.navigate('/verify-code');
    } catch (error) {
      setRequestError(form, error);
    }
    setIsSendingLink(false);
  }

  return (
    <AuthScreen
      illustration={<LogoIllustration width={104} />}
      title={expiredUser ? 'Sign in again' : 'Welcome back'}
      subtitle={
        expiredUser
          ? 'Your changes are safe on this phone and will sync once you do.'
          : 'Every list, as deep as it needs\u00A0to\u00A0go.'
      }
      onBack={expiredUser ? () => router.dismissTo('/') : undefined}
      footer={{
        question: 'New here?',
        label: 'Create an account',
        onPress: () =>
          router.navigate({ pathname: '/sign-up', params: { email: form.getValues('email') } }),
        testID: 'sign-in.sign-up',
      }}
      testID="sign-in"
    >
      <FormEmailField
        control={form.control}
        name="email"
        label="E-mail"
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
        testID="sign-in.email"
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label="Password"
        hint="Forgot it? Use a sign-in link instead."
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => void submitPassword()}
        testID="sign-in.password"
      />
      <InlineError message={errors.root?.message} testID="sign-in.error" />
      <View style={styles.buttons}>
        <Button
          label="Sign in"
          isLoading={isSubmitting}
          disabled={isSendingLink}
          onPress={() => void submitPassword()}
          testID="sign-in.submit"
        />
        <Button
          variant="secondary"
          icon={Mail}
          label="E-mail me a sign-in link"
          isLoading={isSendingLink}
          disabled={isSubmitting}
          onPress={() => void sendMagicLink()}
          testID="sign-in.magic-link"
        />
      </View>
    </AuthScreen>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.md, paddingTop: spacing.sm } });
