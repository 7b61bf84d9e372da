import { foldText } from '../text/fold-text';

function createWordSet(...wordLists: string[]): ReadonlySet<string> {
  return new Set(wordLists.flatMap((words) => words.split(' ')));
}

/** Case matters for these: "3M tape" and "5G router" have no unit. */
const SINGLE_LETTER_UNITS = createWordSet('g l L m');

/** Units in which an amount is bought, in English, German, French and Spanish, folded. */
const UNITS = createWordSet(
  'kg kilo kilos gr gram grams gramm grammes gramos lb lbs pound pounds oz ounce ounces',
  'ml cl dl litre litres liter liters litro litros pint pints quart quarts gal gallon gallons',
  'cup cups tbsp tsp metre metres meter meters metros yd yard yards m2 m3',
  'pc pcs piece pieces pair pairs dozen pack packs packet packets bag bags box boxes bottle bottles',
  'can cans tin tins jar jars carton cartons tub tubs tube tubes roll rolls sheet sheets',
  'bunch bunches loaf loaves slice slices head heads clove cloves',
  'stk stuck packung packungen flasche flaschen dose dosen bund becher',
  'paquet paquets boite boites bouteille bouteilles paquete paquetes lata latas botella botellas',
);

/** After these words a number is a size, rating, amount of money, time, date or range, not a count. */
const NON_COUNT_WORDS = createWordSet(
  'mm cm km inch inches in ft foot feet mile miles zoll gauge awg grit ply pin way port pole tier',
  'v volt w watt kw amp ma mah ah ohm k hz khz mhz ghz uf nf pf kb mb gb tb psi degree degrees',
  "percent star euro euros eur dollar dollars usd gbp am pm a.m. p.m. o'clock uhr h hr hrs",
  'sec second seconds min mins minute minutes hour hours day days night nights',
  'week weeks month months year years jan feb mar apr jun jul aug sep sept oct nov dec',
  'january february march april may june july august september october november december',
  'x to or and for by up',
);

export function isUnit(word: string): boolean {
  return word.length === 1 ? SINGLE_LETTER_UNITS.has(word) : UNITS.has(foldText(word));
}

export function isNonCountWord(word: string): boolean {
  return NON_COUNT_WORDS.has(foldText(word));
}
