import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@planner/core/protocol/auth';
import { argon2id, hash, verify } from 'argon2';

// The minimum of the OWASP Password Storage Cheat Sheet: 19 MiB, 2 iterations, 1 lane.
const ARGON2_OPTIONS = { type: argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 } as const;

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Hashes a guessable secret: a password or a short code. */
export function hashSecret(secret: string): Promise<string> {
  // Keyboards differ in whether they compose accents, so equal text must give equal bytes.
  return hash(secret.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Takes the same time when `secretHash` is null, so timing does not reveal that none is stored. */
export async function verifySecret(secretHash: string | null, secret: string): Promise<boolean> {
  if (secretHash === null) {
    await hashSecret(secret);
    return false;
  }
  return verify(secretHash, secret.normalize('NFKC'));
}
