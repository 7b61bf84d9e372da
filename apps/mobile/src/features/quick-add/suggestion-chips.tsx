import { deleteHistoryTitle } from '@planner/client/queries/item-history';
import type { ItemPage } from '@planner/client/queries/item-page';
import { getSuggestions, type Suggestion } from '@planner/client/queries/suggestions';
import type { QuickAddEntry } from '@planner/core/quick-add/parse-quick-add-text';
import { quoteTitle } from '@planner/core/text/quote-title';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import History from 'lucide-react-native/icons/history';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useExecute } from '../../data/use-execute';
import { useLocalQuery } from '../../data/use-local-query';
import { useServices } from '../../services/services-context';
import { Chip } from '../../ui/chip';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { COMPACT_FONT_SCALE, spacing } from '../../ui/tokens';
import { getSuggestionWording } from './suggestion-wording';

const ICONS = { create: History, raise: CirclePlus, uncheck: Square };
const REMOVE_ACTIONS = [{ name: 'remove', label: 'Remove from suggestions' }];

interface SuggestionChipsProps {
  page: ItemPage;
  parentId: string;
  entry: QuickAddEntry;
  onPress: (suggestion: Suggestion) => Promise<void>;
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

  const [pendingTitles, setPendingTitles] = useState<string[]>([]);

  /** Hides the chip until the suggestions include the write, so that it cannot be added twice. */
  async function addSuggestion(suggestion: Suggestion): Promise<void> {
    setPendingTitles((titles) => [...titles, suggestion.title]);
    await onPress(suggestion);
    await refetch();
    setPendingTitles((titles) => titles.filter((title) => title !== suggestion.title));
  }

  async function removeSuggestion({ title }: Suggestion): Promise<void> {
    const result = await executeCommand(({ database }) =>
      deleteHistoryTitle(database, rootId, title),
    );
    if (result === null) return;
    showToast({ message: `Removed ${quoteTitle(title)} from suggestions` });
    await refetch();
  }

  if (request.isShoppingList && entry.title === '' && suggestions?.length === 0) {
    return (
      <Text
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.hint}
        testID="quick-add.hint"
      >
        Try “2 milk” or “500 g flour”, or paste a list
      </Text>
    );
  }

  const shownSuggestions = suggestions?.filter(({ title }) => !pendingTitles.includes(title));
  return shownSuggestions?.map((suggestion, index) => {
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
        onPress={() => void addSuggestion(suggestion)}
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
  hint: { alignSelf: 'center', paddingLeft: spacing.xs },
  chip: { maxWidth: 280 },
});
