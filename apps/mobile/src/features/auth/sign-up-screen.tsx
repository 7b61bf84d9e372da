import { yupResolver } from '@hookform/resolvers/yup';
import { MIN_PASSWORD_LENGTH } from '@planner/core/limits';
import { signUpRequestSchema, type SignUpRequest } from '@planner/core/protocol/auth';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormEmailField } from '../../forms/form-email-field';
import { FormPasswordField } from '../../forms/form-password-field';
import { FormTextField } from '../../forms/form-text-field';
import { setRequestError } from '../../forms/request-error';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { InlineError } from '../../ui/inline-error';
import { spacing } from '../../ui/tokens';
import { AuthScreen } from './auth-screen';
import { useMailedCode } from './mailed-code-context';

export function SignUpScreen(): ReactNode {
  const { authClient } = useServices();
  const { requestCode } = useMailedCode();
  const router = useRouter();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useForm<SignUpRequest>({
    resolver: yupResolver(signUpRequestSchema),
    defaultValues: { displayName: '', email, password: '' },
  });
  const { errors, isSubmitting } = useFormState({ control: form.control });

  const submitForm = form.handleSubmit(async (request) => {
    try {
      await requestCode({
        purpose: 'signUp',
        email: request.email,
        sendRequest: () => authClient.signUp(request),
      });
      router.navigate('/verify-code');
    } catch (error) {
      setRequestError(form, error);
    }
  });

  const openSignIn = () => router.dismissTo('/sign-in');

  return (
    <AuthScreen
      title="Create your account"
      subtitle="Keep your lists on every device, and share them with anyone."
      onBack={openSignIn}
      footer={{
        question: 'Have an account?',
        label: 'Sign in',
        onPress: openSignIn,
        testID: 'sign-up.sign-in',
      }}
      testID="sign-up"
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        hint="People you share lists with will see it."
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
        testID="sign-up.name"
      />
      <FormEmailField
        control={form.control}
        name="email"
        label="E-mail"
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
        testID="sign-up.email"
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label="Password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
        testID="sign-up.password"
      />
      <InlineError message={errors.root?.message} testID="sign-up.error" />
      <Button
        label="Continue"
        isLoading={isSubmitting}
        onPress={() => void submitForm()}
        style={styles.submit}
        testID="sign-up.submit"
      />
    </AuthScreen>
  );
}

const styles = StyleSheet.create({ submit: { marginTop: spacing.sm } });
