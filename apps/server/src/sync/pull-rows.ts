import { idSchema } from '@planner/core/model/field-schemas';
import { REJECTION_MESSAGES } from '@planner/core/operations/outcome';
import type {
  Conflict,
  OperationResult,
  PullCompletion,
  PullResponse,
} from '@planner/core/protocol/sync';
import * as yup from 'yup';
import { selectAccess } from '../access/roles';
import type { ServerDatabase } from '../database/schema';
import { HttpError } from '../http/errors';
import type { Device } from './commit';
import { getCrossListLinks, selectLinkFingerprint } from './cross-list-links';
import { decodeResult, RESULT_COLUMNS } from './operation-results';
import { decodePageToken, encodePageToken, sequenceSchema, type PullState } from './page-token';
import { readPage, startRound } from './read-page';

/** The newest are sent. A device lacks only the results of its last batches, whose responses it lost. */
const MAX_RESULT_COUNT = 1_000;
const MAX_CONFLICT_COUNT = 500;

export const pullRequestSchema = yup.object({
  rootId: idSchema,
  deviceId: idSchema.optional(),
  cursor: sequenceSchema.default(0),
  syncEpoch: yup.string(),
  acceptsItemValues: yup.boolean().default(false),
  pageToken: yup.string(),
});

type PullQuery = yup.InferType<typeof pullRequestSchema>;

interface PulledList {
  rootId: string;
  syncEpoch: string;
  changeSequence: number;
  purgeSequence: number;
  purgedBefore: string | null;
}

/** Returns one page, read from one database snapshot. */
export function pullRows(
  database: ServerDatabase,
  userId: string,
  query: PullQuery,
): Promise<PullResponse> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (transaction): Promise<PullResponse> => {
      const list = await getViewableList(transaction, userId, query.rootId);
      const state = query.pageToken ? resumePull(list, query.pageToken) : startPull(list, query);
      const { isSnapshot } = state;
      const { batches, nextPosition } = await readPage(transaction, list, state);
      if (nextPosition) {
        const nextPageToken = encodePageToken({ ...state, position: nextPosition });
        return { isSnapshot, batches, nextPageToken, completion: null };
      }
      const completion = await readCompletion(transaction, userId, list, query);
      return { isSnapshot, batches, nextPageToken: null, completion };
    });
}

async function getViewableList(
  transaction: ServerDatabase,
  userId: string,
  rootId: string,
): Promise<PulledList> {
  const list = await transaction
    .selectFrom(['list', 'syncState', selectAccess(userId)])
    .select(['list.rootId', 'syncEpoch', 'changeSequence', 'purgeSequence', 'purgedBefore'])
    .where('list.rootId', '=', rootId)
    .where('access.rootId', '=', rootId)
    .executeTakeFirst();
  if (list) return list;
  throw new HttpError(404, {
    code: 'listNotFound',
    message: REJECTION_MESSAGES.listNotFound,
    field: 'rootId',
  });
}

/** Whether `cursor` names a commit in this database's history. */
function isKnownCursor(list: PulledList, { cursor, syncEpoch }: PullQuery): boolean {
  return cursor <= list.changeSequence && (syncEpoch ?? list.syncEpoch) === list.syncEpoch;
}

function startPull(list: PulledList, query: PullQuery): PullState {
  const { cursor } = query;
  const { syncEpoch, purgeSequence, changeSequence } = list;
  const isSnapshot = cursor === 0 || cursor < purgeSequence || !isKnownCursor(list, query);
  const position = startRound(isSnapshot ? 0 : cursor, changeSequence);
  const embedsValues = isSnapshot && query.acceptsItemValues;
  return { syncEpoch, purgeSequence, isSnapshot, embedsValues, position };
}

function resumePull(list: PulledList, pageToken: string): PullState {
  const state = decodePageToken(pageToken);
  const isCurrent =
    state.syncEpoch === list.syncEpoch &&
    state.purgeSequence === list.purgeSequence &&
    state.position.untilVersion <= list.changeSequence;
  if (isCurrent) return state;
  throw new HttpError(409, {
    code: 'pageTokenExpired',
    message: 'pageToken predates a purge or a restore; start again without it',
    field: 'pageToken',
  });
}

async function readCompletion(
  transaction: ServerDatabase,
  userId: string,
  list: PulledList,
  query: PullQuery,
): Promise<PullCompletion> {
  const { rootId, syncEpoch, changeSequence, purgedBefore } = list;
  const { linkFingerprint } = await transaction
    .selectNoFrom(selectLinkFingerprint(userId, rootId).as('linkFingerprint'))
    .executeTakeFirstOrThrow();
  const crossListLinks = await getCrossListLinks(transaction, userId, rootId);
  const completion = { syncEpoch, changeSequence, purgedBefore, crossListLinks, linkFingerprint };
  if (query.deviceId === undefined) return { ...completion, results: [], conflicts: [] };

  const device = { userId, deviceId: query.deviceId };
  // After a restore any operation may be in the snapshot, and the device has seen its conflicts.
  if (!isKnownCursor(list, query)) {
    const results = await getDeviceResults(transaction, rootId, device, 0);
    return { ...completion, results, conflicts: [] };
  }
  return {
    ...completion,
    results: await getDeviceResults(transaction, rootId, device, query.cursor),
    conflicts: await getDeviceConflicts(transaction, rootId, device, query.cursor),
  };
}

async function getDeviceResults(
  transaction: ServerDatabase,
  rootId: string,
  { userId, deviceId }: Device,
  cursor: number,
): Promise<OperationResult[]> {
  const rows = await transaction
    .selectFrom('operationResult')
    .select(RESULT_COLUMNS)
    .where((builder) => builder.and({ rootId, userId, deviceId }))
    .where('changeSequence', '>', cursor)
    .orderBy('changeSequence', 'desc')
    .limit(MAX_RESULT_COUNT)
    .execute();
  return rows.reverse().map(decodeResult);
}

async function getDeviceConflicts(
  transaction: ServerDatabase,
  rootId: string,
  { userId, deviceId }: Device,
  cursor: number,
): Promise<Conflict[]> {
  const conflicts = await transaction
    .selectFrom('conflict')
    .select(['changeSequence', 'itemId', 'field', 'replacedValue'])
    .where((builder) => builder.and({ rootId, userId, deviceId }))
    .where('changeSequence', '>', cursor)
    .orderBy('changeSequence', 'desc')
    .limit(MAX_CONFLICT_COUNT)
    .execute();
  return conflicts.reverse();
}
