import type { ItemPage } from '@planner/client/queries/item-page';
import { getItemsByIds } from '@planner/client/queries/items';
import { getPreorderIds } from '@planner/client/queries/list-content';
import type { AttributeDef } from '@planner/core/model/types';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useLocalQuery } from '../../data/use-local-query';
import { Card, CardRow } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import type { TextInputHandle } from '../../ui/text-input';
import { FillInRow } from './fill-in-row';

/** The rows are not virtualized, because a recycled input would lose its focus and text. */
const ROWS_PER_PAGE = 60;
const PRELOAD_ROW_COUNT = 5;

export function FillInCard({ page, def }: { page: ItemPage; def: AttributeDef }): ReactNode {
  const { id: itemId, rootId } = page.item;
  const [rowLimit, setRowLimit] = useState(ROWS_PER_PAGE);
  const inputsRef = useRef(new Map<string, TextInputHandle | null>());
  // Read once, so that a remote change moves no row while the user types.
  const { data: descendantIds } = useLocalQuery({
    queryKey: ['descendantIds', itemId],
    queryFn: async (database) => (await getPreorderIds(database, [itemId])).slice(1),
    ignoresDataChanges: true,
    structuralSharing: false,
  });
  const shownIds = descendantIds?.slice(0, rowLimit) ?? [];
  const { data: items } = useLocalQuery({
    queryKey: ['itemsByIds', shownIds],
    rootId,
    queryFn: (database) => getItemsByIds(database, shownIds),
    enabled: descendantIds !== undefined,
    keepPreviousData: true,
  });

  if (!descendantIds || !items) return null;
  if (items.length === 0) {
    return (
      <EmptyState
        title="No items yet"
        message="Add some items, then fill in their details here in one go."
        testID="fill-in.empty"
      />
    );
  }

  function focusRow(index: number): void {
    // Loading ahead lets the Next key run through every row.
    if (index >= rowLimit - PRELOAD_ROW_COUNT) setRowLimit(rowLimit + ROWS_PER_PAGE);
    const input = inputsRef.current.get(items?.[index]?.id ?? '');
    if (input) input.focus();
    else Keyboard.dismiss();
  }

  const titlesById = new Map(items.map((item) => [item.id, item.title]));
  return (
    <Card
      title={def.currencyCode ? `${def.name} in ${def.currencyCode}` : def.name}
      testID="fill-in.rows"
    >
      {items.map((item, index) => (
        <FillInRow
          key={`${def.id}.${item.id}`}
          page={page}
          def={def}
          item={item}
          parentTitle={titlesById.get(item.parentId ?? '')}
          isLast={index === items.length - 1}
          onInputRef={(input) => void inputsRef.current.set(item.id, input)}
          onSubmit={() => focusRow(index + 1)}
        />
      ))}
      {descendantIds.length > rowLimit && (
        <CardRow
          title="Show more"
          titleColor="tint"
          onPress={() => setRowLimit(rowLimit + ROWS_PER_PAGE)}
          testID="fill-in.more"
        />
      )}
    </Card>
  );
}
