import { MAX_ATTRIBUTE_NAME_LENGTH, MAX_ATTRIBUTES_PER_LIST } from '../../limits';
import type { AttributeDefDraft } from '../../model/drafts';
import { countCodePoints } from '../../text/clean-text';
import { findHeaderCurrencyCode } from '../currencies';
import type { ColumnRole, ImportOptions, SourceRow, SourceTable } from '../types';
import { addWarning, quoteText, type ImportWarning } from '../warnings';
import { createAttributeDefDraft } from './attribute-columns';
import { profileColumns, type ColumnProfile } from './column-profile';
import { detectRoles } from './detect-roles';

export interface ResolvedColumn {
  profile: ColumnProfile;
  role: ColumnRole;
  /** The definition that the column has while its role is `attribute`. */
  def: AttributeDefDraft;
  headerCurrencyCode: string | null;
  /** An attribute beyond MAX_ATTRIBUTES_PER_LIST. Its cells go to the notes. */
  isOverLimit: boolean;
}

/** Quantity, Unit, Price per, and prices in a few currencies. */
const RESERVED_DEF_COUNT = 8;
const REPEATABLE_ROLES: readonly ColumnRole[] = ['attribute', 'skip', 'notes', 'price'];

/** A role that the user chose for one column is taken from the column that was detected for it. */
function applyChosenRole(
  index: number,
  detectedRole: ColumnRole,
  chosenRoles: Record<number, ColumnRole>,
): ColumnRole {
  const isTaken = Object.values(chosenRoles).some(
    (role) => role === detectedRole && (role === 'price' || !REPEATABLE_ROLES.includes(role)),
  );
  return chosenRoles[index] ?? (isTaken ? 'attribute' : detectedRole);
}

/** Returns `chosenRoles` with `role` moved to the column `index`. */
export function chooseColumnRole(
  chosenRoles: Record<number, ColumnRole>,
  index: number,
  role: ColumnRole,
): Record<number, ColumnRole> {
  const otherEntries = Object.entries(chosenRoles).filter(
    ([, otherRole]) => otherRole !== role || REPEATABLE_ROLES.includes(role),
  );
  return { ...Object.fromEntries(otherEntries), [index]: role };
}

function addColumnWarnings(
  column: ResolvedColumn,
  detectedRole: ColumnRole,
  warnings: ImportWarning[],
): void {
  const { name } = column.profile;
  const skipReason = detectedRole === 'skip' ? ' is worked out in Totals' : '';
  if (column.role === 'skip') addWarning(warnings, 'skippedColumn', quoteText(name) + skipReason);
  else if (column.isOverLimit) addWarning(warnings, 'tooManyAttributes', quoteText(name));
  else if (column.role === 'attribute' && countCodePoints(name) > MAX_ATTRIBUTE_NAME_LENGTH) {
    addWarning(warnings, 'shortenedText', `The column name ${quoteText(name)}`);
  }
}

/** Returns the non-empty columns after the table's fixed ones. */
export async function resolveColumns(
  table: SourceTable,
  { headers, rows }: { headers: SourceRow['cells']; rows: readonly SourceRow[] },
  options: ImportOptions,
  warnings: ImportWarning[],
): Promise<ResolvedColumn[]> {
  const profiles = await profileColumns(headers, rows, table.fixedRoles.length);
  const detectedRoles = detectRoles({
    profiles,
    rows,
    hasHeader: headers.length > 0,
    isOutline: table.fixedRoles.length > 0,
  });

  const existingNames = new Set(options.existingDefs?.map((def) => def.name));
  let freeDefCount = MAX_ATTRIBUTES_PER_LIST - RESERVED_DEF_COUNT - existingNames.size;
  return profiles.map((profile) => {
    const detectedRole = detectedRoles.get(profile.index) ?? 'attribute';
    const role = applyChosenRole(profile.index, detectedRole, options.rolesByColumnIndex ?? {});
    const def = createAttributeDefDraft(profile, rows, options);
    const needsNewDef = role === 'attribute' && !existingNames.has(def.name);
    if (needsNewDef) freeDefCount -= 1;
    const column = {
      profile,
      role,
      def,
      headerCurrencyCode: findHeaderCurrencyCode(profile.name, options.currencyCode),
      isOverLimit: needsNewDef && freeDefCount < 0,
    };
    addColumnWarnings(column, detectedRole, warnings);
    return column;
  });
}
