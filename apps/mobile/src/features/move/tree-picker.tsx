import { getTreeNodes, type TreeNode } from '@planner/client/queries/tree-nodes';
import { useState, type ReactNode } from 'react';
import { useLocalQuery } from '../../data/use-local-query';
import { KeyboardAwareList } from '../../ui/keyboard-aware-list';
import { ListCardCell } from '../../ui/list-card-cell';
import { TreeRow } from './tree-row';

/** A row further down than this is scrolled into view when the picker opens. */
const INITIALLY_VISIBLE_ROW_COUNT = 8;

interface TreePickerProps {
  rootIds: string[];
  /** From a root downwards. These items start expanded, and the last one is in view. */
  initialPathIds: string[];
  getNote: (node: TreeNode) => string | undefined;
  selectedId: string | undefined;
  onSelect: (node: TreeNode) => void;
}

export function TreePicker({
  rootIds,
  initialPathIds,
  getNote,
  selectedId,
  onSelect,
}: TreePickerProps): ReactNode {
  const [expandedIds, setExpandedIds] = useState(() => new Set(initialPathIds));
  const { data: nodes } = useLocalQuery({
    queryKey: ['treeNodes', rootIds, [...expandedIds]],
    queryFn: (database) => getTreeNodes(database, rootIds, [...expandedIds]),
    keepPreviousData: true,
    structuralSharing: false,
  });
  const [initialIndex, setInitialIndex] = useState<number>();
  if (!nodes) return null;
  if (initialIndex === undefined)
    setInitialIndex(nodes.findIndex((node) => node.id === initialPathIds.at(-1)));

  function toggleNode(id: string): void {
    const newIds = new Set(expandedIds);
    if (!newIds.delete(id)) newIds.add(id);
    setExpandedIds(newIds);
  }

  return (
    <KeyboardAwareList
      data={nodes}
      keyExtractor={(node) => node.id}
      initialScrollIndex={
        (initialIndex ?? 0) > INITIALLY_VISIBLE_ROW_COUNT ? initialIndex : undefined
      }
      renderItem={({ item: node, index }) => (
        <ListCardCell index={index} rowCount={nodes.length}>
          <TreeRow
            node={node}
            note={getNote(node)}
            isSelected={node.id === selectedId}
            isExpanded={expandedIds.has(node.id)}
            onSelect={() => onSelect(node)}
            onToggle={() => toggleNode(node.id)}
          />
        </ListCardCell>
      )}
    />
  );
}
