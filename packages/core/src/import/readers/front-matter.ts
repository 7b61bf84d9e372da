import { addWarning, quoteText, type ImportWarning } from '../warnings';

export interface FrontMatter {
  title: string;
  description: string;
  /** Includes both delimiter lines. 0 if there is no front matter. */
  lineCount: number;
}

const DELIMITER = '---';
const ENTRY_PATTERN = /^([\w-]+):(.*)$/;

/** A JSON string is also a double-quoted YAML scalar. */
function parseScalar(text: string): string {
  try {
    return text.startsWith('"') ? String(JSON.parse(text)) : text.replace(/^'(.*)'$/, '$1');
  } catch {
    return text;
  }
}

/** Reads the keys `title` and `description`. Every other line is reported as skipped. */
export function readFrontMatter(lines: readonly string[], warnings: ImportWarning[]): FrontMatter {
  const frontMatter = { title: '', description: '', lineCount: 0 };
  if (lines[0]?.trimEnd() !== DELIMITER || !ENTRY_PATTERN.test(lines[1] ?? '')) return frontMatter;
  const endIndex = lines.findIndex((line, index) => index > 0 && line.trimEnd() === DELIMITER);

  for (let index = 1; index < endIndex; index += 1) {
    const line = lines[index] ?? '';
    const [, key, value = ''] = ENTRY_PATTERN.exec(line) ?? [];
    if (key === 'title' || key === 'description') frontMatter[key] = parseScalar(value.trim());
    else if (line.trim()) addWarning(warnings, 'skippedRow', `Front matter: ${quoteText(line)}`);
  }
  return { ...frontMatter, lineCount: endIndex + 1 };
}
