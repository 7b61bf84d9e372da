import { MAX_ITEMS_PER_LIST } from '../limits';

/** A refusal to import. Its message is shown to the user. */
export class ImportError extends Error {
  override name = 'ImportError';
}

export function assertItemCountWithinLimit(itemCount: number): void {
  if (itemCount <= MAX_ITEMS_PER_LIST) return;
  const limitText = MAX_ITEMS_PER_LIST.toLocaleString('en-US');
  throw new ImportError(`A list can hold up to ${limitText} items. Split this into smaller parts.`);
}
