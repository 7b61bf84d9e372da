const MAX_QUOTED_TITLE_LENGTH = 32;

/** Quotes `title` for a message, truncated so that the rest of the message stays visible. */
export function quoteTitle(title: string): string {
  const characters = Array.from(title);
  if (characters.length <= MAX_QUOTED_TITLE_LENGTH) return `“${title}”`;
  return `“${characters.slice(0, MAX_QUOTED_TITLE_LENGTH).join('').trimEnd()}…”`;
}
