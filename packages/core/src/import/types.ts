import type { AttributeDefDraft, ListContent } from '../model/drafts';
import type { AttributeType, Template, ValuesByDefId } from '../model/types';
import type { ImportWarning } from './warnings';

export type ImportFormat = 'opml' | 'text' | 'csv' | 'backup';

export const COLUMN_ROLES = [
  'title',
  'quantity',
  'unit',
  'price',
  'total',
  'packSize',
  'currency',
  'notes',
  'checked',
  'level',
  'itemNumber',
  'rowType',
  'attribute',
  'skip',
] as const;

/** `total` is the price of the row's whole quantity. `rowType` is Todoist's task, note or section. */
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export interface SourceRow {
  /** The 1-based spreadsheet row, text line or OPML element. */
  rowNumber: number;
  /** Trimmed. A missing element is an empty cell. */
  cells: (string | undefined)[];
}

/** The common form of CSV, OPML and text, before columns have roles and cells have types. */
export interface SourceTable {
  format: Exclude<ImportFormat, 'backup'>;
  title: string;
  notes: string;
  header: SourceRow;
  /** False if no header name was recognized, in which case `header` may be the first data row. */
  isHeaderRecognized: boolean;
  rows: SourceRow[];
  /** The roles of the leading columns, where the format defines them. */
  fixedRoles: ColumnRole[];
  /** Whether the delimiter suggests a locale that writes decimal commas. */
  suggestsDecimalComma: boolean;
  warnings: ImportWarning[];
}

export interface ImportedList {
  /** The `parentId` of the top-level items, and the `toRootId` of links into this list. */
  id: string;
  title: string;
  notes: string;
  template: Template;
  /** The values of the root item. */
  values: ValuesByDefId;
  content: ListContent;
}

export interface BackupDocument {
  format: 'backup';
  lists: ImportedList[];
  warnings: ImportWarning[];
}

export type SourceDocument = SourceTable | BackupDocument;

export type QuestionId = 'header' | 'decimalSeparator' | 'dateOrder' | 'currency';

export interface ImportQuestion {
  id: QuestionId;
  prompt: string;
  options: { value: string; label: string }[];
  /** The user's answer, or else the most likely one. */
  selectedValue: string;
}

/** What the user changed in the preview. */
export interface ImportChoices {
  rolesByColumnIndex?: Record<number, ColumnRole>;
  answers?: Partial<Record<QuestionId, string>>;
}

export interface ImportOptions extends ImportChoices {
  /** The device's currency. */
  currencyCode: string;
  /** The device's locale. */
  locale: string;
  /** The definitions of the target list. A column with the name of one takes its type if it can. */
  existingDefs?: readonly AttributeDefDraft[];
}

export interface ImportColumn {
  index: number;
  name: string;
  role: ColumnRole;
  /** The type that the column has while its role is `attribute`. */
  attributeType: AttributeType;
  exampleText: string;
}

export interface ImportPreview {
  format: ImportFormat;
  /** One list, except for a backup. */
  lists: ImportedList[];
  /** The non-empty columns whose role the user can change. */
  columns: ImportColumn[];
  questions: ImportQuestion[];
  warnings: ImportWarning[];
}
