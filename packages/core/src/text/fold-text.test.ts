import { foldText, splitAtMatches } from './fold-text';

test.each([
  ['MILK', 'milk'],
  ['Crème Brûlée', 'creme brulee'],
  ['Straße', 'strasse'],
  ['Smørrebrød', 'smorrebrod'],
  ['İstanbul', 'istanbul'],
  ['ＡＢＣ', 'abc'],
  ['ｶﾞｽ', 'ガス'],
])('folds %s to %s', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});

test.each([
  ['Tomatoes', 'to', ['To']],
  ['Große Brûlée', 'BRUL gross', ['Groß', 'Brûl']],
  ['Milk', 'tea', []],
])('finds in %s the terms of "%s"', (text, searchText, expectedMatches) => {
  const matches = splitAtMatches(text, searchText).filter((segment) => segment.isMatch);

  expect(matches.map((segment) => segment.text)).toEqual(expectedMatches);
});
