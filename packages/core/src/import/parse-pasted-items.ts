import type { ListContent } from '../model/drafts';
import { createPreview } from './create-preview';
import { assertFileSizeWithinLimit } from './decode-file';
import { removeControlCharacters } from './normalize-text';
import { readTextOutline } from './readers/read-text-outline';
import type { ImportOptions } from './types';
import type { ImportWarning } from './warnings';

export interface PastedItems {
  content: ListContent;
  warnings: ImportWarning[];
}

/**
 * Turns pasted lines into items that are nested by indentation, for quick add. Bullets, checkboxes
 * and headings are read as in an imported text file. Throws ImportError.
 */
export async function parsePastedItems(text: string, options: ImportOptions): Promise<PastedItems> {
  assertFileSizeWithinLimit(text.length);
  const table = await readTextOutline(removeControlCharacters(text.replace(/\r\n?/g, '\n')));
  const { lists, warnings } = await createPreview(table, options);
  return { content: lists[0]?.content ?? { attributeDefs: [], items: [], links: [] }, warnings };
}
