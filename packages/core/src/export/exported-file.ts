import { truncateText } from '../text/truncate-text';
import type { ExportedFile } from './types';

const MIME_TYPES = {
  md: 'text/markdown',
  opml: 'text/x-opml',
  csv: 'text/csv',
  json: 'application/json',
} as const;

export type FileExtension = keyof typeof MIME_TYPES;

/** File systems allow 255 bytes, and a code point takes up to 4. */
const MAX_BASE_NAME_LENGTH = 60;
// eslint-disable-next-line no-control-regex -- matches what file systems and file URIs reserve
const RESERVED_PATTERN = /[\u0000-\u001f\s/\\:*?"<>|#%]+/g;

export function createExportedFile(
  title: string,
  extension: FileExtension,
  content: string,
): ExportedFile {
  const baseName =
    title
      .replace(RESERVED_PATTERN, ' ')
      .replace(/^[ .]+/, '')
      .trim() || 'List';
  return {
    name: `${truncateText(baseName, MAX_BASE_NAME_LENGTH)}.${extension}`,
    mimeType: MIME_TYPES[extension],
    content,
  };
}
