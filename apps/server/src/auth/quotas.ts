import { sql } from 'kysely';
import { hashToken } from '../access/sessions';
import type { ServerDatabase } from '../database/schema';
import { HttpError } from '../http/errors';

/** A limit per e-mail address that all server instances share. Its window starts at the first use. */
export interface Quota {
  name: string;
  limit: number;
  windowMinutes: number;
  /** Shown to the user when the quota is exhausted. */
  message: string;
}

/**
 * Counts one use, or throws a 429 `HttpError`. To limit failures, consume before the check and
 * refund after a success: counting afterwards would let parallel guesses exceed `quota.limit`.
 */
export async function consumeQuota(
  database: ServerDatabase,
  quota: Quota,
  email: string,
): Promise<void> {
  const { rows } = await sql`
    insert into quota_counter as counter (quota_name, email_hash, count, expires_at)
    values (${quota.name}, ${hashToken(email)}, 1, now() + make_interval(mins => ${quota.windowMinutes}))
    on conflict (quota_name, email_hash) do update set
      count = case when counter.expires_at <= now() then 1 else counter.count + 1 end,
      expires_at = case when counter.expires_at <= now() then excluded.expires_at else counter.expires_at end
    where counter.expires_at <= now() or counter.count < ${quota.limit}::bigint
    returning count
  `.execute(database);
  if (rows.length === 0) throw new HttpError(429, { code: 'rateLimited', message: quota.message });
}

export async function refundQuota(
  database: ServerDatabase,
  quota: Quota,
  email: string,
): Promise<void> {
  await database
    .updateTable('quotaCounter')
    .set((expression) => ({ count: expression('count', '-', 1) }))
    .where('quotaName', '=', quota.name)
    .where('emailHash', '=', hashToken(email))
    .where('count', '>', 0)
    .execute();
}
