import type { AttributeDef, Value } from '../model/types';
import { groupByValue, mergeGroupOrder } from './group-by-value';

async function getGroupValues(values: (Value | null)[], def: Partial<AttributeDef> = {}) {
  const groups = await groupByValue(
    values,
    { type: 'text', options: [], groupOrder: [], ...def },
    'en-US',
  );
  return groups.map((group) => group.value);
}

describe('groupByValue', () => {
  test('orders text naturally', async () => {
    expect(await getGroupValues(['10', '2', 'Bakery', '2B'])).toEqual(['2', '2B', '10', 'Bakery']);
  });

  test('merges texts that differ only in case or whitespace', async () => {
    expect(await getGroupValues(['Bakery', 'bakery '])).toEqual(['Bakery']);
  });

  test('puts null last', async () => {
    expect(await getGroupValues([null, '2', 'Bakery'])).toEqual(['2', 'Bakery', null]);
  });

  test.each<[Partial<AttributeDef>, Value[], Value[]]>([
    [{ type: 'number' }, [10, 0.5, 0.25, 0], [0, 0.25, 0.5, 10]],
    [{ type: 'date' }, ['2027-10-01', '2027-03-09'], ['2027-03-09', '2027-10-01']],
    [{ type: 'boolean' }, [false, true], [true, false]],
    [{ type: 'choice', options: ['Low', 'High'] }, ['High', 'Low'], ['Low', 'High']],
  ])('orders the values of %j', async (def, values, expectedValues) => {
    expect(await getGroupValues(values, def)).toEqual(expectedValues);
  });

  test('puts the keys of groupOrder before the others', async () => {
    const groupValues = await getGroupValues([null, '1', '2', 'Bakery', '7'], {
      groupOrder: ['bakery', '7'],
    });

    expect(groupValues).toEqual(['Bakery', '7', '1', '2', null]);
  });
});

describe('mergeGroupOrder', () => {
  test('keeps the index of a key that is not visible', () => {
    expect(mergeGroupOrder(['a', 'b', 'c'], ['c', 'a'])).toEqual(['c', 'b', 'a']);
  });

  test('adds visible keys that had no order', () => {
    expect(mergeGroupOrder(['a'], ['d', 'a'])).toEqual(['d', 'a']);
  });

  test('omits the ungrouped key', () => {
    expect(mergeGroupOrder([], ['a', ''])).toEqual(['a']);
  });
});
