import { importText } from '../../../../test/support/import-results';
import { writeBackup } from '../export/write-backup';
import type { ItemDraft, LinkDraft } from '../model/drafts';
import { generateId } from '../model/ids';
import type { ImportedList } from './types';

const LIST_ID = generateId();
const ITEM: ItemDraft = { id: generateId(), parentId: LIST_ID, title: 'Saw' };

function writeList(items: ItemDraft[], links: LinkDraft[] = []): Promise<string> {
  const list: ImportedList = {
    id: LIST_ID,
    title: 'Tools',
    notes: '',
    template: 'bom',
    values: {},
    content: { attributeDefs: [{ id: 'weight', name: 'Weight', type: 'number' }], items, links },
  };
  return writeBackup([list], new Date(0));
}

test('reports and omits a link whose target is not in the backup', async () => {
  const link = {
    fromId: ITEM.id,
    toId: generateId(),
    toRootId: generateId(),
    kind: 'uses' as const,
  };
  expect(await importText('a.json', await writeList([ITEM], [link]))).toMatchObject({
    content: { links: [] },
    warningCodes: ['skippedLink'],
  });
});

test.each<[string, ItemDraft[]]>([
  ['a blank title', [{ ...ITEM, title: ' ' }]],
  ['an unknown parentId', [{ ...ITEM, parentId: generateId() }]],
  ['a repeated id', [ITEM, ITEM]],
  ['an unknown defId', [{ ...ITEM, values: { color: 'red' } }]],
  ['a negative value', [{ ...ITEM, values: { weight: -1 } }]],
])('refuses a backup with %s', async (_name, items) => {
  await expect(importText('a.json', await writeList(items))).rejects.toThrow(/backup is damaged/);
});

test.each([
  ['{"format":"nested-list-planner","version":1,"lists":[', /cut off/],
  ['{"format":"nested-list-planner","version":2,"lists":[]}', /newer version/],
  ['{"format":"nested-list-planner","version":1,"lists":[null]}', /backup is damaged/],
  ['{"format":"nested-list-planner","version":1,"lists":[]}', /no lists/],
  ['{"name":"other"}', /wasn't made by/],
  ['null', /wasn't made by/],
])('refuses %s', async (text, expectedMessage) => {
  await expect(importText('a.json', text)).rejects.toThrow(expectedMessage);
});
