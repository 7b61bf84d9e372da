import type { Totals } from '@planner/client/queries/rollup';
import { formatNumber } from '@planner/core/numbers/format-number';
import type { StoreGroup } from '@planner/core/rollup/store-groups';
import type { Part } from '@planner/core/rollup/types';
import type { WorkPlan, WorkStep } from '@planner/core/rollup/work-plan';
import { formatCosts } from './rollup-wording';

export type TotalsMode = 'parts' | 'stores' | 'steps';

export type TotalsRow = { key: string } & (
  | { type: 'header'; title: string; detail: string }
  | { type: 'part'; part: Part; showsStore: boolean }
  | { type: 'step'; step: WorkStep }
  | { type: 'showAll'; hiddenCount: number }
  | { type: 'note'; text: string }
);

export interface TotalsRowOptions {
  mode: TotalsMode;
  /** Whether the first section shows all of its steps although another section follows. */
  isExpanded: boolean;
  locale: string;
}

const COLLAPSED_BLOCKED_STEP_COUNT = 2;
const COLLAPSED_READY_STEP_COUNT = 4;

function createHeaderRow(title: string, count: number, locale: string): TotalsRow {
  return { type: 'header', key: `header.${title}`, title, detail: formatNumber(count, locale) };
}

function* generateStepRows(steps: readonly WorkStep[], maxCount = Infinity): Generator<TotalsRow> {
  // A "Show 1 more" row would take the same space as the step that it hides.
  const shownSteps = steps.length > maxCount + 1 ? steps.slice(0, maxCount) : steps;
  for (const step of shownSteps) yield { type: 'step', key: `step.${step.item.id}`, step };
  const hiddenCount = steps.length - shownSteps.length;
  if (hiddenCount > 0) yield { type: 'showAll', key: 'showAll', hiddenCount };
}

function* generatePartRows(parts: readonly Part[], showsStore: boolean): Generator<TotalsRow> {
  for (const part of parts) yield { type: 'part', key: `part.${part.key}`, part, showsStore };
}

function* generateStoreRows(groups: readonly StoreGroup[], locale: string): Generator<TotalsRow> {
  for (const { store, parts, totals } of groups) {
    const detail = formatCosts(totals, locale).join(' + ');
    yield { type: 'header', key: `store.${store ?? ''}`, title: store ?? 'No store', detail };
    yield* generatePartRows(parts, false);
  }
}

function* generateWorkPlanRows(
  { readySteps, blockedSteps }: WorkPlan,
  { isExpanded, locale }: TotalsRowOptions,
): Generator<TotalsRow> {
  const hasBlockedSteps = blockedSteps.length > 0;
  yield createHeaderRow('Ready to do', readySteps.length, locale);
  if (readySteps.length === 0) {
    const text = hasBlockedSteps
      ? 'Everything left is waiting on something.'
      : 'Everything is done.';
    yield { type: 'note', key: 'note', text };
  }
  const isCollapsed = hasBlockedSteps && !isExpanded;
  yield* generateStepRows(readySteps, isCollapsed ? COLLAPSED_READY_STEP_COUNT : Infinity);
  if (hasBlockedSteps) yield createHeaderRow('Then, in this order', blockedSteps.length, locale);
  yield* generateStepRows(blockedSteps);
}

function* generateRollupRows(
  { rollup: { parts }, workPlan }: Totals,
  { isExpanded, locale }: TotalsRowOptions,
): Generator<TotalsRow> {
  const blockedSteps = workPlan?.blockedSteps ?? [];
  if (blockedSteps.length > 0) yield createHeaderRow('Waiting on', blockedSteps.length, locale);
  yield* generateStepRows(blockedSteps, isExpanded ? Infinity : COLLAPSED_BLOCKED_STEP_COUNT);
  if (parts.length > 0) yield createHeaderRow('Parts', parts.length, locale);
  yield* generatePartRows(parts, true);
}

function generateRows(totals: Totals, options: TotalsRowOptions): Generator<TotalsRow> {
  if (options.mode === 'steps' && totals.workPlan) {
    return generateWorkPlanRows(totals.workPlan, options);
  }
  if (totals.storeGroups) return generateStoreRows(totals.storeGroups, options.locale);
  return generateRollupRows(totals, options);
}

/** Returns the first `maxRowCount` rows, so that the time does not depend on the number of parts. */
export function getTotalsRows(
  totals: Totals,
  options: TotalsRowOptions,
  maxRowCount: number,
): TotalsRow[] {
  const rows: TotalsRow[] = [];
  for (const row of generateRows(totals, options)) {
    if (rows.push(row) === maxRowCount) break;
  }
  return rows;
}
