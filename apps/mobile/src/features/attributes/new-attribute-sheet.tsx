import { yupResolver } from '@hookform/resolvers/yup';
import {
  createNewAttributeSchema,
  toAttributeDefDraft,
  type NewAttributeValues,
} from '@planner/core/attributes/def-form-schemas';
import { generateId } from '@planner/core/model/ids';
import type { AttributeType } from '@planner/core/model/types';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useAvailableItemPage } from '../../data/use-available-item-page';
import { useExecute } from '../../data/use-execute';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useServices } from '../../services/services-context';
import { Card } from '../../ui/card';
import { Sheet } from '../../ui/sheet';
import { TintProvider } from '../../ui/theme';
import { CurrencyRow } from './currency-row';
import { InputRow } from './input-row';
import { TotalsCard } from './totals-card';
import { TypePicker } from './type-picker';

export function NewAttributeSheet(): ReactNode {
  const { rootId = '' } = useLocalSearchParams<{ rootId?: string }>();
  const { haptics, locale } = useServices();
  const { executeOperations } = useExecute();
  const { goBack } = useAppNavigation();
  const page = useAvailableItemPage(rootId);
  const [defId] = useState(generateId);
  const otherDefs = page?.defs.filter((def) => def.id !== defId) ?? [];

  const { control, handleSubmit, setValue } = useForm<NewAttributeValues>({
    resolver: yupResolver(createNewAttributeSchema(otherDefs)),
    defaultValues: {
      name: '',
      type: 'text',
      optionLines: '',
      currencyCode: locale.currencyCode,
    },
  });
  const { errors, isSubmitted, isSubmitting } = useFormState({ control });
  const values = useWatch({ control }) as NewAttributeValues;
  const allowClosing = useDiscardConfirmation(values.name !== '' || values.optionLines !== '');

  function selectType(type: AttributeType): void {
    haptics.playEffect('selection');
    setValue('type', type);
    setValue('semanticType', undefined);
  }

  const submitForm = handleSubmit(async (submittedValues) => {
    const draft = toAttributeDefDraft(defId, submittedValues, otherDefs);
    const result = await executeOperations(rootId, [
      { name: 'createAttributeDef', args: draft },
      // Only an update takes a semantic type from the definition that has it.
      { name: 'updateAttributeDef', args: { defId, semanticType: draft.semanticType } },
    ]);
    if (!result) return;
    allowClosing();
    goBack();
  });

  return (
    <TintProvider template={page?.list.template}>
      <Sheet
        title="New attribute"
        onCancel={goBack}
        confirm={{ label: 'Add', disabled: isSubmitting, onPress: () => void submitForm() }}
        testID="new-attribute"
      >
        <Card>
          <InputRow
            label="Name"
            placeholder="Name"
            variant="heading"
            autoFocus
            value={values.name}
            onChangeText={(name) => setValue('name', name, { shouldValidate: isSubmitted })}
            error={errors.name?.message}
            testID="new-attribute.name"
          />
        </Card>
        <TypePicker value={values.type} onChange={selectType} testID="new-attribute.type" />
        {values.type === 'currency' && (
          <Card>
            <CurrencyRow
              currencyCode={values.currencyCode}
              onChange={(currencyCode) => setValue('currencyCode', currencyCode)}
              testID="new-attribute.currency"
            />
          </Card>
        )}
        {values.type === 'choice' && (
          <Card title="Options">
            <InputRow
              label="Options"
              placeholder="One on each line"
              multiline
              scrollEnabled={false}
              value={values.optionLines}
              onChangeText={(text) =>
                setValue('optionLines', text, { shouldValidate: isSubmitted })
              }
              error={errors.optionLines?.message}
              style={styles.options}
              testID="new-attribute.options"
            />
          </Card>
        )}
        <TotalsCard
          def={toAttributeDefDraft(defId, values, otherDefs)}
          otherDefs={otherDefs}
          onChange={(semanticType) => setValue('semanticType', semanticType)}
          testID="new-attribute.totals"
        />
      </Sheet>
    </TintProvider>
  );
}

const styles = StyleSheet.create({
  options: { minHeight: 90 },
});
