import { dropItem } from '@planner/client/commands/drop-item';
import type { ItemPage } from '@planner/client/queries/item-page';
import { getGroupMembers } from '@planner/client/queries/outline-groups';
import type { Outline } from '@planner/client/queries/outline-reader';
import { mergeGroupOrder } from '@planner/core/grouping/group-by-value';
import { useExecute } from '../../data/use-execute';
import { useServices } from '../../services/services-context';
import { showToast } from '../../ui/toast';
import {
  getStepDestination,
  resolveGroupDrop,
  resolveItemDrop,
  type Destination,
  type DragSource,
  type DropSlot,
  type MoveDirection,
} from './outline-moves';
import type { OutlineSettings } from './use-outline-settings';

const STEP_ANNOUNCEMENTS: Record<MoveDirection, string> = {
  up: 'Moved up',
  down: 'Moved down',
  indent: 'Indented',
  outdent: 'Outdented',
};

export interface Restructure {
  /** False while all leaves are grouped, where rows have different parents and no depth. */
  canNest: boolean;
  canStep(itemId: string, direction: MoveDirection): boolean;
  stepItem(itemId: string, direction: MoveDirection): Promise<void>;
  dropEntry(source: DragSource, slot: DropSlot): Promise<void>;
  reorderGroups(groupKeys: string[]): Promise<void>;
}

export function useRestructure(
  { item: pageItem }: ItemPage,
  outline: Outline,
  { groupDef, includesAllLeaves, setExpanded }: OutlineSettings,
  prepareForMove: () => void,
): Restructure {
  const { rootId } = pageItem;
  const { executeOperations, executeCommand } = useExecute();
  const { accessibility, haptics, locale } = useServices();
  const canNest = !(groupDef && includesAllLeaves);

  function findDestination(itemId: string, direction: MoveDirection): Destination | null {
    return canNest ? getStepDestination(outline.entries, itemId, direction, pageItem) : null;
  }

  /** Keeps a moved row visible. */
  function expandParent({ parentId }: Destination): void {
    if (parentId !== pageItem.id && parentId !== pageItem.parentId) setExpanded(parentId, true);
  }

  async function stepItem(itemId: string, direction: MoveDirection): Promise<void> {
    const destination = findDestination(itemId, direction);
    if (!destination) return accessibility.announceMessage("Can't move further");
    haptics.playEffect('selection');
    prepareForMove();
    expandParent(destination);
    const args = { itemId, ...destination };
    if (!(await executeOperations(rootId, [{ name: 'moveItem', args }]))) return;
    if (destination.parentId === pageItem.parentId) showToast({ message: 'Moved up one level' });
    else accessibility.announceMessage(STEP_ANNOUNCEMENTS[direction]);
  }

  async function reorderGroups(groupKeys: string[]): Promise<void> {
    if (!groupDef) return;
    const groupOrder = mergeGroupOrder(groupDef.groupOrder, groupKeys);
    await executeOperations(rootId, [
      { name: 'updateAttributeDef', args: { defId: groupDef.id, groupOrder } },
    ]);
  }

  /** A leaf that inherits a value returns to that value's group after a drop on Ungrouped. */
  async function explainInheritedGroup(itemId: string): Promise<void> {
    if (!groupDef || !includesAllLeaves) return;
    const grouping = { def: groupDef, includesAllLeaves, locale: locale.languageTag };
    const members = await executeCommand(({ database }) =>
      getGroupMembers(database, pageItem.id, grouping, false),
    );
    const value = members?.values[members.ids.indexOf(itemId)] ?? null;
    if (value !== null)
      showToast({ message: `It takes its ${groupDef.name} from the item it is in` });
  }

  async function dropEntry(source: DragSource, slot: DropSlot): Promise<void> {
    prepareForMove();
    const entry = source.entries[source.startIndex];
    if (entry?.type !== 'item') {
      return reorderGroups(resolveGroupDrop(source, slot, outline.groups));
    }
    const { destination, group } = resolveItemDrop(source, slot, pageItem.id);
    const isMoved = canNest || destination.parentId === entry.parentId;
    if (canNest) expandParent(destination);
    const result = await executeCommand((client) =>
      dropItem(client, {
        rootId,
        itemId: entry.id,
        destination: isMoved ? destination : null,
        group: groupDef && group ? { def: groupDef, value: group.value } : null,
      }),
    );
    if (result && group?.value === null) await explainInheritedGroup(entry.id);
  }

  return {
    canNest,
    canStep: (itemId, direction) => findDestination(itemId, direction) !== null,
    stepItem,
    dropEntry,
    reorderGroups,
  };
}
