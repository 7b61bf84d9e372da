import { importText } from '../../../../test/support/import-results';

function createOpml(body: string, head = ''): string {
  return `<?xml version="1.0"?>\n<opml version="2.0"><head>${head}</head><body>${body}</body></opml>`;
}

describe('producers', () => {
  test('reads nesting, notes and the checked state of Workflowy', async () => {
    const { items } = await importText(
      'trip.opml',
      createOpml(
        '<outline text="Pack" _note="By Friday"><outline _complete="true" text="Tent"/></outline>',
      ),
    );
    expect(items).toMatchObject([
      { depth: 1, title: 'Pack', notes: 'By Friday', checked: false },
      { depth: 2, title: 'Tent', notes: '', checked: true },
    ]);
  });

  test('converts the escaped HTML of Workflowy to text and a link value', async () => {
    const text =
      '&lt;b&gt;Salt&lt;/b&gt; &amp;amp; &lt;a href=&quot;https://a.example/&quot;&gt;pepper&lt;/a&gt;';
    const { items } = await importText('a.opml', createOpml(`<outline text="${text}"/>`));
    expect(items).toMatchObject([
      { title: 'Salt & pepper', notes: '', values: { Link: 'https://a.example/' } },
    ]);
  });

  test('reads the byte order mark, complete attribute and inline Markdown of Dynalist', async () => {
    const opml = createOpml(
      '<outline text="**Bold** plan" collapsed="true"><outline text="`code`" complete="true"/></outline>',
      '<flavor>dynalist</flavor>',
    );
    const { outline } = await importText('a.opml', `\ufeff${opml}`);
    expect(outline).toEqual(['Bold plan', '  [x] code']);
  });

  test('reads the indeterminate status of OmniOutliner as unchecked', async () => {
    const { outline } = await importText(
      'a.opml',
      createOpml(
        '<outline text="A" _status="indeterminate"><outline text="B" _status="checked"/></outline>',
      ),
    );
    expect(outline).toEqual(['A', '  [x] B']);
  });

  test('reads the columns of OmniOutliner as values', async () => {
    const opml = createOpml('<outline text="Bolt" Qty="4" Due_date="2027-03-01"/>');
    const { items } = await importText('a.opml', opml);
    expect(items[0]?.values).toEqual({ Quantity: 4, 'Due date': '2027-03-01' });
  });
});

test('uses the head title as the list title', async () => {
  const opml = createOpml('<outline text="A"/>', '<title>Shed &amp; garden</title>');
  expect((await importText('a.opml', opml)).title).toBe('Shed & garden');
});

test('keeps a note line that starts with # in the note', async () => {
  const opml = createOpml('<outline text="A" _note="First&#10;# second"/>');
  const { items } = await importText('a.opml', opml);
  expect(items).toMatchObject([{ title: 'A', notes: 'First\n# second' }]);
});

test.each(['<8 mm>', 'List<T>', '<b>&', '20*30*40'])(
  'keeps the title %s as text',
  async (title) => {
    const text = title.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    const { outline } = await importText('a.opml', createOpml(`<outline text="${text}"/>`));
    expect(outline).toEqual([title]);
  },
);

test('keeps an untitled parent and skips an empty leaf, with warnings', async () => {
  const opml = createOpml('<outline text=""><outline text="A"/></outline><outline text=""/>');
  const { outline, warningCodes } = await importText('a.opml', opml);
  expect({ outline, warningCodes }).toEqual({
    outline: ['Untitled', '  A'],
    warningCodes: ['skippedRow', 'untitledItem'],
  });
});

test.each([
  ['a comment', '<!-- <outline text="B"> --><outline text="A"/>', 'A'],
  ['an attribute', `<outline text='A > "B" </outline>'></outline >`, 'A > "B" </outline>'],
])('does not read markup in %s as a tag', async (_name, body, expectedTitle) => {
  expect((await importText('a.opml', createOpml(body))).outline).toEqual([expectedTitle]);
});

test('detects OPML without a file name', async () => {
  expect((await importText('', createOpml('<outline text="A"/>'))).format).toBe('opml');
});

test('reads 10,000 levels', async () => {
  const opml = createOpml('<outline text="A">'.repeat(10_000) + '</outline>'.repeat(10_000));
  expect((await importText('a.opml', opml)).items.at(-1)?.depth).toBe(10_000);
});

describe('refusals', () => {
  const opml = createOpml('<outline text="A"><outline text="B"/></outline>');

  test.each([10, 30, 45])('refuses a file without its last %i characters', async (count) => {
    await expect(importText('a.opml', opml.slice(0, -count))).rejects.toThrow(/cut off/);
  });

  test('names the line of a mismatched tag', async () => {
    await expect(importText('a.opml', opml.replace('</outline>', ''))).rejects.toThrow(/line 2/);
  });

  test('names the line of an unquoted attribute', async () => {
    await expect(importText('a.opml', opml.replace('"B"', 'B'))).rejects.toThrow(/line 2/);
  });

  test('refuses XML that is not OPML', async () => {
    await expect(importText('a.xml', '<?xml version="1.0"?><rss/>')).rejects.toThrow(
      /isn't an OPML/,
    );
  });

  test('refuses an empty body', async () => {
    await expect(importText('a.opml', createOpml(''))).rejects.toThrow(/no items/);
  });
});
