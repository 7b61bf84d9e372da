import { importText } from '../../../../test/support/import-results';
import { createSemanticDefDraft } from '../attributes/semantic-defs';
import type { ItemDraft } from '../model/drafts';
import { computeRollup } from '../rollup/compute-rollup';
import { createExportedFile } from './exported-file';
import type { ExportDocument } from './types';
import { writeCsv } from './write-csv';
import { writeMarkdown } from './write-markdown';
import { writeOpml } from './write-opml';
import { writeRollupCsv } from './write-rollup-csv';

function createDocument(items: ItemDraft[]): ExportDocument {
  const attributeDefs = [
    { ...createSemanticDefDraft('quantity', ''), name: 'How many' },
    createSemanticDefDraft('price', 'EUR'),
  ];
  return { title: 'Shed', notes: '', content: { attributeDefs, items, links: [] } };
}

function createTitleDocument(title: string): ExportDocument {
  return createDocument([{ id: 'a', parentId: 'root', title }]);
}

const SHELF_DOCUMENT = createDocument([
  { id: 'a', parentId: 'root', title: 'Shelf', notes: 'Oak', values: { quantity: 2 } },
  {
    id: 'b',
    parentId: 'a',
    title: 'Screw',
    checked: true,
    values: { quantity: 4, 'price-EUR': 0.1 },
  },
  { id: 'c', parentId: 'root', title: 'Oil' },
]);

const DEEP_DOCUMENT = createDocument(
  Array.from({ length: 10_000 }, (_, index) => ({
    id: `${index + 1}`,
    parentId: `${index}`,
    title: 'A',
  })),
);

test('writes Markdown as a task list', async () => {
  expect((await writeMarkdown(SHELF_DOCUMENT)).split('\n')).toEqual([
    '---',
    'title: "Shed"',
    '---',
    '',
    '- [ ] Shelf [Quantity:: 2]',
    '  > Oak',
    '  - [x] Screw [Quantity:: 4] [Price:: 0.10 EUR]',
    '- [ ] Oil',
    '',
  ]);
});

test('writes CSV with a byte order mark, levels and standard headers', async () => {
  expect((await writeCsv(SHELF_DOCUMENT)).split('\r\n')).toEqual([
    '\ufeffLevel,Title,Done,Quantity,Price (EUR),Notes',
    '1,Shelf,no,2,,Oak',
    '2,Screw,yes,4,0.10,',
    '1,Oil,no,,,',
    '',
  ]);
});

test('writes the rollup with multiplied quantities and a total row', async () => {
  const csv = await writeRollupCsv(await computeRollup(SHELF_DOCUMENT.content));
  expect(csv.split('\r\n')).toEqual([
    '\ufeffPart,Quantity,Unit,Price,Currency,Price per,Store,Total cost (EUR),Notes',
    'Screw,8,,0.10,EUR,,,0.80,',
    'Oil,1,,,,,,,no price',
    'Total,,,,,,,0.80,',
    '',
  ]);
});

test('imports the rollup CSV as its parts', async () => {
  const csv = await writeRollupCsv(await computeRollup(SHELF_DOCUMENT.content));
  expect((await importText('a.csv', csv)).items).toMatchObject([
    { title: 'Screw', values: { Quantity: 8, 'Price EUR': 0.1 } },
    { title: 'Oil' },
  ]);
});

test.each(['=SUM(A1)', '+1', '-1', '@A1', '=A1\nA2'])('escapes the formula %j', async (title) => {
  expect(await writeCsv(createTitleDocument(title))).toContain(`1,"'${title}"`);
});

test('escapes markup and omits control characters in OPML', async () => {
  expect(await writeOpml(createTitleDocument('<b>&"\u0001'))).toContain(
    '<outline text="&lt;b&gt;&amp;&quot;" />',
  );
});

test.each([
  ['opml', writeOpml],
  ['csv', writeCsv],
])('writes 10,000 levels as %s', async (extension, writeFile) => {
  const { items } = await importText(`a.${extension}`, await writeFile(DEEP_DOCUMENT));
  expect(items.at(-1)?.depth).toBe(10_000);
});

test('refuses 10,000 levels as Markdown and names the alternatives', async () => {
  await expect(writeMarkdown(DEEP_DOCUMENT)).rejects.toThrow(/Choose OPML or CSV/);
});

test.each([
  ['../Shed: 1/2?', 'Shed 1 2.csv'],
  ['???', 'List.csv'],
])('names the file of the title %s', (title, expectedName) => {
  expect(createExportedFile(title, 'csv', '').name).toBe(expectedName);
});
