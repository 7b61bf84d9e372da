import { describeDependencyCycle } from './link-wording';

test.each([
  ['A', "A can't depend on itself."],
  ['AB', 'A already depends on B.'],
  ['ABC', 'A already depends on C: A → B → C.'],
  ['ABCDEFGHI', 'A already depends on I: A → B → C → D → 4 more → I.'],
])('describes the chain %s', (titles, expectedText) => {
  expect(describeDependencyCycle([...titles])).toBe(expectedText);
});
