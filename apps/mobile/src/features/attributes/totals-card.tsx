import {
  ATTRIBUTE_TYPES_BY_SEMANTIC_TYPE,
  hasSameSemantics,
} from '@planner/core/attributes/semantic-defs';
import type { AttributeDefDraft } from '@planner/core/model/drafts';
import { SEMANTIC_TYPES, type SemanticType } from '@planner/core/model/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CardRow } from '../../ui/card';
import { size } from '../../ui/tokens';

const SEMANTIC_TYPE_TEXTS: Record<SemanticType, { title: string; hint: string }> = {
  quantity: { title: 'As the quantity', hint: 'How many are needed' },
  unit: { title: 'As the unit', hint: 'Such as m or kg' },
  price: { title: 'As the price', hint: 'Added up for the total cost' },
  packSize: { title: 'As the pack size', hint: 'How many the price buys' },
};

interface TotalsCardProps {
  def: AttributeDefDraft;
  otherDefs: readonly AttributeDefDraft[];
  onChange: (semanticType: SemanticType | null) => void;
  testID: string;
}

/** Renders nothing for a type that totals cannot use. */
export function TotalsCard({ def, otherDefs, onChange, testID }: TotalsCardProps): ReactNode {
  const semanticTypes = SEMANTIC_TYPES.filter((semanticType) =>
    ATTRIBUTE_TYPES_BY_SEMANTIC_TYPE[semanticType].includes(def.type),
  );
  if (semanticTypes.length === 0) return null;

  function getSubtitle(semanticType: SemanticType): string {
    const replacedDef = otherDefs.find((other) =>
      hasSameSemantics(other, { ...def, semanticType }),
    );
    return replacedDef
      ? `Instead of “${replacedDef.name}”`
      : SEMANTIC_TYPE_TEXTS[semanticType].hint;
  }

  return (
    <Card title="Use in totals" testID={testID}>
      {[null, ...semanticTypes].map((semanticType) => {
        const isSelected = semanticType === (def.semanticType ?? null);
        return (
          <CardRow
            key={semanticType ?? 'none'}
            title={semanticType ? SEMANTIC_TYPE_TEXTS[semanticType].title : 'Not used'}
            subtitle={semanticType ? getSubtitle(semanticType) : undefined}
            isSelected={isSelected}
            trailing={!isSelected && <View style={styles.checkMarkSpace} />}
            onPress={() => onChange(semanticType)}
            testID={`${testID}.${semanticType ?? 'none'}`}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Keeps a row's text from wrapping differently once it is selected.
  checkMarkSpace: { width: size.icon },
});
