const ASCII_PATTERN = /^[ -~]*$/;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Returns the form in which texts are compared when case, accents and character width are ignored. */
export function foldText(text: string): string {
  if (ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC');
}

export function splitSearchTerms(searchText: string): string[] {
  return foldText(searchText).split(/\s+/).filter(Boolean);
}

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` at the first occurrence of each term of `searchText`. */
export function splitAtMatches(text: string, searchText: string): TextSegment[] {
  const characters = Array.from(text.normalize('NFC'));
  const foldedCharacters = characters.map(foldText);
  const foldedText = foldedCharacters.join('');
  const ranges = splitSearchTerms(searchText)
    .map((term) => ({ start: foldedText.indexOf(term), length: term.length }))
    .filter(({ start }) => start >= 0);

  const segments: TextSegment[] = [];
  let offset = 0;
  characters.forEach((character, index) => {
    const isMatch = ranges.some(({ start, length }) => offset >= start && offset < start + length);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
    offset += foldedCharacters[index]?.length ?? 0;
  });
  return segments;
}
