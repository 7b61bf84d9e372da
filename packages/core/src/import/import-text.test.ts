import {
  DEFAULT_IMPORT_OPTIONS,
  formatOutline,
  importText,
  summarizeItems,
} from '../../../../test/support/import-results';
import { parsePastedItems } from './parse-pasted-items';

describe.each([
  ['tabs', '\t'],
  ['2 spaces', '  '],
  ['4 spaces', '    '],
])('indentation by %s', (_name, indent) => {
  test.each(['- [ ] ', '* ', '1. ', '• ', ''])(
    'nests lines that start with "%s"',
    async (marker) => {
      const lines = [
        `${marker}Camp`,
        `${indent}${marker}Tent`,
        `${indent}${indent}${marker}Pegs`,
        `${marker}Food`,
      ];
      const { outline } = await importText('a.txt', lines);
      expect(outline).toEqual(['Camp', '  Tent', '    Pegs', 'Food']);
    },
  );
});

test.each(['\n', '\r\n', '\r', '\n\n'])('reads lines separated by %j', async (separator) => {
  const { outline } = await importText('a.md', ['- A', '  - [X] B'].join(separator));
  expect(outline).toEqual(['A', '  [x] B']);
});

describe('producers', () => {
  test('reads the completion prefix and quoted notes of Workflowy', async () => {
    const lines = ['- Trip', '  "Two weeks', '  in May"', '  - [COMPLETE] Book hotel'];
    expect((await importText('a.txt', lines)).items).toMatchObject([
      { depth: 1, title: 'Trip', notes: 'Two weeks\nin May' },
      { depth: 2, title: 'Book hotel', checked: true },
    ]);
  });

  test('reads the checkboxes of OmniOutliner', async () => {
    const { outline } = await importText('a.txt', ['[-] Shed', '\t[+] Roof', '\t[ ] Door']);
    expect(outline).toEqual(['Shed', '  [x] Roof', '  Door']);
  });
});

describe('Markdown', () => {
  test('makes headings parents, also where they skip levels', async () => {
    const lines = ['# House', '### Kitchen', '- [x] Tap', '- Sink', '## Garden', '1. Dig'];
    expect((await importText('a.md', lines)).outline).toEqual([
      'House',
      '  Kitchen',
      '    [x] Tap',
      '    Sink',
      '  Garden',
      '    Dig',
    ]);
  });

  test('reads an underlined line as a heading', async () => {
    expect((await importText('a.md', ['House', '=====', '- Tap'])).outline).toEqual([
      'House',
      '  Tap',
    ]);
  });

  test('takes the title from front matter and reports its other keys', async () => {
    const result = await importText('a.md', ['---', 'title: Shed', 'tags: diy', '---', '- Roof']);
    expect(result).toMatchObject({
      title: 'Shed',
      outline: ['Roof'],
      warningCodes: ['skippedRow'],
    });
  });

  test.each([
    ['a paragraph under a heading', ['# A', 'Text', '- B'], 'Text'],
    ['a block quote', ['- A', '  > One', '  >', '  > Two'], 'One\n\nTwo'],
    ['a code block', ['- A', '```sh', '# run', '- it', '```'], '# run\n- it'],
    ['a link in a note', ['- A', '  See [it](https://a.example)'], 'See it (https://a.example)'],
  ])('reads %s as notes', async (_name, lines, expectedNotes) => {
    expect((await importText('a.md', lines)).items[0]?.notes).toBe(expectedNotes);
  });

  test('moves the URL of a link in a title to a value', async () => {
    const { items } = await importText('a.md', '- Buy [glue](https://a.example/glue)');
    expect(items).toMatchObject([
      { title: 'Buy glue', values: { Link: 'https://a.example/glue' } },
    ]);
  });

  test('reports removed emphasis', async () => {
    const result = await importText('a.md', '- **Oak** board');
    expect(result).toMatchObject({ outline: ['Oak board'], warningCodes: ['removedFormatting'] });
  });

  test.each([
    '20*30*40 box',
    'a_b_c',
    '#8 screws',
    '-5 degrees',
    '2.5 kg',
    'https://a.example/a_b',
  ])('keeps the line %s as typed', async (line) => {
    expect((await importText('a.md', line)).outline).toEqual([line]);
  });

  test('reads a table by its column names', async () => {
    const lines = ['# Parts', '', '| Part | Qty |', '| :-- | --: |', '| **Bolt** | 4 |'];
    expect((await importText('a.md', lines)).items).toMatchObject([
      { title: 'Bolt', values: { Quantity: 4 } },
    ]);
  });

  test('reads a list with commas and column names as an outline', async () => {
    const { format } = await importText('', ['- Check name, price, quantity', '- Order']);
    expect(format).toBe('text');
  });
});

test('keeps a line of deeply nested emphasis verbatim', async () => {
  const line = `${'*'.repeat(2_000)}a${'*'.repeat(2_000)}`;
  expect((await importText('a.md', ['- A', `  ${line}`])).items[0]?.notes).toBe(line);
});

test('does not read one line with column names as a header', async () => {
  const lines = ['Ask for name, price, quantity', 'Order'];
  expect((await importText('', lines)).outline).toEqual(lines);
});

test('reads 2,000 levels of indentation', async () => {
  const lines = Array.from({ length: 2_000 }, (_, index) => `${'\t'.repeat(index)}- A`);
  expect((await importText('a.md', lines)).items.at(-1)?.depth).toBe(2_000);
});

test('parsePastedItems nests lines by indentation', async () => {
  const text = 'Dairy\r\n  milk, price, quantity\r\n  [x] eggs\r\n\r\nBread\r\n';
  const { content } = await parsePastedItems(text, DEFAULT_IMPORT_OPTIONS);
  expect(formatOutline(summarizeItems(content))).toEqual([
    'Dairy',
    '  milk, price, quantity',
    '  [x] eggs',
    'Bread',
  ]);
});

test('reads CRLF and removes control characters throughout a long text', async () => {
  const titles = Array.from({ length: 1_000 }, (_, index) => `${index} ${'a'.repeat(600)}`);

  const { lists } = await importText('a.txt', titles.join('\u0007\r\n'));

  expect(lists[0]?.content.items.map((item) => item.title)).toEqual(titles);
});
