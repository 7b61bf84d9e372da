import type { ListContent } from '../model/drafts';

export interface ExportDocument {
  title: string;
  /** The notes of the list. Empty if the top item is in `content`. */
  notes: string;
  content: ListContent;
}

export interface ExportedFile {
  name: string;
  mimeType: string;
  content: string;
}

/** A refusal to export. Its message is shown to the user. */
export class ExportError extends Error {
  override name = 'ExportError';
}
