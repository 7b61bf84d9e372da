import { KEY_COLUMNS, SYNCED_TABLE_NAMES } from '@planner/core/model/tables';
import * as yup from 'yup';
import { createInvalidRequestError } from '../http/errors';
import { parseRequest } from '../http/parse-request';

export const sequenceSchema = yup.number().defined().integer().min(0).max(Number.MAX_SAFE_INTEGER);

const pullPositionSchema = yup.object({
  sinceVersion: sequenceSchema,
  untilVersion: sequenceSchema,
  table: yup.string().defined().oneOf(SYNCED_TABLE_NAMES),
  lastRow: yup
    .object({ version: sequenceSchema, key: yup.array(yup.string().defined()).defined() })
    .nullable()
    .defined(),
});

/**
 * A pull reads rounds. A round holds the rows with a version in (sinceVersion, untilVersion], ordered
 * by table, version and key. `lastRow` is null at the start of `table`.
 */
export type PullPosition = yup.InferType<typeof pullPositionSchema>;

const pullStateSchema = yup.object({
  syncEpoch: yup.string().defined(),
  purgeSequence: sequenceSchema,
  isSnapshot: yup.boolean().defined(),
  /** Whether each item comes with all of its values. Only a snapshot does that. */
  embedsValues: yup.boolean().default(false),
  position: pullPositionSchema.test(
    'keyLength',
    ({ table, lastRow }) => !lastRow || lastRow.key.length === KEY_COLUMNS[table].length,
  ),
});

export type PullState = yup.InferType<typeof pullStateSchema>;

/** The token needs no signature: each page is authorized, and a position only selects rows. */
export function encodePageToken(state: PullState): string {
  return Buffer.from(JSON.stringify(state)).toString('base64url');
}

export function decodePageToken(pageToken: string): PullState {
  try {
    const json = Buffer.from(pageToken, 'base64url').toString();
    return parseRequest(pullStateSchema, JSON.parse(json));
  } catch {
    throw createInvalidRequestError('pageToken', 'pageToken must be a nextPageToken');
  }
}
