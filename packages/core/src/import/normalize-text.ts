import { cleanText } from '../text/clean-text';

const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
// eslint-disable-next-line no-control-regex -- matches terminal color codes and C0 controls
const CONTROL_PATTERN = /\u001b\[[\d;]*m|[\u0000-\u0008\u000b-\u001f\u007f]/g;

export function removeControlCharacters(text: string): string {
  return text.replace(CONTROL_PATTERN, '');
}

/** Composes accents and replaces no-break spaces, so that texts that look equal are equal. */
export function normalizeText(text: string): string {
  if (PRINTABLE_ASCII_PATTERN.test(text)) return text;
  return cleanText(text).normalize('NFC').replaceAll('\u00a0', ' ');
}

export function toSingleLine(text: string): string {
  return text.replace(/[\n\t]\s*/g, ' ');
}
