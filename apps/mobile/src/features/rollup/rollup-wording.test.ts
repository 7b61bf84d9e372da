import { computeRollup } from '@planner/core/rollup/compute-rollup';
import {
  type BomNode,
  createBomChain,
  createBomContent,
} from '../../../../../test/support/bom-content';
import { describeMultiplication, describePart } from './rollup-wording';

const screw: BomNode = { title: 'Screw', quantity: 4, euros: 0.1 };
const shelf: BomNode = { title: 'Shelf', quantity: 2, children: [screw] };

async function getMultiplication(node: BomNode, buildCount = 1): Promise<string> {
  const content = createBomContent([{ title: 'Bench', children: [node] }]);
  const { occurrences } = await computeRollup(content, { buildCount });
  return describeMultiplication(occurrences[0]!, buildCount, 'en-US');
}

describe('describeMultiplication', () => {
  test('names each factor and the product', async () => {
    expect(await getMultiplication(shelf)).toBe('2 Shelf × 4 Screw = 8');
  });

  test('starts with buildCount', async () => {
    expect(await getMultiplication(shelf, 3)).toBe('3 builds × 2 Shelf × 4 Screw = 24');
  });

  test('has no product for a single factor', async () => {
    expect(await getMultiplication(screw)).toBe('4 Screw');
  });

  test('shortens a path of 10,000 levels', async () => {
    const text = await getMultiplication(createBomChain(10_000, 1, screw));
    expect(text).toContain('1 Level 6 × (9,989 more levels) × 1 Level 9996');
  });
});

test.each<[BomNode[], string]>([
  [[{ ...screw, store: 'Online' }], '€0.10 each · Online'],
  [[screw, shelf], '€0.10 each · in 2 places'],
  [[{ ...screw, euros: 4, packSize: 100 }], '€4.00 per 100'],
  [[{ ...screw, checkedQuantity: 1 }], '€0.10 each · 3 to go'],
])('describePart describes case %#', async (nodes, expectedText) => {
  const { parts } = await computeRollup(createBomContent(nodes));
  expect(describePart(parts[0]!, true, 'en-US')).toBe(expectedText);
});
