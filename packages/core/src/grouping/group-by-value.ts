import { MAX_ORDERED_GROUPS, MAX_TEXT_VALUE_LENGTH } from '../limits';
import type { AttributeDef, Value } from '../model/types';
import { forEachInSlices } from '../scheduling';
import { countCodePoints } from '../text/clean-text';

type GroupingDef = Pick<AttributeDef, 'type' | 'options' | 'groupOrder'>;

/** No value has this key, because a text value or an option is never blank. */
const UNGROUPED_KEY = '';

export interface ValueGroup {
  key: string;
  /** The value of the first member, or null for the "Ungrouped" group. */
  value: Value | null;
  /** The ascending indexes of the members in the grouped values. */
  indexes: number[];
}

/** Text values that differ only in case or whitespace have the same key. */
export function getGroupKey(def: Pick<AttributeDef, 'type'>, value: Value | null): string {
  if (value === null) return UNGROUPED_KEY;
  if (def.type !== 'text') return String(value);
  return String(value).trim().replace(/\s+/g, ' ').toLowerCase().normalize('NFC');
}

/** Groups are ordered by `def.groupOrder`, then naturally, with "Ungrouped" last. */
export async function groupByValue(
  values: readonly (Value | null)[],
  def: GroupingDef,
  locale: string,
): Promise<ValueGroup[]> {
  const groupsByKey = new Map<string, ValueGroup>();
  const groupsByValue = new Map<Value | null, ValueGroup>();
  await forEachInSlices(values, (value, index) => {
    let group = groupsByValue.get(value);
    if (!group) {
      const key = getGroupKey(def, value);
      group = groupsByKey.get(key) ?? { key, value, indexes: [] };
      groupsByKey.set(key, group);
      groupsByValue.set(value, group);
    }
    group.indexes.push(index);
  });

  const ranksByKey = new Map(def.groupOrder.map((key, index) => [key, index]));
  ranksByKey.set(UNGROUPED_KEY, def.groupOrder.length + 1);
  const getRank = (key: string) => ranksByKey.get(key) ?? def.groupOrder.length;
  const compareKeys = createKeyComparator(def, locale);
  return [...groupsByKey.values()].sort(
    (first, second) =>
      getRank(first.key) - getRank(second.key) || compareKeys(first.key, second.key),
  );
}

function createKeyComparator(
  def: GroupingDef,
  locale: string,
): (firstKey: string, secondKey: string) => number {
  switch (def.type) {
    case 'number':
    case 'currency':
      return (firstKey, secondKey) => Number(firstKey) - Number(secondKey);
    case 'choice':
      return (firstKey, secondKey) =>
        def.options.indexOf(firstKey) - def.options.indexOf(secondKey);
    case 'boolean':
      return (firstKey) => (firstKey === 'true' ? -1 : 1);
    case 'date':
    case 'text':
      return new Intl.Collator(locale, { numeric: true }).compare;
  }
}

/**
 * Returns `groupOrder` with the keys of `visibleKeys` in that order. Other keys keep their index,
 * so an aisle that is empty this week keeps its position in the walk.
 */
export function mergeGroupOrder(
  groupOrder: readonly string[],
  visibleKeys: readonly string[],
): string[] {
  // Lowercasing can lengthen a key beyond what `groupOrder` accepts.
  const orderedKeys = visibleKeys.filter(
    (key) => key !== UNGROUPED_KEY && countCodePoints(key) <= MAX_TEXT_VALUE_LENGTH,
  );
  const orderedKeySet = new Set(orderedKeys);
  let nextIndex = 0;
  return [...new Set([...groupOrder, ...orderedKeys])]
    .map((key) => (orderedKeySet.has(key) ? (orderedKeys[nextIndex++] ?? key) : key))
    .slice(0, MAX_ORDERED_GROUPS);
}
