import { addQuantities, getQuantityStep, isSameUnit } from './item-quantity';

test.each([
  [null, null, 1],
  [6, null, 1],
  [100, 'pcs', 1],
  [1.5, 'kg', 0.5],
  [0.75, 'l', 0.25],
  [0.3, 'l', 0.1],
  [500, 'g', 100],
  [250, 'ml', 50],
  [7, 'g', 1],
])('the step of quantity %j in unit %j is %d', (quantity, unit, expectedStep) => {
  expect(getQuantityStep({ quantity, unit })).toBe(expectedStep);
});

test('addQuantities leaves no floating-point error', () => {
  expect(addQuantities(0.1, 0.2)).toBe(0.3);
});

test.each([
  ['can', 'Cans', true],
  [null, null, true],
  ['g', 'kg', false],
  ['l', null, false],
])('isSameUnit(%j, %j) is %j', (first, second, expected) => {
  expect(isSameUnit(first, second)).toBe(expected);
});
