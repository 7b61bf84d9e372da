import { MAX_ATTRIBUTE_NAME_LENGTH } from '../../limits';
import type { AttributeDefDraft } from '../../model/drafts';
import { generateId } from '../../model/ids';
import { truncateText } from '../../text/truncate-text';
import { findHeaderCurrencyCode, resolveCurrencyCode } from '../currencies';
import type { ImportOptions, SourceRow } from '../types';
import type { ColumnProfile } from './column-profile';

/** Columns that hold labels, even where every label is a number. */
const LABEL_HEADER_PATTERN = /\b(?:aisle|category|store|place|sku|mpn|number|no|nr|code|id)$/;
const CURRENCY_SUFFIX_PATTERN = / \([A-Z]{3}\)$/;

function findColumnCurrencyCode(profile: ColumnProfile, deviceCurrencyCode: string): string | null {
  if (profile.exactAmountCount < profile.filledCount) return null;
  if (profile.moneyCount === 0) return findHeaderCurrencyCode(profile.name, deviceCurrencyCode);
  const codes = new Set(
    [...profile.currencyMarkers].map((marker) => resolveCurrencyCode(marker, deviceCurrencyCode)),
  );
  return codes.size === 1 ? ([...codes][0] ?? null) : null;
}

function inferType(
  profile: ColumnProfile,
  deviceCurrencyCode: string,
): Pick<AttributeDefDraft, 'type' | 'currencyCode'> {
  const { filledCount } = profile;
  if (LABEL_HEADER_PATTERN.test(profile.normalizedHeader)) return { type: 'text' };
  if (profile.booleanCount === filledCount) return { type: 'boolean' };
  if (profile.dateCount === filledCount) return { type: 'date' };
  const currencyCode = findColumnCurrencyCode(profile, deviceCurrencyCode);
  if (currencyCode) return { type: 'currency', currencyCode };
  return { type: profile.exactNumberCount === filledCount ? 'number' : 'text' };
}

function canHoldColumn(
  def: AttributeDefDraft,
  { index }: ColumnProfile,
  rows: readonly SourceRow[],
): boolean {
  if (def.type !== 'choice') return def.type === 'text';
  const options = new Set(def.options);
  return rows.every(({ cells }) => !cells[index] || options.has(cells[index]));
}

/** Returns a definition whose type holds every cell of the column without loss. */
export function createAttributeDefDraft(
  profile: ColumnProfile,
  rows: readonly SourceRow[],
  { currencyCode, existingDefs = [] }: ImportOptions,
): AttributeDefDraft {
  const id = generateId();
  const existingDef = existingDefs.find(
    (def) => !def.semanticType && def.name.toLowerCase() === profile.name.toLowerCase(),
  );
  if (existingDef && canHoldColumn(existingDef, profile, rows)) {
    return { id, name: existingDef.name, type: existingDef.type, options: existingDef.options };
  }
  const inferredType = inferType(profile, currencyCode);
  const name =
    inferredType.type === 'currency'
      ? profile.name.replace(CURRENCY_SUFFIX_PATTERN, '')
      : profile.name;
  return { id, name: truncateText(name, MAX_ATTRIBUTE_NAME_LENGTH), ...inferredType };
}
