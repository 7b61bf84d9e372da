import { suggestTextValues } from './suggest-text-values';

test('matches without regard to case and accents', () => {
  expect(suggestTextValues(['Bakery', 'Épicerie'], ' epi')).toEqual(['Épicerie']);
});

test('keeps the first of several spellings', () => {
  expect(suggestTextValues(['Bakery', 'bakery ', 'Dairy'], '')).toEqual(['Bakery', 'Dairy']);
});
