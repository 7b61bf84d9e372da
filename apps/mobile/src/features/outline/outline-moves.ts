import type {
  GroupEntry,
  ItemEntry,
  OutlineEntry,
} from '@planner/client/queries/outline-structure';
import type { MoveItemArgs } from '@planner/core/operations/move-item';

export type Destination = Required<Omit<MoveItemArgs, 'itemId'>>;

export type MoveDirection = 'up' | 'down' | 'indent' | 'outdent';

/** A group header counts as the parent of its top-level items. */
function getDepth(entry: OutlineEntry): number {
  return entry.type === 'group' ? -1 : entry.depth;
}

/** Returns the index after the last visible descendant of `entries[index]`. */
export function getSubtreeEndIndex(entries: readonly OutlineEntry[], index: number): number {
  const top = entries[index];
  if (!top) return index;
  const endIndex = entries.findIndex(
    (entry, entryIndex) => entryIndex > index && getDepth(entry) <= getDepth(top),
  );
  return endIndex === -1 ? entries.length : endIndex;
}

/** Returns the last entry before `index` that is not deeper than `depth`. */
function findPrecedingEntry(
  entries: readonly OutlineEntry[],
  index: number,
  depth: number,
): OutlineEntry | undefined {
  return entries.slice(0, index).findLast((entry) => getDepth(entry) <= depth);
}

function getSiblingEntry(
  candidate: OutlineEntry | undefined,
  entry: ItemEntry,
): ItemEntry | undefined {
  return candidate?.type === 'item' && candidate.parentId === entry.parentId
    ? candidate
    : undefined;
}

function getDestinationAfter(entry: Pick<ItemEntry, 'id' | 'parentId'>): Destination {
  return { parentId: entry.parentId, position: { afterId: entry.id } };
}

/** Returns where one step in `direction` takes `itemId`, or null if there is no such step. */
export function getStepDestination(
  entries: readonly OutlineEntry[],
  itemId: string,
  direction: MoveDirection,
  pageItem: { id: string; parentId: string | null },
): Destination | null {
  const index = entries.findIndex((candidate) => candidate.id === itemId);
  const entry = entries[index];
  if (entry?.type !== 'item') return null;
  const previous = getSiblingEntry(findPrecedingEntry(entries, index, entry.depth), entry);

  switch (direction) {
    case 'indent':
      return previous ? { parentId: previous.id, position: 'last' } : null;
    case 'outdent': {
      const parent = [pageItem, ...entries].find(({ id }) => id === entry.parentId);
      const grandparentId = parent && 'parentId' in parent ? parent.parentId : null;
      return grandparentId
        ? getDestinationAfter({ id: entry.parentId, parentId: grandparentId })
        : null;
    }
    case 'down': {
      const next = getSiblingEntry(entries[getSubtreeEndIndex(entries, index)], entry);
      return next ? getDestinationAfter(next) : null;
    }
    case 'up': {
      if (!previous) return null;
      const beforePrevious = findPrecedingEntry(entries, entries.indexOf(previous), entry.depth);
      const anchor = getSiblingEntry(beforePrevious, entry);
      return anchor ? getDestinationAfter(anchor) : { parentId: entry.parentId, position: 'first' };
    }
  }
}

/** A position between two rows: the dragged row would be inserted before `entries[index]`. */
export interface DropSlot {
  index: number;
  depth: number;
}

export interface DepthRange {
  minDepth: number;
  maxDepth: number;
}

/** The entries of a drag. `endIndex` is the index after the dragged subtree. */
export interface DragSource {
  entries: readonly OutlineEntry[];
  startIndex: number;
  endIndex: number;
}

/** Returns the depths at which `source` can be dropped before `index`, or null if there is none. */
export function getDropDepthRange(source: DragSource, index: number): DepthRange | null {
  const { entries, startIndex, endIndex } = source;
  if (index > startIndex && index <= endIndex) return null;
  const previous = entries[index - 1];
  const next = entries[index === startIndex ? endIndex : index];

  if (entries[startIndex]?.type === 'group') {
    const lastGroup = entries.findLast((entry) => entry.type === 'group');
    const isBetweenGroups = next ? next.type === 'group' : lastGroup?.value !== null;
    return isBetweenGroups ? { minDepth: 0, maxDepth: 0 } : null;
  }
  if (!previous && next?.type === 'group') return null;
  return {
    minDepth: next?.type === 'item' ? next.depth : 0,
    maxDepth: previous ? getDepth(previous) + 1 : 0,
  };
}

export interface ItemDrop {
  destination: Destination;
  /** The group that receives a top-level item. */
  group: GroupEntry | undefined;
}

export function resolveItemDrop(source: DragSource, slot: DropSlot, pageItemId: string): ItemDrop {
  const precedingEntries = source.entries
    .slice(0, slot.index)
    .filter((_entry, index) => index < source.startIndex || index >= source.endIndex);
  const anchor = findPrecedingEntry(precedingEntries, precedingEntries.length, slot.depth);
  const group =
    slot.depth === 0 ? precedingEntries.findLast((entry) => entry.type === 'group') : undefined;

  if (anchor?.type !== 'item') {
    return { destination: { parentId: pageItemId, position: 'first' }, group };
  }
  if (anchor.depth === slot.depth) return { destination: getDestinationAfter(anchor), group };
  // A collapsed parent receives the item after its hidden children.
  const isExpanded = source.entries.some(
    (entry) => entry.type === 'item' && entry.parentId === anchor.id,
  );
  return { destination: { parentId: anchor.id, position: isExpanded ? 'first' : 'last' }, group };
}

/** Returns the keys of `groups` after dropping the dragged group header at `slot`. */
export function resolveGroupDrop(
  source: DragSource,
  slot: DropSlot,
  groups: readonly GroupEntry[],
): string[] {
  const draggedId = source.entries[source.startIndex]?.id;
  const precedingCount = source.entries
    .slice(0, slot.index)
    .filter((entry) => entry.type === 'group' && entry.id !== draggedId).length;
  const otherGroups = groups.filter((group) => group.id !== draggedId);
  return [
    ...otherGroups.slice(0, precedingCount),
    ...groups.filter((group) => group.id === draggedId),
    ...otherGroups.slice(precedingCount),
  ].map((group) => group.groupKey);
}
