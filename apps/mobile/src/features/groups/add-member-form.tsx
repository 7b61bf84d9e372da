import { yupResolver } from '@hookform/resolvers/yup';
import { groupMemberRequestSchema } from '@planner/core/protocol/sharing';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { FormEmailField } from '../../forms/form-email-field';
import { getRequestErrorMessage } from '../../forms/request-error';
import { useServices } from '../../services/services-context';
import { useSession } from '../../session/account-context';
import { BarButton } from '../../ui/bar-button';
import { useGroupCache } from './use-groups';

export function AddMemberForm({ groupId }: { groupId: string }): ReactNode {
  const { sharingApi } = useServices();
  const { token } = useSession();
  const { storeGroup } = useGroupCache();
  const form = useForm({
    resolver: yupResolver(groupMemberRequestSchema),
    defaultValues: { email: '' },
    // The form stays open for the next address, which must not be validated while it is typed.
    reValidateMode: 'onSubmit',
  });
  const { isSubmitting } = useFormState({ control: form.control });

  const addMember = form.handleSubmit(async ({ email }) => {
    try {
      storeGroup(await sharingApi.addGroupMember(token, groupId, email));
      form.setValue('email', '');
      AccessibilityInfo.announceForAccessibility('Added');
    } catch (error) {
      form.setError('email', { message: getRequestErrorMessage(error) });
    }
  });

  function submitForm(): void {
    if (!isSubmitting) void addMember();
  }

  return (
    <FormEmailField
      control={form.control}
      name="email"
      label="Add a member"
      placeholder="E-mail address"
      hint="They get a mail. Someone without an account joins when they sign up."
      autoComplete="off"
      onChange={() => form.clearErrors()}
      returnKeyType="send"
      submitBehavior="submit"
      onSubmitEditing={submitForm}
      trailing={
        <BarButton
          isPrimary
          label="Add"
          isLoading={isSubmitting}
          onPress={submitForm}
          testID="group.add"
        />
      }
      testID="group.email"
    />
  );
}
