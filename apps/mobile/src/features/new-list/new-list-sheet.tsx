import { yupResolver } from '@hookform/resolvers/yup';
import { createList } from '@planner/client/commands/create-list';
import { listTitleSchema } from '@planner/core/model/field-schemas';
import type { Template } from '@planner/core/model/types';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as yup from 'yup';
import { useExecute } from '../../data/use-execute';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useServices } from '../../services/services-context';
import { Card } from '../../ui/card';
import { InlineError } from '../../ui/inline-error';
import { Sheet } from '../../ui/sheet';
import { TextInput } from '../../ui/text-input';
import { spacing } from '../../ui/tokens';
import { TemplatePicker } from './template-picker';

const formSchema = yup.object({ title: listTitleSchema.trim() });

export function NewListSheet(): ReactNode {
  const { haptics, locale } = useServices();
  const { executeCommand } = useExecute();
  const { goBack, openItem } = useAppNavigation();
  const [template, setTemplate] = useState<Template>('blank');
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { title: '' },
  });
  const { errors, isDirty, isSubmitting } = useFormState({ control });
  const { value, onChange } = useController({ control, name: 'title' }).field;
  const allowClosing = useDiscardConfirmation(isDirty);

  const submitForm = handleSubmit(async ({ title }) => {
    const result = await executeCommand((client) =>
      createList(client, { title, template, currencyCode: locale.currencyCode }),
    );
    if (!result) return;
    allowClosing();
    openItem(result.rootId);
  });

  return (
    <Sheet
      title="New list"
      onCancel={goBack}
      confirm={{ label: 'Create', disabled: isSubmitting, onPress: () => void submitForm() }}
      testID="new-list"
    >
      <Card>
        <TextInput
          label="List title"
          placeholder="List title"
          variant="heading"
          value={value}
          onChangeText={onChange}
          autoFocus
          // Return only closes the keyboard, which covers the templates on a small phone.
          returnKeyType="done"
          style={styles.title}
          testID="new-list.title"
        />
      </Card>
      <InlineError
        message={errors.title?.message}
        style={styles.error}
        testID="new-list.title.error"
      />
      <TemplatePicker
        value={template}
        onChange={(nextTemplate) => {
          haptics.playEffect('selection');
          setTemplate(nextTemplate);
        }}
        testID="new-list.template"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: 58, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  error: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg },
});
