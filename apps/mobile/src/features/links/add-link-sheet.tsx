import { getItemPage, type ItemPage } from '@planner/client/queries/item-page';
import { getDependencyCycleTitles } from '@planner/client/queries/links';
import type { SearchResult } from '@planner/client/queries/search';
import { LINK_KINDS, type LinkKind } from '@planner/core/model/types';
import { REJECTION_MESSAGES } from '@planner/core/operations/outcome';
import { useLocalSearchParams } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import Repeat from 'lucide-react-native/icons/repeat';
import Eye from 'lucide-react-native/icons/eye';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useExecute } from '../../data/use-execute';
import { useLocalQuery } from '../../data/use-local-query';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { TintProvider } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { UnavailableItemState } from '../item-page/unavailable-item-state';
import { SearchResultPicker } from '../search/search-result-picker';
import { getLinkCandidates } from './link-candidates';
import { LinkKindChips } from './link-kind-chips';
import { describeDependencyCycle, getLinkPrompt } from './link-wording';

const SHEET_PROPS = { title: 'Add link', testID: 'add-link' };

function AddLinkForm({ page: { item }, initialKind }: { page: ItemPage; initialKind: LinkKind }) {
  const { haptics, locale } = useServices();
  const { goBack } = useAppNavigation();
  const { executeOperations } = useExecute();
  const [kind, setKind] = useState(initialKind);
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);

  const { data: results } = useLocalQuery({
    queryKey: ['linkTargets', item.id, searchText, kind],
    queryFn: (database) => getLinkCandidates(database, item, { kind, searchText }),
    keepPreviousData: true,
  });
  // Only a visible row counts as selected.
  const target = results?.find((result) => result.id === selectedId);
  const dependencyId = kind === 'dependsOn' ? target?.id : undefined;
  const { data: cycleTitles } = useLocalQuery({
    queryKey: ['dependencyCycle', item.id, dependencyId],
    queryFn: async (database) =>
      dependencyId
        ? getDependencyCycleTitles(database, { fromId: item.id, toId: dependencyId })
        : null,
    keepPreviousData: true,
  });

  function selectTarget(result: SearchResult): void {
    Keyboard.dismiss();
    setSelectedId(result.id);
  }

  async function saveLink({ id: toId, rootId: toRootId }: SearchResult): Promise<void> {
    setIsSaving(true);
    const result = await executeOperations(item.rootId, [
      { name: 'createLink', args: { fromId: item.id, toId, toRootId, kind } },
    ]);
    if (!result) return setIsSaving(false);
    haptics.playEffect('success');
    goBack();
  }

  return (
    <Sheet
      {...SHEET_PROPS}
      isScrollable={false}
      onCancel={goBack}
      confirm={{
        label: 'Save',
        disabled: !target || Boolean(cycleTitles) || isSaving,
        onPress: () => target && void saveLink(target),
      }}
    >
      <View style={styles.controls}>
        <LinkKindChips kind={kind} onChange={setKind} />
        <SearchField
          label="Search all lists"
          placeholder={getLinkPrompt(item.title, kind)}
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
          testID="add-link.search"
        />
        {cycleTitles && (
          <Banner
            color="danger"
            icon={Repeat}
            title={REJECTION_MESSAGES.dependencyCycle}
            message={describeDependencyCycle(cycleTitles, locale.languageTag)}
            testID="add-link.cycle"
          />
        )}
      </View>
      {results?.length === 0 && searchText.trim() === '' ? (
        // The wrapper keeps the hint at the top, above the keyboard.
        <View>
          <EmptyState
            icon={Link}
            title="Link to anything"
            message="Type a title to find a tool, a task or a part in any of your lists."
            testID="add-link.hint"
          />
        </View>
      ) : (
        <SearchResultPicker
          results={results}
          searchText={searchText}
          selectedId={selectedId}
          onSelect={selectTarget}
          testID="add-link"
        />
      )}
    </Sheet>
  );
}

export function AddLinkSheet(): ReactNode {
  const params = useLocalSearchParams<{ itemId: string; kind?: string }>();
  const { goBack } = useAppNavigation();
  const { data: page } = useLocalQuery({
    queryKey: ['itemPage', params.itemId],
    queryFn: (database) => getItemPage(database, params.itemId),
  });
  const initialKind = LINK_KINDS.find((kind) => kind === params.kind) ?? 'uses';
  const isPresent = page?.item.deleted === false;

  return (
    <TintProvider template={page?.list.template}>
      {isPresent && page.canEdit ? (
        <AddLinkForm page={page} initialKind={initialKind} />
      ) : (
        <Sheet {...SHEET_PROPS} onCancel={goBack}>
          {isPresent ? (
            <EmptyState
              icon={Eye}
              title="You have view access"
              message={`Ask ${page.list.ownerName} for edit access to add links.`}
              testID="add-link.unavailable"
            />
          ) : (
            page !== undefined && <UnavailableItemState testID="add-link.unavailable" />
          )}
        </Sheet>
      )}
    </TintProvider>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
