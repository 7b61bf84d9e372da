import { copyItems, moveItems } from '@planner/client/commands/transfer-items';
import { getLists } from '@planner/client/queries/lists';
import type { TreeNode } from '@planner/client/queries/tree-nodes';
import { getPathIds } from '@planner/core/model/tree-queries';
import { REJECTION_MESSAGES } from '@planner/core/operations/outcome';
import { quoteTitle } from '@planner/core/text/quote-title';
import { useLocalSearchParams } from 'expo-router';
import ListX from 'lucide-react-native/icons/list-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExecute } from '../../data/use-execute';
import { useLocalQuery } from '../../data/use-local-query';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { TintProvider } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { SearchResultPicker } from '../search/search-result-picker';
import { useSearchResults } from '../search/use-search-results';
import { TreePicker } from './tree-picker';

const MODES = {
  move: { title: 'Move to', confirmLabel: 'Move', doneText: 'Moved to', transferItems: moveItems },
  copy: {
    title: 'Copy to list',
    confirmLabel: 'Copy',
    doneText: 'Copied to',
    transferItems: copyItems,
  },
};

type Target = Pick<TreeNode, 'id' | 'rootId' | 'title'>;

/** Picks a parent in the same list to move items to, or in any editable list to copy them to. */
export function MoveSheet(): ReactNode {
  const params = useLocalSearchParams<{ rootId: string; itemIds?: string; mode?: string }>();
  const { rootId } = params;
  const itemIds = params.itemIds?.split(',') ?? [];
  const isMove = params.mode !== 'copy';
  const mode = isMove ? MODES.move : MODES.copy;
  const { goBack } = useAppNavigation();
  const { executeCommand, offerUndo } = useExecute();
  const [searchText, setSearchText] = useState('');
  const [target, setTarget] = useState<Target>();
  const [isSaving, setIsSaving] = useState(false);

  const { data: lists } = useLocalQuery({ queryKey: ['lists'], queryFn: getLists });
  const { data: pathIds } = useLocalQuery({
    queryKey: ['pathIds', itemIds[0]],
    rootId,
    queryFn: (database) => getPathIds(database, itemIds[0] ?? ''),
  });
  const results = useSearchResults({
    text: searchText,
    isEditable: true,
    rootId: isMove ? rootId : undefined,
  });
  const sourceList = lists?.find((list) => list.rootId === rootId);
  const targetLists = lists?.filter(
    (list) => list.role !== 'view' && (!isMove || list === sourceList),
  );

  async function transferToTarget(chosenTarget: Target): Promise<void> {
    setIsSaving(true);
    const result = await executeCommand(
      (client, onProgress) =>
        mode.transferItems(client, { rootId, itemIds, target: chosenTarget, onProgress }),
      isMove ? 'Moving…' : 'Copying…',
    );
    setIsSaving(false);
    if (!result) return;
    goBack();
    offerUndo(
      `${mode.doneText} ${quoteTitle(chosenTarget.title)}`,
      chosenTarget.rootId,
      result.undoOperations,
    );
  }

  /** The new rows may not include the target, and a hidden target must not be confirmed. */
  function changeSearchText(text: string): void {
    setSearchText(text);
    setTarget(undefined);
  }

  function getNote({ id }: TreeNode): string | undefined {
    if (!isMove) return undefined;
    if (itemIds.includes(id)) return 'Being moved';
    return id === pathIds?.at(-2) ? 'Current place' : undefined;
  }

  function renderPicker(): ReactNode {
    if (!targetLists || !pathIds) return null;
    if (!sourceList) {
      return (
        <EmptyState
          icon={ListX}
          title={REJECTION_MESSAGES.listNotFound}
          message="It was deleted, or it is no longer shared with you."
        />
      );
    }
    if (targetLists.length === 0) {
      const message = isMove ? REJECTION_MESSAGES.forbidden : 'Make a list of your own first.';
      return <EmptyState icon={ListX} title="No list to edit" message={message} />;
    }
    if (searchText.trim() !== '') {
      return (
        <SearchResultPicker
          results={results}
          searchText={searchText}
          selectedId={target?.id}
          onSelect={setTarget}
          testID="move"
        />
      );
    }
    return (
      <TreePicker
        rootIds={targetLists.map((list) => list.rootId)}
        initialPathIds={isMove ? pathIds.slice(0, -1) : []}
        getNote={getNote}
        selectedId={target?.id}
        onSelect={setTarget}
      />
    );
  }

  return (
    <TintProvider template={sourceList?.template}>
      <Sheet
        title={mode.title}
        isScrollable={false}
        onCancel={goBack}
        confirm={{
          label: mode.confirmLabel,
          disabled: !target,
          isLoading: isSaving,
          onPress: () => target && void transferToTarget(target),
        }}
        testID="move"
      >
        {sourceList && targetLists?.length !== 0 && (
          <View style={styles.search}>
            <SearchField
              label={isMove ? 'Search this list' : 'Search your lists'}
              value={searchText}
              onChangeText={changeSearchText}
              testID="move.search"
            />
          </View>
        )}
        {renderPicker()}
      </Sheet>
    </TintProvider>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
