import type { ListContent } from '../model/drafts';
import { forEachInSlices } from '../scheduling';
import { computeOccurrences } from './occurrences';
import { addPart, createPartSummary, getPartKey, mergeOccurrences } from './parts';
import { findRollupDefs } from './rollup-defs';
import type { Occurrence, Rollup, RollupOptions } from './types';

/** A priced assembly without priced descendants is a part, so that its price is not lost. */
function isPart(occurrence: Occurrence, topItemId: string | undefined): boolean {
  if (occurrence.price) return !occurrence.hasPricedDescendant;
  return !occurrence.hasChildren && occurrence.itemId !== topItemId;
}

/** Computes the parts and costs of `content`, yielding to the event loop on large input. */
export async function computeRollup(
  content: Pick<ListContent, 'attributeDefs' | 'items'>,
  { buildCount = 1, topItemId }: RollupOptions = {},
): Promise<Rollup> {
  const defs = findRollupDefs(content.attributeDefs);
  const occurrences: Occurrence[] = [];
  const excludedAssemblies: Occurrence[] = [];
  await forEachInSlices(await computeOccurrences(content.items, defs, buildCount), (occurrence) => {
    if (isPart(occurrence, topItemId)) occurrences.push(occurrence);
    else if (occurrence.price) excludedAssemblies.push(occurrence);
  });

  const summary = createPartSummary();
  const parts = await mergeOccurrences(occurrences, getPartKey);
  await forEachInSlices(parts, (part) => addPart(summary, part));
  const currencyCodes = defs.priceDefs.map((def) => def.currencyCode);
  summary.totals.sort(
    (first, second) =>
      currencyCodes.indexOf(first.currencyCode) - currencyCodes.indexOf(second.currencyCode),
  );
  return { ...summary, buildCount, occurrences, excludedAssemblies };
}
