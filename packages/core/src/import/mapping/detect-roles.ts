import { findHeaderCurrencyCode } from '../currencies';
import { getHeaderRank, type HeaderKind } from '../headers';
import type { ColumnRole, SourceRow } from '../types';
import { isMostlyNumeric, type ColumnProfile } from './column-profile';
import {
  getParentItemNumber,
  parseItemNumberCell,
  parseLevelCell,
  parseRowTypeCell,
} from './hierarchy-cells';

const SAMPLE_ROW_COUNT = 2_000;
/** A title column with a less preferred header wins if the preferred one is filled less than this. */
const MIN_TITLE_FILL_RATIO = 0.8;

function canHoldTitles(profile: ColumnProfile): boolean {
  const { filledCount, normalizedHeader } = profile;
  return (
    !isMostlyNumeric(profile) &&
    Math.max(profile.checkedStateCount, profile.dateCount) < filledCount &&
    !/^https?:/.test(profile.exampleText) &&
    getHeaderRank('unit', normalizedHeader) < 0 &&
    getHeaderRank('currency', normalizedHeader) < 0
  );
}

/** Assigns each column one role. Every step considers only the columns that are still unassigned. */
class RoleDetector {
  readonly rolesByIndex = new Map<number, ColumnRole>();

  constructor(
    private readonly profiles: readonly ColumnProfile[],
    private readonly rows: readonly SourceRow[],
  ) {}

  detectHierarchy(): void {
    const rowType = this.findColumns('rowType').find((profile) =>
      this.sampleCells(profile).every(parseRowTypeCell),
    );
    this.assignRole(rowType, 'rowType');

    const level = this.findColumns('level').find((profile) => this.hasLevels(profile));
    const itemNumber = this.findColumns('itemNumber').find((profile) =>
      this.hasItemNumbers(profile),
    );
    if (level) this.assignRole(level, 'level');
    else this.assignRole(itemNumber, 'itemNumber');
  }

  detectTitle(): void {
    const namedColumns = this.findColumns('title');
    const candidates = [
      // Numbers under a header such as "Item" are item numbers or ids.
      namedColumns.filter(
        (profile) =>
          profile.normalizedHeader === 'title' || profile.exactNumberCount < profile.filledCount,
      ),
      this.getUnassigned().filter(canHoldTitles),
      namedColumns,
    ].find((profiles) => profiles.length > 0);
    const maxFilledCount = Math.max(...(candidates ?? []).map((profile) => profile.filledCount));
    const title = candidates?.find(
      (profile) => profile.filledCount >= maxFilledCount * MIN_TITLE_FILL_RATIO,
    );
    this.assignRole(title, 'title');
  }

  detectNotesAndChecked(): void {
    for (const profile of this.findColumns('notes')) this.assignRole(profile, 'notes');
    const checked = this.findColumns('checked').find(
      (profile) => profile.checkedStateCount === profile.filledCount,
    );
    this.assignRole(checked, 'checked');
  }

  detectQuantity(): void {
    const isCount = (profile: ColumnProfile) => isMostlyNumeric(profile) && !profile.moneyCount;
    const roles = [...this.rolesByIndex.values()];
    const isNested = roles.includes('level') || roles.includes('itemNumber');
    const quantity = this.findColumns('quantity').find(isCount);
    const totalQuantity = this.findColumns('totalQuantity').find(isCount);
    this.assignRole(quantity, 'quantity');
    if (quantity) this.assignRole(totalQuantity, 'skip');
    else if (!isNested) this.assignRole(totalQuantity, 'quantity');
    this.assignRole(
      this.findColumns('unit').find((profile) => !isMostlyNumeric(profile)),
      'unit',
    );
  }

  /** There can be one price column per currency. A total is used only without a price. */
  detectPrices(): void {
    const prices = this.findColumns('price').filter(isMostlyNumeric);
    const currencyCodes = new Set<string | null>();
    for (const profile of prices) {
      const currencyCode = findHeaderCurrencyCode(profile.name, '');
      const isOtherCurrency =
        profile.normalizedHeader === prices[0]?.normalizedHeader &&
        !currencyCodes.has(currencyCode);
      if (isOtherCurrency) this.assignRole(profile, 'price');
      currencyCodes.add(currencyCode);
    }
    const totals = this.findColumns('total').filter(isMostlyNumeric);
    totals.forEach((profile, index) =>
      this.assignRole(profile, prices.length === 0 && index === 0 ? 'total' : 'skip'),
    );
    if (prices.length + totals.length === 0) return;
    this.assignRole(this.findColumns('packSize').find(isMostlyNumeric), 'packSize');
    this.assignRole(this.findColumns('currency')[0], 'currency');
  }

  /** Without headers, the first column of amounts is the price and of numbers the quantity. */
  detectByContent(): void {
    const profiles = this.getUnassigned();
    this.assignRole(
      profiles.find((profile) => profile.moneyCount === profile.filledCount),
      'price',
    );
    this.assignRole(
      profiles.find((profile) => profile.exactNumberCount === profile.filledCount),
      'quantity',
    );
  }

  private assignRole(profile: ColumnProfile | undefined, role: ColumnRole): void {
    if (profile) this.rolesByIndex.set(profile.index, role);
  }

  private getUnassigned(): ColumnProfile[] {
    return this.profiles.filter((profile) => !this.rolesByIndex.has(profile.index));
  }

  /** Returns the columns with a header of `kind`, the most preferred first. */
  private findColumns(kind: HeaderKind): ColumnProfile[] {
    const getRank = (profile: ColumnProfile) => getHeaderRank(kind, profile.normalizedHeader);
    return this.getUnassigned()
      .filter((profile) => getRank(profile) >= 0)
      .sort((first, second) => getRank(first) - getRank(second) || first.index - second.index);
  }

  private sampleCells({ index }: ColumnProfile): string[] {
    return this.rows.slice(0, SAMPLE_ROW_COUNT).flatMap((row) => row.cells[index] || []);
  }

  private hasLevels(profile: ColumnProfile): boolean {
    const cells = this.sampleCells(profile);
    const levelCount = cells.filter((cell) => parseLevelCell(cell) !== null).length;
    return levelCount * 2 > cells.length && !this.hasItemNumbers(profile);
  }

  /** Plain numbers or part numbers under the same header are an attribute. */
  private hasItemNumbers(profile: ColumnProfile): boolean {
    const itemNumbers = new Set(this.sampleCells(profile).map(parseItemNumberCell));
    return [...itemNumbers].some(
      (itemNumber) => itemNumber !== null && itemNumbers.has(getParentItemNumber(itemNumber)),
    );
  }
}

export interface RoleDetectionInput {
  profiles: readonly ColumnProfile[];
  rows: readonly SourceRow[];
  hasHeader: boolean;
  /** Whether the format already gives titles, nesting, notes and the checked state. */
  isOutline: boolean;
}

/** Returns roles by column index. A column that is missing from the result is an attribute. */
export function detectRoles(input: RoleDetectionInput): Map<number, ColumnRole> {
  const detector = new RoleDetector(input.profiles, input.rows);
  if (!input.isOutline) {
    detector.detectHierarchy();
    detector.detectTitle();
    detector.detectNotesAndChecked();
  }
  detector.detectQuantity();
  detector.detectPrices();
  if (!input.hasHeader) detector.detectByContent();
  return detector.rolesByIndex;
}
