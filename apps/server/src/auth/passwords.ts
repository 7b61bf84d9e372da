import { dictionary } from '@zxcvbn-ts/language-common';
import type { ServerDatabase } from '../database/schema';
import { HttpError } from '../http/errors';
import { consumeQuota, refundQuota, type Quota } from './quotas';
import { hashSecret, verifySecret } from './secrets';

const COMMON_PASSWORDS: ReadonlySet<string> = new Set(dictionary['passwords-common']);

export const PASSWORD_FAILURE_QUOTA: Quota = {
  name: 'passwordFailures',
  limit: 10,
  windowMinutes: 15,
  message: 'Too many wrong passwords. Wait 15 minutes, or sign in with a mailed link.',
};

/** Throws a 400 `HttpError` for the request field `field` if `password` is easy to guess. */
export function hashNewPassword(password: string, email: string, field: string): Promise<string> {
  const comparablePassword = password.normalize('NFKC').toLowerCase();
  const isOneRepeatedCharacter = new Set(comparablePassword).size === 1;
  if (
    COMMON_PASSWORDS.has(comparablePassword) ||
    comparablePassword === email ||
    isOneRepeatedCharacter
  ) {
    throw new HttpError(400, {
      code: 'commonPassword',
      message: 'That password is easy to guess. Try a few unrelated words.',
      field,
    });
  }
  return hashSecret(password);
}

/** Counts a mismatch against `email`, and throws a 429 `HttpError` after too many. */
export async function verifyPassword(
  database: ServerDatabase,
  { email, passwordHash }: { email: string; passwordHash: string | null },
  password: string,
): Promise<boolean> {
  await consumeQuota(database, PASSWORD_FAILURE_QUOTA, email);
  const isMatch = await verifySecret(passwordHash, password);
  if (isMatch) await refundQuota(database, PASSWORD_FAILURE_QUOTA, email);
  return isMatch;
}
