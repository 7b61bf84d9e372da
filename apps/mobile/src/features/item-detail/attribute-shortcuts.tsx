import { getSuggestedSemanticDefs } from '@planner/core/attributes/semantic-defs';
import type { AttributeDefDraft } from '@planner/core/model/drafts';
import type { AttributeDef } from '@planner/core/model/types';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExecute } from '../../data/use-execute';
import { useServices } from '../../services/services-context';
import { Chip } from '../../ui/chip';
import { spacing } from '../../ui/tokens';

interface AttributeShortcutsProps {
  rootId: string;
  defs: AttributeDef[];
}

/** Adds the attributes that totals use with one press, and opens the Attributes sheet. */
export function AttributeShortcuts({ rootId, defs }: AttributeShortcutsProps): ReactNode {
  const router = useRouter();
  const { haptics, locale } = useServices();
  const { executeOperations } = useExecute();

  function addAttribute(draft: AttributeDefDraft): void {
    haptics.playEffect('selection');
    void executeOperations(rootId, [{ name: 'createAttributeDef', args: draft }]);
  }

  return (
    <View style={styles.shortcuts}>
      {getSuggestedSemanticDefs(defs, locale.currencyCode).map((draft) => (
        <Chip
          key={draft.id}
          icon={Plus}
          label={`Add ${draft.name}`}
          text={draft.name}
          onPress={() => addAttribute(draft)}
          testID={`attribute-shortcuts.add.${draft.semanticType}`}
        />
      ))}
      <Chip
        icon={Tags}
        label="Edit attributes"
        text="Attributes"
        onPress={() => router.navigate(`/sheets/attributes/${rootId}`)}
        testID="attribute-shortcuts.manage"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.sm,
  },
});
