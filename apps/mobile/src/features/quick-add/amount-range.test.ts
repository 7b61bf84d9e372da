import { parseQuickAddText } from '@planner/core/quick-add/parse-quick-add-text';
import { findAmountRange } from './amount-range';

test.each([
  ['2 milk', '2'],
  [' 2x  milk ', '2x'],
  ['milk x2', 'x2'],
  ['cream, 1/4 l ', '1/4 l'],
  ['2 cans of beans', '2 cans of'],
  ['3 2x4 lumber', '3'],
  ['2x4 lumber', null],
])('finds the amount of "%s"', (text, expectedAmountText) => {
  const range = findAmountRange(text, parseQuickAddText(text, 'en-GB').title);

  expect(range && text.slice(range.start, range.end)).toBe(expectedAmountText);
});
