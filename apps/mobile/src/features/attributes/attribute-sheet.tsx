import type { ItemPage } from '@planner/client/queries/item-page';
import { createNameSchema } from '@planner/core/attributes/def-form-schemas';
import type { AttributeDef } from '@planner/core/model/types';
import { toSingleLine } from '@planner/core/import/normalize-text';
import { useLocalSearchParams } from 'expo-router';
import Shapes from 'lucide-react-native/icons/shapes';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { parseTrimmedText, useAutosavedField } from '../../forms/use-autosaved-field';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useServices } from '../../services/services-context';
import { Card, CardRow } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { EditingSheet } from '../item-detail/editing-sheet';
import { AttributeIcon } from './attribute-icon';
import { describeAttribute, TYPE_LABELS } from './attribute-wording';
import { CurrencyRow } from './currency-row';
import { InputRow } from './input-row';
import { OptionsCard } from './options-card';
import { TotalsCard } from './totals-card';
import { useAttributeActions } from './use-attribute-actions';

/** Edits one definition in place. */
export function AttributeSheet(): ReactNode {
  const { rootId = '', defId } = useLocalSearchParams<{ rootId?: string; defId?: string }>();
  const locale = useServices().locale.languageTag;

  function renderContent({ defs, canEdit }: ItemPage): ReactNode {
    const def = defs.find(({ id }) => id === defId);
    if (!def) {
      return (
        <EmptyState
          icon={Trash}
          title="This attribute was deleted"
          message="Its values went with it. The items are still there."
          testID="attribute.deleted"
        />
      );
    }
    if (canEdit)
      return <AttributeForm def={def} otherDefs={defs.filter((other) => other !== def)} />;
    return (
      <Card>
        <CardRow title={def.name} subtitle={describeAttribute(def, locale)} />
      </Card>
    );
  }

  return (
    <EditingSheet
      title="Attribute"
      itemId={rootId}
      renderContent={renderContent}
      testID="attribute"
    />
  );
}

function AttributeForm({ def, otherDefs }: { def: AttributeDef; otherDefs: AttributeDef[] }) {
  const { goBack } = useAppNavigation();
  const actions = useAttributeActions(def, otherDefs);
  const nameField = useAutosavedField({
    value: def.name,
    storedText: def.name,
    parseText: (text) =>
      parseTrimmedText(createNameSchema(def.type, otherDefs), toSingleLine(text)),
    saveValue: (name) => actions.updateDef({ name }),
  });

  async function deleteAndClose(): Promise<void> {
    Keyboard.dismiss();
    if (await actions.deleteDef()) goBack();
  }

  return (
    <>
      <Card
        footer={def.currencyCode ? 'Changing the currency does not convert amounts.' : undefined}
      >
        <InputRow
          {...nameField.inputProps}
          label="Name"
          placeholder="Name"
          variant="heading"
          multiline
          scrollEnabled={false}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          leading={<AttributeIcon def={def} color="tint" />}
          error={nameField.error}
          testID="attribute.name"
        />
        <CardRow icon={Shapes} title="Type" value={TYPE_LABELS[def.type]} />
        {def.currencyCode !== null && (
          <CurrencyRow
            currencyCode={def.currencyCode}
            onChange={(currencyCode) => void actions.updateDef({ currencyCode })}
            testID="attribute.currency"
          />
        )}
      </Card>
      {def.type === 'choice' && <OptionsCard options={def.options} actions={actions} />}
      <TotalsCard
        def={def}
        otherDefs={otherDefs}
        onChange={(semanticType) => void actions.updateDef({ semanticType })}
        testID="attribute.totals"
      />
      <Card>
        <CardRow
          icon={Trash}
          title="Delete attribute"
          titleColor="danger"
          onPress={() => void deleteAndClose()}
          testID="attribute.delete"
        />
      </Card>
    </>
  );
}
