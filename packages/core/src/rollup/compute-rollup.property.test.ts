import * as fc from 'fast-check';
import { type BomNode, createBomContent } from '../../../../test/support/bom-content';
import { type Decimal, toPlainText } from '../numbers/decimal';
import { computeRollup } from './compute-rollup';
import type { Cost } from './types';

// The reference implementation shares no code with the rollup: it recurses over nested nodes and
// calculates with unreduced fractions.

type Fraction = [numerator: bigint, denominator: bigint];

const toFraction = (value: number): Fraction => [BigInt(Math.round(value * 1000)), 1000n];
const multiplyFractions = ([a, b]: Fraction, [c, d]: Fraction): Fraction => [a * c, b * d];
const divideFractions = ([a, b]: Fraction, [c, d]: Fraction): Fraction => [a * d, b * c];
const addFractions = ([a, b]: Fraction, [c, d]: Fraction): Fraction => [a * d + c * b, b * d];
const subtractToZero = ([a, b]: Fraction, [c, d]: Fraction): Fraction =>
  a * d > c * b ? [a * d - c * b, b * d] : [0n, 1n];
const sumFractions = (fractions: Fraction[]): Fraction => fractions.reduce(addFractions, [0n, 1n]);

const CENT_DIGITS = 2;
const QUANTITY_DIGITS = 30;

function roundFraction([numerator, denominator]: Fraction, digitCount: number): bigint {
  const scaled = numerator * 10n ** BigInt(digitCount);
  const roundsUp = 2n * (scaled % denominator) >= denominator;
  return scaled / denominator + (roundsUp ? 1n : 0n);
}

function scaleDecimal(value: Decimal, digitCount: number): bigint {
  return BigInt(toPlainText(value, digitCount).replace('.', ''));
}

interface Usage {
  node: BomNode;
  quantity: Fraction;
  remaining: Fraction;
}

const isPriced = (node: BomNode): boolean => (node.euros ?? node.dollars) !== undefined;
const hasPricedDescendant = (node: BomNode): boolean =>
  (node.children ?? []).some((child) => isPriced(child) || hasPricedDescendant(child));

function collectUsages(
  node: BomNode,
  multiplier: Fraction,
  remainingMultiplier: Fraction,
): Usage[] {
  const ownQuantity = node.quantity ?? 1;
  const quantity = multiplyFractions(multiplier, toFraction(ownQuantity));
  const remaining = subtractToZero(
    multiplyFractions(remainingMultiplier, toFraction(node.checked ? 0 : ownQuantity)),
    toFraction(Math.min(node.checkedQuantity ?? 0, ownQuantity)),
  );
  const children = node.children ?? [];
  const isPart = children.length === 0 || (isPriced(node) && !hasPricedDescendant(node));
  return [
    ...(isPart ? [{ node, quantity, remaining }] : []),
    ...children.flatMap((child) => collectUsages(child, quantity, remaining)),
  ];
}

function getCents(usages: Usage[], price: 'euros' | 'dollars', field: 'quantity' | 'remaining') {
  const costs = usages.map((usage) =>
    divideFractions(
      multiplyFractions(usage[field], toFraction(usage.node[price] ?? 0)),
      toFraction(usage.node.packSize ?? 1),
    ),
  );
  return roundFraction(sumFractions(costs), CENT_DIGITS);
}

function computeExpectedRows(nodes: BomNode[], buildCount: number) {
  const multiplier = toFraction(buildCount);
  const allUsages = nodes.flatMap((node) => collectUsages(node, multiplier, multiplier));
  const getKey = ({ node }: Usage): string => `${node.title.trim().toUpperCase()}/${node.unit}`;
  return [...new Set(allUsages.map(getKey))].map((key) => {
    const usages = allUsages.filter((usage) => getKey(usage) === key);
    return {
      quantity: roundFraction(sumFractions(usages.map((usage) => usage.quantity)), QUANTITY_DIGITS),
      remaining: roundFraction(
        sumFractions(usages.map((usage) => usage.remaining)),
        QUANTITY_DIGITS,
      ),
      unpricedCount: usages.filter((usage) => !isPriced(usage.node)).length,
      EUR: [getCents(usages, 'euros', 'quantity'), getCents(usages, 'euros', 'remaining')],
      USD: [getCents(usages, 'dollars', 'quantity'), getCents(usages, 'dollars', 'remaining')],
    };
  });
}

function getActualCents(costs: Cost[], currencyCode: string): bigint[] {
  const cost = costs.find((candidate) => candidate.currencyCode === currencyCode);
  if (!cost) return [0n, 0n];
  return [scaleDecimal(cost.amount, CENT_DIGITS), scaleDecimal(cost.remainingAmount, CENT_DIGITS)];
}

const quantityArbitrary = fc.oneof(
  fc.nat(12),
  fc.nat(5_000).map((thousandths) => thousandths / 1000),
);
const amountArbitrary = fc.nat(20_000).map((cents) => cents / 100);

function createNodeArbitrary(maxDepth: number): fc.Arbitrary<BomNode> {
  const fields = fc.record(
    {
      title: fc.constantFrom('Screw', 'screw ', 'Rope', ' ROPE', 'Leg', 'Shelf'),
      quantity: quantityArbitrary,
      unit: fc.constantFrom('m', 'pcs'),
      packSize: fc.constantFrom(0.75, 3, 7, 100),
      checked: fc.nat(5).map((draw) => draw === 0),
      checkedQuantity: fc.nat(2),
      children:
        maxDepth === 0
          ? fc.constant([])
          : fc.array(createNodeArbitrary(maxDepth - 1), { maxLength: 4 }),
    },
    { requiredKeys: ['title'] },
  );
  const price = fc.oneof(
    fc.constant({}),
    fc.record({ euros: amountArbitrary }),
    fc.record({ dollars: amountArbitrary }),
  );
  return fc.tuple(fields, price).map(([node, priceFields]) => ({ ...node, ...priceFields }));
}

const forestArbitrary = fc.array(createNodeArbitrary(4), { minLength: 1, maxLength: 4 });
const buildCountArbitrary = fc.integer({ min: 1, max: 5 });
const RUN_PARAMETERS = { seed: 20270110, numRuns: 500 };

test('the rows equal those of a naive implementation on random trees', async () => {
  const property = fc.asyncProperty(
    forestArbitrary,
    buildCountArbitrary,
    async (nodes, buildCount) => {
      const { parts } = await computeRollup(createBomContent(nodes), { buildCount });
      const actualRows = parts.map((part) => ({
        quantity: scaleDecimal(part.quantity, QUANTITY_DIGITS),
        remaining: scaleDecimal(part.remainingQuantity, QUANTITY_DIGITS),
        unpricedCount: part.unpricedCount,
        EUR: getActualCents(part.costs, 'EUR'),
        USD: getActualCents(part.costs, 'USD'),
      }));
      expect(actualRows).toEqual(computeExpectedRows(nodes, buildCount));
    },
  );
  await fc.assert(property, RUN_PARAMETERS);
});

test.each(['EUR', 'USD'] as const)(
  'the %s total is the sum of the naive rows',
  async (currencyCode) => {
    const property = fc.asyncProperty(forestArbitrary, async (nodes) => {
      const { totals } = await computeRollup(createBomContent(nodes));
      const rows = computeExpectedRows(nodes, 1);
      const expectedCents = rows.reduce((cents, row) => cents + (row[currencyCode][0] ?? 0n), 0n);
      expect(getActualCents(totals, currencyCode)[0]).toBe(expectedCents);
    });
    await fc.assert(property, RUN_PARAMETERS);
  },
);

test('the generated trees include large ones', async () => {
  const forests = await fc.sample(forestArbitrary, RUN_PARAMETERS);
  const itemCounts = forests.map((nodes) => createBomContent(nodes).items.length);
  expect(Math.max(...itemCounts)).toBeGreaterThan(50);
});
