import { deleteHistoryTitle } from '@planner/client/queries/item-history';
import type { ItemPage } from '@planner/client/queries/item-page';
import { getSuggestions, type Suggestion } from '@planner/client/queries/suggestions';
import type { QuickAddEntry } from '@planner/core/quick-add/parse-quick-add-text';
import History from 'lucide-react-native/icons/history';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useExecute } from '../../data/use-execute';
import { useLocalQuery } from '../../data/use-local-query';
import { useServices } from '../../services/services-context';
import { Chip } from '../../ui/chip';
import { showToast } from '../../ui/toast';
import { quoteTitle } from '../item-page/use-item-actions';
import { getSuggestionWording } from './suggestion-wording';

const ICONS = { create: History, raise: ListPlus, uncheck: Square };
const REMOVE_ACTIONS = [{ name: 'remove', label: 'Remove from suggestions' }];

interface SuggestionChipsProps {
  page: ItemPage;
  parentId: string;
  entry: QuickAddEntry;
  onPress: (suggestion: Suggestion) => void;
}

export function SuggestionChips({
  page,
  parentId,
  entry,
  onPress,
}: SuggestionChipsProps): ReactNode {
  const locale = useServices().locale.languageTag;
  const { executeCommand } = useExecute();
  const { rootId, template } = page.list;
  const request = { rootId, parentId, isShoppingList: template === 'shopping', entry };
  const { data: suggestions, refetch } = useLocalQuery({
    queryKey: ['suggestions', request],
    rootId,
    queryFn: (database) => getSuggestions(database, request),
    keepPreviousData: true,
  });

  async function removeSuggestion({ title }: Suggestion): Promise<void> {
    const result = await executeCommand(({ database }) =>
      deleteHistoryTitle(database, rootId, title),
    );
    if (result === null) return;
    showToast({ message: `Removed ${quoteTitle(title)} from suggestions` });
    await refetch();
  }

  return suggestions?.map((suggestion, index) => {
    const { detail, label } = getSuggestionWording(suggestion, {
      defs: page.defs,
      locale,
      parentId,
    });
    const isRemovable = suggestion.type === 'create' && suggestion.isRemovable;
    const remove = isRemovable ? () => void removeSuggestion(suggestion) : undefined;
    return (
      <Chip
        key={suggestion.title}
        icon={ICONS[suggestion.type]}
        text={detail === null ? suggestion.title : `${suggestion.title} · ${detail}`}
        label={label}
        onPress={() => onPress(suggestion)}
        onLongPress={remove}
        accessibilityActions={isRemovable ? REMOVE_ACTIONS : undefined}
        onAccessibilityAction={remove}
        style={styles.chip}
        testID={`quick-add.suggestion.${index}`}
      />
    );
  });
}

const styles = StyleSheet.create({
  chip: { maxWidth: 280 },
});
