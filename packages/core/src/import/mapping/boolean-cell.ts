const TRUE_PATTERN = /^(?:true|yes|x|✓|✔\ufe0f?|☑\ufe0f?|✅|ja|wahr|oui|vrai|s[ií]|verdadero)$/i;
const FALSE_PATTERN = /^(?:false|no|☐|nein|falsch|non|faux|falso)$/i;

export function parseBooleanCell(text: string): boolean | null {
  if (TRUE_PATTERN.test(text)) return true;
  return FALSE_PATTERN.test(text) ? false : null;
}

/** Also accepts text that is a boolean only in a column such as "Done". */
export function parseCheckedCell(text: string): boolean | null {
  if (/^(?:1|y|done|checked|completed?)$/i.test(text)) return true;
  return /^(?:0|n|-|)$/i.test(text) ? false : parseBooleanCell(text);
}
