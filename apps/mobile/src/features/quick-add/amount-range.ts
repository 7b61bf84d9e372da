export interface TextRange {
  start: number;
  end: number;
}

const TRAILING_AMOUNT_PATTERN = /[^\s,:-].*$/;

/** Returns the range of `text` before or after `title`, which `parseQuickAddText` read as the amount. */
export function findAmountRange(text: string, title: string): TextRange | null {
  const start = text.length - text.trimStart().length;
  const end = text.trimEnd().length;
  if (end - start === title.length) return null;
  if (text.endsWith(title, end)) {
    return { start, end: text.slice(0, end - title.length).trimEnd().length };
  }
  if (!text.startsWith(title, start)) return null;
  const amountText = TRAILING_AMOUNT_PATTERN.exec(text.slice(start + title.length, end))?.[0];
  return amountText ? { start: end - amountText.length, end } : null;
}
