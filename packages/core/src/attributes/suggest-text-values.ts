import { foldText } from '../text/fold-text';

const MAX_SUGGESTION_COUNT = 12;

/** Returns the elements of `values` that contain `text`, in order. Of equal spellings, the first stays. */
export function suggestTextValues(values: readonly string[], text: string): string[] {
  const foldedText = foldText(text.trim());
  const suggestionsByKey = new Map<string, string>();
  for (const value of values) {
    if (suggestionsByKey.size === MAX_SUGGESTION_COUNT) break;
    const key = foldText(value.trim());
    if (key.includes(foldedText) && !suggestionsByKey.has(key)) suggestionsByKey.set(key, value);
  }
  return [...suggestionsByKey.values()];
}
