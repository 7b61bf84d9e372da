import { MAX_BACKUP_FILE_BYTES, MAX_IMPORT_FILE_BYTES } from '../limits';
import { ImportError } from './import-error';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const BACKUP_NAME_PATTERN = /\.json$/i;

export function assertFileSizeWithinLimit(sizeBytes: number, fileName = ''): void {
  const maxBytes = BACKUP_NAME_PATTERN.test(fileName)
    ? MAX_BACKUP_FILE_BYTES
    : MAX_IMPORT_FILE_BYTES;
  if (sizeBytes <= maxBytes) return;
  throw new ImportError(
    `You can import up to ${maxBytes / BYTES_PER_MEGABYTE} MB at a time. Split this into smaller parts.`,
  );
}

/** Decodes UTF-8 and removes a byte order mark. */
export function decodeFile(bytes: Uint8Array, fileName = ''): string {
  assertFileSizeWithinLimit(bytes.length, fileName);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ImportError(
      "This file isn't UTF-8 text. Save it again with the UTF-8 encoding. In Excel, choose “CSV UTF-8”.",
      { cause },
    );
  }
}
