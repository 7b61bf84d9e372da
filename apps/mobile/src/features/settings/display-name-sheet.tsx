import { yupResolver } from '@hookform/resolvers/yup';
import {
  updateAccountRequestSchema,
  type UpdateAccountRequest,
} from '@planner/core/protocol/account';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { FormTextField } from '../../forms/form-text-field';
import { NeedsConnectionBanner } from '../../forms/needs-connection-banner';
import { setRequestError } from '../../forms/request-error';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useServices } from '../../services/services-context';
import { useSession } from '../../session/account-context';
import { InlineError } from '../../ui/inline-error';
import { Sheet } from '../../ui/sheet';
import { useStoreAccount } from './use-account-query';

export function DisplayNameSheet(): ReactNode {
  const { accountApi } = useServices();
  const { token, user } = useSession();
  const { goBack } = useAppNavigation();
  const storeAccount = useStoreAccount();
  const form = useForm<UpdateAccountRequest>({
    resolver: yupResolver(updateAccountRequestSchema),
    defaultValues: { displayName: user.displayName },
  });
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const allowClosing = useDiscardConfirmation(isDirty);

  const submitForm = form.handleSubmit(async (request) => {
    try {
      await storeAccount(await accountApi.updateAccount(token, request));
      allowClosing();
      goBack();
    } catch (error) {
      setRequestError(form, error);
    }
  });

  return (
    <Sheet
      title="Your name"
      onCancel={goBack}
      confirm={{ label: 'Save', isLoading: isSubmitting, onPress: () => void submitForm() }}
      testID="display-name"
    >
      <NeedsConnectionBanner action="Changing your name" />
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        hint="People you share lists with will see it."
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
        testID="display-name.name"
      />
      <InlineError message={errors.root?.message} testID="display-name.error" />
    </Sheet>
  );
}
