import { importText } from '../../../../test/support/import-results';
import { getPreviewError } from './create-preview';
import { chooseColumnRole } from './mapping/resolve-columns';

describe('equivalent files', () => {
  const cleanLines = ['Item,Qty,Price', '"Screw, brass",4,0.10', 'Glue,0.5,12.50'];
  const expectedItems = [
    { title: 'Screw, brass', values: { Quantity: 4, 'Price EUR': 0.1 } },
    { title: 'Glue', values: { Quantity: 0.5, 'Price EUR': 12.5 } },
  ];
  const [header = '', ...rows] = cleanLines;

  test.each<[string, string | string[]]>([
    ['no change', cleanLines],
    ['CRLF', cleanLines.join('\r\n')],
    ['CR', cleanLines.join('\r')],
    ['mixed line endings', `${header}\r\n${rows.join('\n')}`],
    ['tabs', ['Item\tQty\tPrice', 'Screw, brass\t4\t0.10', 'Glue\t0.5\t12.50']],
    ['upper-case headers', [header.toUpperCase(), ...rows]],
    ['blank rows', ['', header, ',,', rows[0] ?? '', '  ', rows[1] ?? '', ',,']],
    ['a title row', ['Shelf parts', '', ...cleanLines]],
    ['export details', ['Exported,2027-01-01', 'Name,Shelf', ...cleanLines]],
    ['a separator line', ['sep=,', ...cleanLines]],
    ['a code fence', ['```csv', ...cleanLines, '```']],
    ['a repeated header', [header, rows[0] ?? '', header, rows[1] ?? '']],
    ['spaces before quotes', ['Qty, Item, Price', '4, "Screw, brass", 0.10', '0.5, Glue, 12.50']],
    [
      'a byte order mark, semicolons, decimal commas, a title row and a total row',
      ['\ufeffShelf;;', 'Item;Qty;Price', 'Screw, brass;4;0,10', 'Glue;0,5;12,50', 'TOTAL;;6,65'],
    ],
    ['German headers', ['Bezeichnung;Stückzahl;Preis (€)', 'Screw, brass;4;0,1', 'Glue;1/2;12,5']],
    ['French headers', ['Désignation;Qté;Prix unitaire', 'Screw, brass;4;0,1', 'Glue;½;12,5 €']],
    ['Spanish headers', ['Artículo;Cantidad;Precio', 'Screw, brass;4;0,1', 'Glue;0,5;12,5']],
  ])('reads the same items with %s', async (_name, source) => {
    expect((await importText('a.csv', source)).items).toMatchObject(expectedItems);
  });

  test('detects a table on the clipboard', async () => {
    expect((await importText('', cleanLines)).items).toMatchObject(expectedItems);
  });
});

describe('producers', () => {
  test('reads sections, indents and note rows of Todoist', async () => {
    const { items } = await importText('a.csv', [
      'TYPE,CONTENT,DESCRIPTION,PRIORITY,INDENT',
      'meta,view_style=list,,,',
      'section,Garden,,,',
      'task,Mow,Front first,4,1',
      'note,"Borrow\nthe mower",,,',
      ',,,,',
      'task,Edge,,1,2',
    ]);
    expect(items).toMatchObject([
      { depth: 1, title: 'Garden' },
      { depth: 2, title: 'Mow', notes: 'Front first\nBorrow\nthe mower' },
      { depth: 3, title: 'Edge' },
    ]);
  });

  test('reads levels, unmultiplied quantities and exact prices of InvenTree', async () => {
    const { items } = await importText('a.csv', [
      'Component,Quantity,Pricing min,Component.Name,BOM Level,Total Quantity',
      '7,2.0,,Lamp,1,2',
      '9,150.0,0.003478,Tube,2,300',
    ]);
    expect(items).toMatchObject([
      { depth: 1, title: 'Lamp', values: { Quantity: 2 } },
      { depth: 2, title: 'Tube', values: { Quantity: 150, 'Price EUR': 34.78, 'Price per': 1e4 } },
    ]);
  });

  test('nests a CAD export by item number, where 1.10 is not 1.1', async () => {
    const { outline } = await importText('a.csv', [
      'ITEM NO.,PART NUMBER,DESCRIPTION,QTY.',
      '1,Frame,,1',
      '1.1,Leg,Oak leg,4',
      '1.10,Rail,,2',
      '1.1.1,Foot,,1',
      '2,Top,,1',
    ]);
    expect(outline).toEqual(['Frame', '  Leg', '    Foot', '  Rail', 'Top']);
  });

  test('reads the translated headers and unquoted commas of KiCad', async () => {
    const { items } = await importText('a.csv', [
      '"Id";"Bezeichner";"Gehäuse";"Stückzahl";"Bezeichnung";',
      '1;R1,R2,R3;R_0805;3;10k;;;',
      '2;C1,C2;C_0603;2;100n;;;',
    ]);
    expect(items).toMatchObject([
      { title: '10k', values: { Quantity: 3, Bezeichner: 'R1,R2,R3' } },
      { title: '100n', values: { Quantity: 2 } },
    ]);
  });

  test('uses the padded price of a spreadsheet and reports its total column and row', async () => {
    const result = await importText('a.csv', [
      'QTY,Item,Price,Total',
      '2,Motor, $19.25 , $38.50 ',
      ',TOTAL,, $38.50 ',
    ]);
    expect(result).toMatchObject({
      items: [{ title: 'Motor', values: { Quantity: 2, 'Price USD': 19.25 } }],
      warningCodes: ['skippedColumn', 'skippedRow'],
    });
  });
});

describe('nesting', () => {
  test.each([
    ['from 0', ['0', '1', '2', '1']],
    ['with gaps', ['1', '3', '7', '2']],
    ['with leading dots', ['.1', '..2', '...3', '..2']],
    ['with decimals', ['1.0', '2.0', '3.0', '2.0']],
    ['that are item numbers', ['1.0', '1.1', '1.1.1', '1.2']],
  ])('reads levels %s', async (_name, levels) => {
    const rows = levels.map((level, index) => `${level},${'ABCD'[index]}`);
    const { outline } = await importText('a.csv', ['Level,Name', ...rows]);
    expect(outline).toEqual(['A', '  B', '    C', '  D']);
  });

  test('nests by item numbers in exponent notation', async () => {
    const rows = ['1.00E+00,A', '1.10E+00,B', '1.1.1,C', '1.20E+01,D', '1.21E+01,E'];
    const { outline } = await importText('a.csv', ['Pos,Name', ...rows]);
    expect(outline).toEqual(['A', '  B', '    C', 'D', '  E']);
  });

  test('reports an item number without a parent', async () => {
    const result = await importText('a.csv', ['Pos,Name', '1,A', '1.1,B', '1.2.1,C']);
    expect(result).toMatchObject({ outline: ['A', '  B', '  C'], warningCodes: ['missingParent'] });
  });

  test('keeps an item number that is a part number as a value', async () => {
    const { items } = await importText('a.csv', ['Item No.,Name', '302.145.67,Shelf']);
    expect(items[0]?.values).toEqual({ 'Item No.': '302.145.67' });
  });

  test('reads 10,000 levels across parser chunks', async () => {
    const rows = Array.from({ length: 10_000 }, (_, index) => `${index},"A ""long""\ntitle, too"`);
    const { items } = await importText('a.csv', ['Level,Name', ...rows]);
    expect(items.at(-1)).toMatchObject({ depth: 10_000, title: 'A "long" title, too' });
  });
});

describe('rows', () => {
  test('keeps a product named Total', async () => {
    const { outline } = await importText('a.csv', ['Item,Qty,Price', 'Total,2,1.50', 'Tea,1,2']);
    expect(outline).toEqual(['Total', 'Tea']);
  });

  test('reports a row without a title by its row number', async () => {
    const { warnings } = await importText('a.csv', ['Item,Qty', 'Tea,1', '', ',7']);
    expect(warnings).toMatchObject([{ details: ['Row 4: “7” has no title'] }]);
  });

  test('reports a row with more cells than the header', async () => {
    const { warningCodes } = await importText('a.csv', ['Qty,Item', '1,Tea, green']);
    expect(warningCodes).toEqual(['extraCells']);
  });

  test('uses a title row as the list title', async () => {
    expect((await importText('a.csv', ['Shelf', 'Item,Qty', 'Tea,1'])).title).toBe('Shelf');
  });
});

describe('unrecognized headers', () => {
  const lines = ['Milk,2', 'Eggs,12'];

  test('reads a first row with a number as an item, and asks', async () => {
    expect(await importText('a.csv', lines)).toMatchObject({
      items: [{ title: 'Milk', values: { Quantity: 2 } }, { title: 'Eggs' }],
      questions: [{ id: 'header', selectedValue: 'no' }],
    });
  });

  test('follows the answer that the first row is a header', async () => {
    const { outline } = await importText('a.csv', lines, { answers: { header: 'yes' } });
    expect(outline).toEqual(['Eggs']);
  });
});

describe('chosen roles', () => {
  const lines = ['Name,Label,Qty', 'A-1,Bolt,4'];

  test('turns the detected title column into an attribute when another is chosen', async () => {
    const { items } = await importText('a.csv', lines, { rolesByColumnIndex: { 1: 'title' } });
    expect(items).toMatchObject([{ title: 'Bolt', values: { Name: 'A-1', Quantity: 4 } }]);
  });

  test('gives a preview error without a title column', async () => {
    const preview = await importText('a.csv', lines, { rolesByColumnIndex: { 0: 'skip' } });
    expect(getPreviewError(preview)).toMatch(/No column holds the titles/);
  });

  test('chooseColumnRole moves a role that only one column can have', () => {
    expect(chooseColumnRole({ 0: 'title', 2: 'skip' }, 1, 'title')).toEqual({
      1: 'title',
      2: 'skip',
    });
  });
});

test.each([
  ['an empty file', ' \n', /is empty/],
  ['a header without rows', 'Item,Qty\n', /no rows/],
  ['an unclosed quote', 'Item,Qty\nTea,1\n"Coffee,2', /Row 3 opens a quotation mark/],
  ['a stray quote', 'Item,Qty\n"Big" screw,1\n"Tea",2', /Row 2 has a stray quotation mark/],
  ['a row of 2 MB', `Item,Qty\nTea${','.repeat(2e6)}`, /Row 2 is too long/],
  ['too many rows', `Item,Qty\n${'A,1\n'.repeat(251_000)}`, /250,000 items/],
])('refuses %s', async (_name, text, expectedMessage) => {
  await expect(importText('a.csv', text)).rejects.toThrow(expectedMessage);
});
