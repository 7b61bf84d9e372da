import { yupResolver } from '@hookform/resolvers/yup';
import { groupRequestSchema } from '@planner/core/protocol/sharing';
import { useLocalSearchParams, useRouter } from 'expo-router';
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
import { useGroupCache, useGroups } from './use-groups';

/** Renames the group of the route parameter `groupId`, or creates a group without it. */
export function GroupNameSheet(): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId?: string }>();
  const { sharingApi } = useServices();
  const { token } = useSession();
  const router = useRouter();
  const { goBack } = useAppNavigation();
  const { storeGroup } = useGroupCache();
  const currentName = useGroups().data?.find(({ id }) => id === groupId)?.name;
  const form = useForm({
    resolver: yupResolver(groupRequestSchema),
    defaultValues: { name: currentName ?? '' },
  });
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const allowClosing = useDiscardConfirmation(isDirty);
  const isNew = groupId === undefined;

  const saveName = form.handleSubmit(async ({ name }) => {
    try {
      const group = isNew
        ? await sharingApi.createGroup(token, name)
        : await sharingApi.renameGroup(token, groupId, name);
      storeGroup(group);
      allowClosing();
      goBack();
      if (isNew) router.navigate(`/groups/${group.id}`);
    } catch (error) {
      setRequestError(form, error);
    }
  });

  function submitForm(): void {
    if (!isSubmitting) void saveName();
  }

  return (
    <Sheet
      title={isNew ? 'New group' : 'Rename group'}
      onCancel={goBack}
      confirm={{ label: isNew ? 'Create' : 'Save', isLoading: isSubmitting, onPress: submitForm }}
      testID="group-name"
    >
      <NeedsConnectionBanner action={isNew ? 'Creating a group' : 'Renaming a group'} />
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Family"
        hint={isNew ? 'You add its members next.' : 'Every member sees this name.'}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
        testID="group-name.name"
      />
      <InlineError message={errors.root?.message} testID="group-name.error" />
    </Sheet>
  );
}
