import { computeRollup } from '@planner/core/rollup/compute-rollup';
import type { Occurrence } from '@planner/core/rollup/types';
import {
  type BomNode,
  createBomChain,
  createBomContent,
} from '../../../../../test/support/bom-content';
import {
  describeExcludedAssemblies,
  describeLocation,
  describeMultiplication,
  describePart,
} from './rollup-wording';

const screw: BomNode = { title: 'Screw', quantity: 4, euros: 0.1 };
const shelf: BomNode = { title: 'Shelf', quantity: 2, children: [screw] };

async function getOccurrence(node: BomNode): Promise<Occurrence> {
  const content = createBomContent([{ title: 'Bench', children: [node] }]);
  return (await computeRollup(content)).occurrences[0]!;
}

describe('describeMultiplication', () => {
  async function getMultiplication(node: BomNode, buildCount = 1): Promise<string | null> {
    return describeMultiplication(await getOccurrence(node), buildCount, 'en-US');
  }

  test('names each factor', async () => {
    expect(await getMultiplication(shelf)).toBe('2 Shelf × 4 Screw');
  });

  test('starts with buildCount', async () => {
    expect(await getMultiplication(shelf, 3)).toBe('3 builds × 2 Shelf × 4 Screw');
  });

  test('is null when every ancestor has a quantity of 1', async () => {
    expect(await getMultiplication({ title: 'Frame', children: [screw] })).toBeNull();
  });

  test('shortens a path of 2,000 factors', async () => {
    const text = await getMultiplication(createBomChain(2_000, 2, screw));
    expect(text).toContain('2 Level 6 × (1,989 more levels) × 2 Level 1996');
  });
});

test.each<[BomNode, string]>([
  [screw, 'Bench'],
  [shelf, 'Shelf'],
  [createBomChain(3, 1, screw), 'Level 2 › Level 3'],
])('describeLocation describes case %#', async (node, expectedText) => {
  expect(describeLocation(await getOccurrence(node))).toBe(expectedText);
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

test('describeExcludedAssemblies groups the digits of the unlisted count', async () => {
  const assemblies = Array.from({ length: 1002 }, () => ({ ...shelf, euros: 5 }));
  const { excludedAssemblies } = await computeRollup(createBomContent(assemblies));
  expect(describeExcludedAssemblies(excludedAssemblies, 'de-DE')).toContain('and 1.000 more');
});
