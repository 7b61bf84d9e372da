import { yupResolver } from '@hookform/resolvers/yup';
import { ApiError } from '@planner/client/api/errors';
import { MIN_PASSWORD_LENGTH } from '@planner/core/limits';
import { setPasswordRequestSchema } from '@planner/core/protocol/account';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { FormPasswordField } from '../../forms/form-password-field';
import { NeedsConnectionBanner } from '../../forms/needs-connection-banner';
import { setRequestError } from '../../forms/request-error';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useServices } from '../../services/services-context';
import { useSession } from '../../session/account-context';
import { InlineError } from '../../ui/inline-error';
import { Sheet } from '../../ui/sheet';
import { showToast } from '../../ui/toast';
import { useAccountQuery, useStoreAccount } from './use-account-query';

export function PasswordSheet(): ReactNode {
  const { accountApi } = useServices();
  const { token } = useSession();
  const { goBack } = useAppNavigation();
  const { data: account, refetch: refetchAccount } = useAccountQuery();
  const storeAccount = useStoreAccount();
  const form = useForm({
    resolver: yupResolver(setPasswordRequestSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const allowClosing = useDiscardConfirmation(isDirty);
  const requiresCurrentPassword = account?.requiresCurrentPassword ?? true;

  const submitForm = form.handleSubmit(async (request) => {
    try {
      await storeAccount(await accountApi.setPassword(token, request));
      allowClosing();
      goBack();
      showToast({ message: 'Password saved' });
    } catch (error) {
      setRequestError(form, error);
      // The period in which the current password is optional can end while the sheet is open.
      if (error instanceof ApiError && !requiresCurrentPassword) await refetchAccount();
    }
  });

  return (
    <Sheet
      title="Password"
      onCancel={goBack}
      confirm={{ label: 'Save', isLoading: isSubmitting, onPress: () => void submitForm() }}
      testID="password"
    >
      <NeedsConnectionBanner action="Saving a password" />
      {requiresCurrentPassword && (
        <FormPasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          hint="Forgot it? Sign in with an e-mailed link, then come back here."
          autoComplete="current-password"
          autoFocus
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
          testID="password.current"
        />
      )}
      <FormPasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. Your other devices will ask you to sign in again.`}
        autoComplete="new-password"
        autoFocus={!requiresCurrentPassword}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
        testID="password.new"
      />
      <InlineError message={errors.root?.message} testID="password.error" />
    </Sheet>
  );
}
