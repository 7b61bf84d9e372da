// With the u flag, the surrogate range matches only unpaired surrogates.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/** Removes NUL, which PostgreSQL refuses, and replaces lone surrogates, which it alters. */
export function cleanText(text: string): string {
  return text.replaceAll('\0', '').replace(LONE_SURROGATE_PATTERN, '\uFFFD');
}

/** Returns a copy of a JSON value with `cleanText` applied to every string in it. */
export function cleanJson<T>(json: T): T {
  const serializedJson = JSON.stringify(json, (_key, value: unknown) =>
    typeof value === 'string' ? cleanText(value) : value,
  );
  return JSON.parse(serializedJson) as T;
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function normalizeEmail(email: string): string {
  return cleanText(email).trim().toLowerCase();
}
