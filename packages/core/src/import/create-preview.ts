import { findSemanticDef } from '../attributes/semantic-defs';
import { MAX_ATTRIBUTES_PER_LIST, MAX_LIST_TITLE_LENGTH, MAX_NOTES_LENGTH } from '../limits';
import type { AttributeDefDraft } from '../model/drafts';
import { generateId } from '../model/ids';
import type { Template } from '../model/types';
import { truncateText } from '../text/truncate-text';
import { assertItemCountWithinLimit, ImportError } from './import-error';
import { buildItems } from './mapping/build-items';
import { decideCellFormats, decideHeader } from './mapping/questions';
import { resolveColumns, type ResolvedColumn } from './mapping/resolve-columns';
import { RowValueReader, type ReportRowWarning } from './mapping/row-values';
import { normalizeText, toSingleLine } from './normalize-text';
import type {
  ColumnRole,
  ImportColumn,
  ImportOptions,
  ImportPreview,
  SourceDocument,
  SourceTable,
} from './types';
import { addWarning, copyWarnings, describeRow, type ImportWarning } from './warnings';

const DEFAULT_LIST_TITLE = 'Imported list';

function guessTemplate(defs: readonly AttributeDefDraft[]): Template {
  if (defs.some((def) => def.name.toLowerCase() === 'aisle')) return 'shopping';
  return findSemanticDef(defs, 'price') || findSemanticDef(defs, 'quantity') ? 'bom' : 'blank';
}

function indexColumnsByRole(
  table: SourceTable,
  columns: readonly ResolvedColumn[],
): Map<ColumnRole, number[]> {
  const indexesByRole = new Map(table.fixedRoles.map((role, index) => [role, [index]]));
  for (const { role, profile } of columns) {
    indexesByRole.set(role, [...(indexesByRole.get(role) ?? []), profile.index]);
  }
  return indexesByRole;
}

function describeColumn({ profile, role, def }: ResolvedColumn): ImportColumn {
  const { index, name, exampleText } = profile;
  return { index, name, role, attributeType: def.type, exampleText };
}

function fitListText(
  text: string,
  { maxLength, label }: { maxLength: number; label: string },
  warnings: ImportWarning[],
): string {
  const fullText = normalizeText(text).trim();
  const truncatedText = truncateText(fullText, maxLength);
  if (truncatedText !== fullText) addWarning(warnings, 'shortenedText', label);
  return truncatedText;
}

async function createTablePreview(
  table: SourceTable,
  options: ImportOptions,
): Promise<ImportPreview> {
  const warnings = copyWarnings(table.warnings);
  const reportWarning: ReportRowWarning = (row, code, detail) =>
    addWarning(warnings, code, `${describeRow(table.format, row.rowNumber)}: ${detail}`);

  const header = decideHeader(table, options);
  const headers = header.value === 'yes' ? table.header.cells : [];
  const rows = header.value === 'yes' ? table.rows : [table.header, ...table.rows];
  const columns = await resolveColumns(table, { headers, rows }, options, warnings);
  const formats = decideCellFormats(table, columns, options);
  const valueReader = new RowValueReader(columns, formats, options.currencyCode, reportWarning);

  const listId = generateId();
  const columnIndexesByRole = indexColumnsByRole(table, columns);
  const items = columnIndexesByRole.has('title')
    ? await buildItems({ listId, headers, rows, columnIndexesByRole, valueReader, reportWarning })
    : [];
  assertItemCountWithinLimit(items.length);
  const attributeDefs = valueReader.getAttributeDefs();
  if (attributeDefs.length > MAX_ATTRIBUTES_PER_LIST) {
    throw new ImportError(`A list can have up to ${MAX_ATTRIBUTES_PER_LIST} attributes.`);
  }

  const titleLimit = { maxLength: MAX_LIST_TITLE_LENGTH, label: "The list's title" };
  const notesLimit = { maxLength: MAX_NOTES_LENGTH, label: "The list's notes" };
  const list = {
    id: listId,
    title: fitListText(toSingleLine(table.title), titleLimit, warnings) || DEFAULT_LIST_TITLE,
    notes: fitListText(table.notes, notesLimit, warnings),
    template: guessTemplate(attributeDefs),
    values: {},
    content: { attributeDefs, items, links: [] },
  };
  return {
    format: table.format,
    lists: [list],
    columns: columns.map(describeColumn),
    questions: header.question ? [header.question, ...formats.questions] : formats.questions,
    warnings,
  };
}

/**
 * Maps `document` to lists under the user's choices. Throws ImportError, except where another
 * choice can help: a table without a title column gives a preview without items.
 */
export async function createPreview(
  document: SourceDocument,
  options: ImportOptions,
): Promise<ImportPreview> {
  if (document.format === 'backup') {
    if (document.lists.length === 0) throw new ImportError('This backup has no lists.');
    return { ...document, columns: [], questions: [] };
  }
  if (document.rows.length === 0 && document.isHeaderRecognized) {
    throw new ImportError(
      document.format === 'csv'
        ? 'This file has column names but no rows.'
        : 'There are no items to import.',
    );
  }
  return createTablePreview(document, options);
}

/** Returns the message that says why `preview` cannot be imported as it is, or null. */
export function getPreviewError({ format, lists, columns }: ImportPreview): string | null {
  if (format === 'backup' || lists.some((list) => list.content.items.length > 0)) return null;
  return columns.some((column) => column.role === 'title')
    ? 'None of the rows is an item.'
    : 'No column holds the titles. Choose one under Columns.';
}
