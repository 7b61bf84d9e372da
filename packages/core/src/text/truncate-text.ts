/** Returns the first `count` code points of `text`. */
export function takeCodePoints(text: string, count: number): string {
  return Array.from(text).slice(0, count).join('');
}

/** Returns at most `maxLength` code points. A truncated text ends with an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const codePoints = Array.from(text.slice(0, maxLength * 2 + 1));
  if (codePoints.length <= maxLength) return text;
  return `${codePoints.slice(0, maxLength - 1).join('')}…`;
}
