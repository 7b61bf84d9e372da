import {
  type BomNode,
  createBomChain,
  createBomContent,
} from '../../../../test/support/bom-content';
import { toPlainText } from '../numbers/decimal';
import { formatNumber } from '../numbers/format-number';
import { computeRollup } from './compute-rollup';
import { getSpentAmount } from './costs';
import { getOccurrencePath } from './occurrences';
import type { Rollup, RollupOptions } from './types';

function computeBomRollup(nodes: BomNode[], options?: RollupOptions): Promise<Rollup> {
  return computeRollup(createBomContent(nodes), options);
}

function getQuantities({ parts }: Rollup): string[] {
  return parts.map((part) => `${toPlainText(part.quantity)} ${part.unit ?? 'x'} ${part.title}`);
}

function getRemainingQuantities({ parts }: Rollup): string[] {
  return parts.map((part) => toPlainText(part.remainingQuantity));
}

function getTotals({ totals }: Rollup): string[] {
  return totals.map((total) => `${toPlainText(total.amount, 2)} ${total.currencyCode}`);
}

const screw: BomNode = { title: 'Screw', quantity: 4, euros: 0.1 };
const shelf: BomNode = { title: 'Shelf', quantity: 2, children: [screw] };

describe('quantities', () => {
  test('multiplies a part by its ancestors', async () => {
    expect(getQuantities(await computeBomRollup([shelf]))).toEqual(['8 x Screw']);
  });

  test('counts a missing quantity as 1', async () => {
    const rollup = await computeBomRollup([{ title: 'Top', children: [{ title: 'Oil' }] }]);
    expect(getQuantities(rollup)).toEqual(['1 x Oil']);
  });

  test('multiplies decimals exactly', async () => {
    const flux = { title: 'Flux', quantity: 0.035 };
    const board = { title: 'Board', quantity: 0.125, children: [flux] };
    const rollup = await computeBomRollup([{ title: 'Batch', quantity: 1000, children: [board] }]);
    expect(getQuantities(rollup)).toEqual(['4.375 x Flux']);
  });

  test('totals 0 for the parts of an assembly with quantity 0', async () => {
    const rollup = await computeBomRollup([{ ...shelf, quantity: 0 }]);
    expect(getQuantities(rollup)).toEqual(['0 x Screw']);
  });

  test('merges titles that differ only in case and outer spaces', async () => {
    const rollup = await computeBomRollup([
      { title: 'Frame', children: [{ title: 'Washer', quantity: 3 }] },
      { title: 'Top', children: [{ title: ' washer ', quantity: 5 }] },
    ]);
    expect(getQuantities(rollup)).toEqual(['8 x Washer']);
  });

  test('keeps different units apart', async () => {
    const rollup = await computeBomRollup([
      { title: 'Rope', quantity: 2, unit: 'm' },
      { title: 'Rope', quantity: 3, unit: 'pcs' },
    ]);
    expect(getQuantities(rollup)).toEqual(['2 m Rope', '3 pcs Rope']);
  });

  test('multiplies by buildCount', async () => {
    const rollup = await computeBomRollup([shelf], { buildCount: 3 });
    expect(getQuantities(rollup)).toEqual(['24 x Screw']);
  });

  test('returns the path of each occurrence', async () => {
    const { occurrences } = await computeBomRollup([shelf, screw]);
    const paths = occurrences.map((occurrence) =>
      getOccurrencePath(occurrence).map((step) => `${step.quantity} ${step.title}`),
    );
    expect(paths).toEqual([['2 Shelf', '4 Screw'], ['4 Screw']]);
  });
});

describe('costs', () => {
  test('multiplies the total quantity by the price', async () => {
    expect(getTotals(await computeBomRollup([shelf]))).toEqual(['0.80 EUR']);
  });

  test('totals each currency separately, in attribute order', async () => {
    const rollup = await computeBomRollup([{ title: 'Bolt', quantity: 16, dollars: 0.75 }, shelf]);
    expect(getTotals(rollup)).toEqual(['0.80 EUR', '12.00 USD']);
  });

  test('divides the price by the pack size', async () => {
    const resistor = { title: 'Resistor', quantity: 400, euros: 4, packSize: 1000 };
    expect(getTotals(await computeBomRollup([resistor]))).toEqual(['1.60 EUR']);
  });

  test('rounds a row once, after summing occurrences with different pack sizes', async () => {
    const rollup = await computeBomRollup([
      { title: 'Pin', euros: 0.01, packSize: 3 },
      { title: 'Pin', euros: 0.01, packSize: 6 },
    ]);
    expect(getTotals(rollup)).toEqual(['0.01 EUR']);
  });

  test('sums rounded rows, so the rows add up to the total', async () => {
    const rollup = await computeBomRollup([
      { title: 'Glue', quantity: 0.5, euros: 0.01 },
      { title: 'Wax', quantity: 0.5, euros: 0.01 },
    ]);
    expect(getTotals(rollup)).toEqual(['0.02 EUR']);
  });

  test('counts the occurrences without a price', async () => {
    const rollup = await computeBomRollup([screw, { title: 'Screw' }, { title: 'Screw' }]);
    expect(rollup).toMatchObject({ parts: [{ unpricedCount: 2 }], unpricedPartCount: 1 });
  });

  test('treats a price of 0 as a price', async () => {
    const rollup = await computeBomRollup([{ title: 'Offcut', euros: 0 }]);
    expect(rollup.unpricedPartCount).toBe(0);
  });

  test('has no unit price for a part whose occurrences differ in price', async () => {
    const rollup = await computeBomRollup([screw, { ...screw, euros: 0.2 }, screw]);
    expect(rollup.parts[0]?.unitPrice).toBeNull();
  });
});

describe('priced assemblies', () => {
  const cordSet: BomNode = {
    title: 'Cord set',
    euros: 6,
    children: [
      { title: 'Plug', euros: 2 },
      { title: 'Cable', euros: 4 },
    ],
  };

  test('leaves out the price of an assembly with priced descendants', async () => {
    const rollup = await computeBomRollup([{ title: 'Shade', euros: 10 }, cordSet]);
    expect(getTotals(rollup)).toEqual(['16.00 EUR']);
  });

  test('reports the assembly that it leaves out', async () => {
    const rollup = await computeBomRollup([cordSet]);
    expect(rollup.excludedAssemblies).toMatchObject([{ title: 'Cord set' }]);
  });

  test('keeps the price of an assembly without priced descendants', async () => {
    const worktop = { title: 'Worktop', euros: 54, children: [{ title: 'Measure first' }] };
    expect(getTotals(await computeBomRollup([worktop]))).toEqual(['54.00 EUR']);
  });

  test.each([
    [{ title: 'Empty' }, []],
    [{ title: 'Worktop', euros: 54 }, ['1 x Worktop']],
  ])('lists a childless top item only if it has a price', async (node, expectedQuantities) => {
    const content = createBomContent([node]);
    const rollup = await computeRollup(content, { topItemId: content.items[0]?.id });
    expect(getQuantities(rollup)).toEqual(expectedQuantities);
  });
});

describe('remaining', () => {
  test.each<[string, BomNode, string]>([
    ['a checked part', { ...shelf, children: [{ ...screw, checked: true }] }, '0'],
    ['a checked ancestor', { ...shelf, checked: true }, '0'],
    ['checkedQuantity of a part', { ...shelf, children: [{ ...screw, checkedQuantity: 3 }] }, '5'],
    ['checkedQuantity of an ancestor', { ...shelf, checkedQuantity: 1 }, '4'],
  ])('subtracts %s', async (_description, node, expectedQuantity) => {
    expect(getRemainingQuantities(await computeBomRollup([node]))).toEqual([expectedQuantity]);
  });

  test('reports the cost of checked parts as spent', async () => {
    const { totals } = await computeBomRollup([shelf, { title: 'Leg', euros: 9.5, checked: true }]);
    expect(totals.map((total) => toPlainText(getSpentAmount(total)))).toEqual(['9.5']);
  });
});

describe('large input', () => {
  const wideNodes = Array.from({ length: 100_000 }, (_, index) => ({
    ...screw,
    title: `Part ${index}`,
  }));

  test.each([
    [1, '1'],
    [2, '1.995×10³⁰¹⁰'],
    [0.5, '5.012×10⁻³⁰¹¹'],
  ])('rolls up a 10,000-level chain with quantity %d', async (quantity, expectedText) => {
    const chain = createBomChain(10_000, quantity, { title: 'Atom', euros: 1 });
    const { parts } = await computeBomRollup([chain]);
    expect(parts.map((part) => formatNumber(part.quantity, 'en-US'))).toEqual([expectedText]);
  });

  test('rolls up 100,000 items', async () => {
    expect(getTotals(await computeBomRollup(wideNodes))).toEqual(['40000.00 EUR']);
  });

  test('lets a timer run during a rollup of 100,000 items', async () => {
    const content = createBomContent(wideNodes);
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);
    await computeRollup(content);
    expect(onTimeout).toHaveBeenCalled();
  });
});
