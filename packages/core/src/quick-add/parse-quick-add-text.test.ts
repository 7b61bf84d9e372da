import { parseQuickAddText } from './parse-quick-add-text';

test.each([
  ['2 milk', 'milk', 2],
  ['2x milk', 'milk', 2],
  ['2 X milk', 'milk', 2],
  ['2× milk', 'milk', 2],
  ['x2 milk', 'milk', 2],
  ['milk x2', 'milk', 2],
  ['milk x 2', 'milk', 2],
  ['milk 2x', 'milk', 2],
  ['milk, x2', 'milk', 2],
  ['  2 \u00a0 oat milk ', 'oat milk', 2],
  ['牛乳×2', '牛乳', 2],
  ['２ 牛乳', '牛乳', 2],
  ['3 🍋', '🍋', 3],
  ['½ melon', 'melon', 0.5],
  ['1 1/2 melons', 'melons', 1.5],
  ['1,000 screws', 'screws', 1000],
  ['1 000 screws', 'screws', 1000],
  ['2000 screws', 'screws', 2000],
  ['2 cans', 'cans', 2],
  ['2 lemons', 'lemons', 2],
  ['3 2x4 lumber', '2x4 lumber', 3],
  ['3 2 x 4 lumber', '2 x 4 lumber', 3],
  ['3x 2x4 lumber', '2x4 lumber', 3],
  ['2x4 lumber x3', '2x4 lumber', 3],
  ['6 7up', '7up', 6],
  ['2 2% milk', '2% milk', 2],
  ['4 18 mm dowels', '18 mm dowels', 4],
  ['2 x 500 g mince', '500 g mince', 2],
  ['500 g mince x2', '500 g mince', 2],
  ['2 milk 1 l', 'milk 1 l', 2],
])('reads %j as title %j with quantity %d', (text, title, quantity) => {
  expect(parseQuickAddText(text, 'en-GB')).toEqual({ title, quantity, unit: null });
});

test.each([
  ['cream 0.25 l', 'cream', 0.25, 'l'],
  ['cream 0,25 l', 'cream', 0.25, 'l'],
  ['cream 1/4 l', 'cream', 0.25, 'l'],
  ['cream ¼ L', 'cream', 0.25, 'l'],
  ['cream .25l', 'cream', 0.25, 'l'],
  ['flour, 1 1/2 kg', 'flour', 1.5, 'kg'],
  ['500g mince', 'mince', 500, 'g'],
  ['1.50 KG potatoes', 'potatoes', 1.5, 'kg'],
  ['2 cans of beans', 'beans', 2, 'cans'],
  ['2 lbs. apples', 'apples', 2, 'lbs'],
  ['Rope 2 m', 'Rope', 2, 'm'],
  ['tiles 12 m²', 'tiles', 12, 'm²'],
  ['3 Stück Butter', 'Butter', 3, 'stück'],
  ['2% milk 2 l', '2% milk', 2, 'l'],
  ['18 mm plywood 2 sheets', '18 mm plywood', 2, 'sheets'],
])('reads %j as title %j with quantity %d and unit %j', (text, title, quantity, unit) => {
  expect(parseQuickAddText(text, 'en-GB')).toEqual({ title, quantity, unit });
});

test.each([
  ...['7up', '7 up', '3M tape', '5G router', '00 flour', '2 in 1 shampoo', 'Xbox', 'Flax 2'],
  ...['2x4 lumber', '2 x 4 lumber', 'lumber 2 x 4', 'bolt M6 x 30', 'board 18 mm x 600'],
  ...['2% milk', '2 % milk', '18 mm plywood', 'plywood 18 mm', '2 inch screws', '9 V battery'],
  ...['2 1/2 inch nails', '1/2" pipe', '120 grit sandpaper', 'tarp 2 m x 3 m', '2 m x 3 m tarp'],
  ...['Bus 434', 'iPhone 15', 'Day 1', '2027 calendar', '24/7 pharmacy', '20 € for parking'],
  ...['12 May', '12 May: Porto', '3 nights in Porto', '10:30 museum', '10.30 museum', '9 am tour'],
  ...['2-3 apples', '2 or 3 apples', '1. milk', '0 milk', '-1 milk', '1/0 milk', '0.0001 l milk'],
  ...['9999999999 milk', '2', '2x', '020 7946 0000', '12 34', ''],
])('keeps %j unchanged', (text) => {
  expect(parseQuickAddText(text, 'en-GB')).toEqual({ title: text, quantity: null, unit: null });
});

test.each([
  ['en-GB', 1500],
  ['de-DE', 1.5],
])('reads "1,500" in locale %s as %d', (locale, expectedQuantity) => {
  expect(parseQuickAddText('1,500 kg flour', locale).quantity).toBe(expectedQuantity);
});
