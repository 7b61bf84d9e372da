import { yupResolver } from '@hookform/resolvers/yup';
import { groupMemberRequestSchema } from '@planner/core/protocol/sharing';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { INVITE_INPUT_PROPS } from '../../forms/keyboard-props';
import { getRequestErrorMessage } from '../../forms/request-error';
import { useServices } from '../../services/services-context';
import { useSession } from '../../session/account-context';
import { BarButton } from '../../ui/bar-button';
import { Card } from '../../ui/card';
import { InlineError } from '../../ui/inline-error';
import { TextInput } from '../../ui/text-input';
import { size, spacing } from '../../ui/tokens';
import { useGroupCache } from './use-groups';

export function AddMemberForm({ groupId }: { groupId: string }): ReactNode {
  const { accessibility, sharingApi } = useServices();
  const { token } = useSession();
  const { storeGroup } = useGroupCache();
  const form = useForm({
    resolver: yupResolver(groupMemberRequestSchema),
    defaultValues: { email: '' },
    // The form stays open for the next address, which must not be validated while it is typed.
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState, formState } = useController({ control: form.control, name: 'email' });

  const addMember = form.handleSubmit(async ({ email }) => {
    try {
      storeGroup(await sharingApi.addGroupMember(token, groupId, email));
      form.setValue('email', '');
      accessibility.announceMessage('Added');
    } catch (error) {
      form.setError('email', { message: getRequestErrorMessage(error) });
    }
  });

  function submitForm(): void {
    if (!formState.isSubmitting) void addMember();
  }

  return (
    <Card title="Add a member" footer="No account yet? They join when they sign up.">
      <View>
        <View style={styles.row}>
          <TextInput
            label="E-mail address"
            placeholder="E-mail address"
            value={field.value}
            onChangeText={(text) => {
              field.onChange(text);
              form.clearErrors();
            }}
            {...INVITE_INPUT_PROPS}
            onSubmitEditing={submitForm}
            style={styles.input}
            testID="group.email"
          />
          <BarButton
            isPrimary
            label="Add"
            isLoading={formState.isSubmitting}
            onPress={submitForm}
            testID="group.add"
          />
        </View>
        <InlineError
          message={fieldState.error?.message}
          style={styles.error}
          testID="group.email.error"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  input: { flex: 1, minHeight: size.field, paddingLeft: spacing.lg },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
