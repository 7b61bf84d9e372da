import type { RowChange } from '@planner/core/model/row-change';
import type { Commit, Conflict } from '@planner/core/protocol/sync';

/** A larger commit is announced without its rows, which devices then pull in pages. */
const MAX_COMMIT_ROW_COUNT = 500;
const MAX_COMMIT_BYTES = 256 * 1024;

/** One installation of the app. The device chooses `deviceId`, so it is unique per user only. */
export interface Device {
  userId: string;
  deviceId: string;
}

export interface AddressedConflict {
  loser: Device;
  conflict: Conflict;
}

/** A commit before it is filtered for a recipient. */
export interface UnfilteredCommit extends Omit<Commit, 'conflicts'> {
  author: Device;
  conflicts: AddressedConflict[];
}

export function isSameDevice(first: Device, second: Device): boolean {
  return first.userId === second.userId && first.deviceId === second.deviceId;
}

export function isSmallCommit({ changeSets }: UnfilteredCommit): boolean {
  const rowCount = changeSets.reduce((count, changes) => count + changes.length, 0);
  return (
    rowCount <= MAX_COMMIT_ROW_COUNT &&
    Buffer.byteLength(JSON.stringify(changeSets)) <= MAX_COMMIT_BYTES
  );
}

/** Returns the list that a cross-list link points into, or null for any other change. */
export function getLinkedRootId(change: RowChange, rootId: string): string | null {
  if (change.table !== 'link') return null;
  const { toRootId } = change.new ?? change.old;
  if (toRootId === undefined) throw new Error(`A link change in list "${rootId}" lacks toRootId`);
  return toRootId === rootId ? null : toRootId;
}

/** Leaves out the links into lists outside `viewableRootIds`, and the conflicts of other devices. */
export function filterCommit(
  commit: UnfilteredCommit,
  recipient: Device,
  viewableRootIds: ReadonlySet<string>,
): Commit {
  const { rootId, syncEpoch, changeSequence } = commit;
  const changeSets = commit.changeSets.map((changes) =>
    changes.filter((change) => {
      const linkedRootId = getLinkedRootId(change, rootId);
      return linkedRootId === null || viewableRootIds.has(linkedRootId);
    }),
  );
  const conflicts = commit.conflicts
    .filter(({ loser }) => isSameDevice(loser, recipient))
    .map(({ conflict }) => conflict);
  return { rootId, syncEpoch, changeSequence, changeSets, conflicts };
}
