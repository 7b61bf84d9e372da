import type { SharedValues } from '@planner/client/queries/attribute-values';
import type { AttributeDef, Value } from '@planner/core/model/types';
import { useState, type ReactNode } from 'react';
import { Card } from '../../ui/card';
import { AttributeEditor } from './attribute-editor';

interface ValuesCardProps extends SharedValues {
  defs: AttributeDef[];
  /** The attribute whose editor starts focused or expanded. */
  initialDefId?: string;
  canEdit: boolean;
  savesWhileTyping: (def: AttributeDef) => boolean;
  /** Resolves to a falsy value if nothing was written. */
  saveValue: (def: AttributeDef, value: Value | null) => Promise<unknown>;
  /** Each editor has the testID `${testID}.${def.id}`. */
  testID: string;
}

/** One editor per attribute of the list. */
export function ValuesCard(props: ValuesCardProps): ReactNode {
  const { defs, values, mixedDefIds, canEdit, savesWhileTyping, saveValue, testID } = props;
  const [expandedDefId, setExpandedDefId] = useState(props.initialDefId ?? null);
  if (defs.length === 0) return null;

  const hasSeveralPrices = defs.filter((def) => def.semanticType === 'price').length > 1;
  return (
    <Card footer={canEdit ? getPriceHint(defs, hasSeveralPrices) : undefined} testID={testID}>
      {defs.map((def) => (
        <AttributeEditor
          key={def.id}
          def={def}
          label={hasSeveralPrices ? getLabelWithCurrency(def) : def.name}
          value={values[def.id] ?? null}
          isMixed={mixedDefIds.includes(def.id)}
          canEdit={canEdit}
          savesWhileTyping={savesWhileTyping(def)}
          autoFocus={canEdit && def.id === props.initialDefId}
          isExpanded={canEdit && def.id === expandedDefId}
          setIsExpanded={(isExpanded) => setExpandedDefId(isExpanded ? def.id : null)}
          saveValue={(value) => saveValue(def, value)}
          testID={`${testID}.${def.id}`}
        />
      ))}
    </Card>
  );
}

function getLabelWithCurrency({ name, currencyCode }: AttributeDef): string {
  return currencyCode && !name.includes(currencyCode) ? `${name} (${currencyCode})` : name;
}

function getPriceHint(defs: AttributeDef[], hasSeveralPrices: boolean): string | undefined {
  const packSizeDef = defs.find((def) => def.semanticType === 'packSize');
  const hints = [
    hasSeveralPrices && 'An item has one price.',
    packSizeDef && `“${packSizeDef.name}” is how many the price buys, such as a box of 100.`,
  ];
  return hints.filter(Boolean).join(' ') || undefined;
}
