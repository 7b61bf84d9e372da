import { setValue } from '@planner/client/commands/set-value';
import type { ItemPage } from '@planner/client/queries/item-page';
import { getItemsByIds, type ItemWithValues } from '@planner/client/queries/items';
import type { AttributeDef, AttributeType } from '@planner/core/model/types';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useExecute } from '../../data/use-execute';
import { useLocalQuery } from '../../data/use-local-query';
import { Card, CardRow } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import type { TextInputHandle } from '../../ui/text-input';
import { AttributeEditor } from '../item-detail/attribute-editor';
import { FillInHeading } from './fill-in-heading';
import { FillInRow } from './fill-in-row';

/** The rows are not virtualized, because a recycled input would lose its focus and text. */
const ROWS_PER_PAGE = 60;
const PRELOAD_ROW_COUNT = 5;
const TYPED_ATTRIBUTE_TYPES: AttributeType[] = ['text', 'number', 'currency'];

interface FillInCardProps {
  page: ItemPage;
  def: AttributeDef;
  /** Undefined while loading. */
  rowIds: string[] | undefined;
}

export function FillInCard({ page, def, rowIds }: FillInCardProps): ReactNode {
  const { id: itemId, rootId } = page.item;
  const { executeCommand } = useExecute();
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const [latestText, setLatestText] = useState('');
  const [rowLimit, setRowLimit] = useState(ROWS_PER_PAGE);
  const inputsRef = useRef(new Map<string, TextInputHandle | null>());
  const shownIds = rowIds?.slice(0, rowLimit) ?? [];
  const { data: items } = useLocalQuery({
    queryKey: ['itemsByIds', shownIds],
    rootId,
    queryFn: (database) => getItemsByIds(database, shownIds),
    enabled: rowIds !== undefined,
    keepPreviousData: true,
  });
  // A parent need not be among the rows.
  const parentIds = [...new Set(items?.map((item) => item.parentId ?? itemId))].filter(
    (id) => id !== itemId,
  );
  const { data: parents } = useLocalQuery({
    queryKey: ['itemsByIds', parentIds],
    rootId,
    queryFn: (database) => getItemsByIds(database, parentIds),
    enabled: items !== undefined,
    keepPreviousData: true,
  });

  if (!rowIds || !items || !parents) return null;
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

  const titlesById = new Map(parents.map((parent) => [parent.id, parent.title]));

  function renderInputRow(item: ItemWithValues, index: number, rows: ItemWithValues[]) {
    return (
      <FillInRow
        key={item.id}
        page={page}
        def={def}
        item={item}
        parentTitle={titlesById.get(item.parentId ?? '')}
        isLast={index === rows.length - 1}
        isExpanded={page.canEdit && item.id === expandedId}
        latestText={latestText}
        onExpand={() => setExpandedId(item.id)}
        onInputRef={(input) => void inputsRef.current.set(item.id, input)}
        onSubmit={(text) => {
          setLatestText(text);
          focusRow(index + 1);
        }}
      />
    );
  }

  function renderPickerRow(item: ItemWithValues, index: number, rows: ItemWithValues[]) {
    const precedingSibling = rows.slice(0, index).findLast((row) => row.parentId === item.parentId);
    return (
      <AttributeEditor
        key={item.id}
        def={def}
        label={`${def.name} of ${item.title}`}
        heading={
          <FillInHeading
            wrapsControl
            title={item.title}
            caption={titlesById.get(item.parentId ?? '')}
          />
        }
        value={item.values[def.id] ?? null}
        precedingValue={precedingSibling?.values[def.id]}
        isMixed={false}
        canEdit={page.canEdit}
        savesWhileTyping={false}
        isExpanded={page.canEdit && item.id === expandedId}
        setIsExpanded={(isExpanded) => setExpandedId(isExpanded ? item.id : null)}
        saveValue={(value) => executeCommand((client) => setValue(client, def, [item.id], value))}
        testID={`fill-in.row.${item.id}`}
      />
    );
  }

  return (
    <Card
      title={def.currencyCode ? `${def.name} in ${def.currencyCode}` : def.name}
      testID="fill-in.rows"
    >
      {items.map(TYPED_ATTRIBUTE_TYPES.includes(def.type) ? renderInputRow : renderPickerRow)}
      {rowIds.length > rowLimit && (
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
