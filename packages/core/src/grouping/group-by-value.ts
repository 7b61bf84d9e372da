import { MAX_ORDERED_GROUPS, MAX_TEXT_VALUE_LENGTH } from '../limits';
import type { AttributeDef, Value } from '../model/types';
import { countCodePoints } from '../text/clean-text';

type GroupingDef = Pick<AttributeDef, 'type' | 'options' | 'groupOrder'>;

/** No value has this key, because a text value or an option is never blank. */
const UNGROUPED_KEY = '';

export interface ValueGroup<Member> {
  key: string;
  /** The value of the first member, or null for the "Ungrouped" group. */
  value: Value | null;
  members: Member[];
}

/** Text values that differ only in case or whitespace have the same key. */
export function getGroupKey(def: Pick<AttributeDef, 'type'>, value: Value | null): string {
  if (value === null) return UNGROUPED_KEY;
  if (def.type !== 'text') return String(value);
  return String(value).trim().replace(/\s+/g, ' ').toLowerCase().normalize('NFC');
}

/** Groups are ordered by `def.groupOrder`, then naturally, with "Ungrouped" last. */
export function groupByValue<Member extends { value: Value | null }>(
  members: readonly Member[],
  def: GroupingDef,
  locale: string,
): ValueGroup<Member>[] {
  const groupsByKey = new Map<string, ValueGroup<Member>>();
  const keysByValue = new Map<Value | null, string>();
  for (const member of members) {
    const key = keysByValue.get(member.value) ?? getGroupKey(def, member.value);
    keysByValue.set(member.value, key);
    const group = groupsByKey.get(key);
    if (group) group.members.push(member);
    else groupsByKey.set(key, { key, value: member.value, members: [member] });
  }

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
