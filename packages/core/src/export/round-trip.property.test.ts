import * as fc from 'fast-check';
import { importText, summarizeItems } from '../../../../test/support/import-results';
import { createSemanticDefDraft } from '../attributes/semantic-defs';
import type { ImportedList } from '../import/types';
import type { AttributeDefDraft, ItemDraft, ListContent } from '../model/drafts';
import { generateId } from '../model/ids';
import { LINK_KINDS } from '../model/types';
import { writeBackup } from './write-backup';
import { writeCsv } from './write-csv';
import { writeMarkdown } from './write-markdown';
import { writeOpml } from './write-opml';

const PARAMETERS = { seed: 20_270_110, numRuns: 300 };
const LIST_ID = generateId();

const DEFS: AttributeDefDraft[] = [
  createSemanticDefDraft('quantity', ''),
  createSemanticDefDraft('unit', ''),
  createSemanticDefDraft('price', 'EUR'),
  createSemanticDefDraft('price', 'USD'),
  createSemanticDefDraft('packSize', ''),
  { id: 'store', name: 'Store', type: 'text' },
  { id: 'weight', name: 'net weight', type: 'number' },
  { id: 'budget', name: 'Budget', type: 'currency', currencyCode: 'GBP' },
  { id: 'due', name: 'Fällig am', type: 'date' },
  { id: 'ordered', name: 'Ordered', type: 'boolean' },
];

// prettier-ignore
const FRAGMENTS = [
  '=SUM(A1)', '<b>', '</b>', '&', '&amp;', '&#10;', '"', "'", ',', ';', '|', '\\', '*', '**', '_', '`',
  '```', '~~', '#', '# ', '- ', '+', '@', '> ', '1. ', '[x] ', '[a](b)', ' [a:: b]', '---', ':', ' ',
  'https://a.example/a_b', 'www.a.example', 'Total', 'Price', 'é', '😀', '漢', '☐ ', '• ', '12', 'a',
];

// Every format trims texts, and a title is one line.
function createTextArbitrary(fragments: string[]): fc.Arbitrary<string> {
  return fc
    .string({ unit: fc.constantFrom(...fragments), minLength: 1, maxLength: 5 })
    .map((text) => text.replace(/ +\n/g, '\n').trim() || 'a');
}

function createDecimalArbitrary(divisor: number): fc.Arbitrary<number> {
  return fc.integer({ min: 1, max: 9_999_999 }).map((value) => value / divisor);
}

const lineArbitrary = createTextArbitrary(FRAGMENTS);
const multilineArbitrary = createTextArbitrary([...FRAGMENTS, '\n', '\n\n']);

const rowArbitrary = fc.record({
  depth: fc.integer({ min: 1, max: 6 }),
  title: lineArbitrary,
  notes: fc.oneof(fc.constant(''), multilineArbitrary),
  checked: fc.boolean(),
  priceDefId: fc.constantFrom('price-EUR', 'price-USD'),
  price: createDecimalArbitrary(100),
  values: fc.record(
    {
      quantity: createDecimalArbitrary(1_000),
      unit: fc.constantFrom('m', 'pcs'),
      'pack-size': fc.integer({ min: 1, max: 5_000 }),
      store: multilineArbitrary,
      weight: createDecimalArbitrary(1_000),
      budget: createDecimalArbitrary(100),
      due: fc.constantFrom('2027-01-02', '1999-12-31'),
      ordered: fc.boolean(),
    },
    { requiredKeys: [], noNullPrototype: true },
  ),
});

const contentArbitrary = fc
  .array(rowArbitrary, { minLength: 1, maxLength: 8 })
  .map((rows): ListContent => {
    const ancestorIds = [LIST_ID];
    const items = rows.map(({ depth, priceDefId, price, values, ...fields }): ItemDraft => {
      ancestorIds.length = Math.min(depth, ancestorIds.length);
      const item = { id: generateId(), parentId: ancestorIds.at(-1) ?? LIST_ID, ...fields };
      ancestorIds.push(item.id);
      return { ...item, values: { ...values, [priceDefId]: price } };
    });
    return { attributeDefs: DEFS, items, links: [] };
  });

test.each([
  ['md', writeMarkdown],
  ['opml', writeOpml],
  ['csv', writeCsv],
])('%s keeps nesting, titles, notes, checked states and values', async (extension, writeFile) => {
  await fc.assert(
    fc.asyncProperty(contentArbitrary, async (content) => {
      const text = await writeFile({ title: 'List', notes: '', content });
      const { items, warnings } = await importText(`a.${extension}`, text);
      expect({ items, warnings }).toEqual({ items: summarizeItems(content), warnings: [] });
    }),
    PARAMETERS,
  );
});

test('a backup keeps lists exactly, with their links', async () => {
  await fc.assert(
    fc.asyncProperty(
      contentArbitrary,
      multilineArbitrary,
      fc.constantFrom(...LINK_KINDS),
      async (content, notes, kind) => {
        const links = content.items.map(({ id, parentId }) => ({
          fromId: parentId,
          toId: id,
          toRootId: LIST_ID,
          kind,
        }));
        const list: ImportedList = {
          id: LIST_ID,
          title: 'List',
          notes,
          template: 'travel',
          values: { quantity: 2 },
          content: { ...content, links },
        };
        const { lists } = await importText('a.json', await writeBackup([list], new Date(0)));
        expect(lists).toEqual([list]);
      },
    ),
    PARAMETERS,
  );
});
