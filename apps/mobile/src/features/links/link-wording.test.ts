import { describeDependencyCycle, getLinkPrompt } from './link-wording';

test.each([
  ['A', "A can't depend on itself."],
  ['AB', 'A already depends on B.'],
  ['ABC', 'A already depends on C: A → B → C.'],
  ['ABCDEFGHI', 'A already depends on I: A → B → C → D → 4 more → I.'],
])('describes the chain %s', (titles, expectedText) => {
  expect(describeDependencyCycle([...titles], 'en-US')).toBe(expectedText);
});

test('groups the digits of the omitted part of a chain', () => {
  expect(describeDependencyCycle([...'A'.repeat(1005)], 'en-US')).toContain('1,000 more');
});

test.each([
  ['dependsOn', 'Top depends on…'],
  ['partOf', 'Top is part of…'],
] as const)('words the prompt for %s', (kind, expectedText) => {
  expect(getLinkPrompt('Top', kind)).toBe(expectedText);
});
