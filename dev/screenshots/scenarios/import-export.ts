import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import { ALL_DEVICES, type Scenario } from '../scenario';

const PARTS_CSV = `Raised bed
Pos,Item,Qty,Unit,Price,Total,Store
1,Frame,2,,,,
1.1,Larch board,4,,€12.40,€49.60,Timber yard
1.2,Corner post,4,,€3.20,€12.80,Timber yard
1.2.1,Deck screw,8,,€0.045,€0.36,Hardware store
2,Pond liner,4.5,m,€2.10,€9.45,Garden centre
3,Compost,1/3,m³,€60.00,€20.00,Garden centre
4,Topsoil,some,,,,Garden centre
5,Copper tape,6,m,€0.80,€4.80,Online
6,Mulch,2,bags,€5.50,€11.00,Garden centre
,TOTAL,,,,€108.01,`;

const AMBIGUOUS_CSV = `Bezeichnung;Menge;Preis;Fällig
Schrauben;1,000;4;01/02/2027
Holzleim;2;7;03/04/2027`;

const CHECKLIST = `- [ ] Camping
  - [x] Tent
    The green one
  - [ ] Stove
    - [ ] Gas
- [x] Book the ferry`;

async function pickFile(page: Page, name: string, content: string | Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('import.file').click();
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

export const scenarios: Scenario[] = [
  {
    name: 'import-table',
    async run({ page, openPath, captureState }) {
      await openPath('/sheets/import');
      await captureState('source', ALL_DEVICES);

      await page.evaluate("navigator.clipboard.writeText('')");
      await page.getByTestId('import.clipboard').click();
      await page.getByTestId('import.error').waitFor();
      await captureState('empty-clipboard');

      await pickFile(page, 'Trip.opml', '<opml><body><outline text="Tent">');
      await captureState('refused');

      await pickFile(page, 'Einkauf.csv', AMBIGUOUS_CSV);
      await captureState('questions', ['small', 'large-text']);

      await page.getByTestId('import.cancel').click();
      await pickFile(page, 'Parts.csv', PARTS_CSV);
      await captureState('preview', ALL_DEVICES);

      await page.getByTestId('import.column.Store').scrollIntoViewIfNeeded();
      await captureState('columns', ['small']);

      await page.getByTestId('import.column.Item').click();
      await captureState('column-roles');

      await page.getByTestId('import.role.skip').click();
      await page.getByTestId('import.title').scrollIntoViewIfNeeded();
      await captureState('no-title-column');

      await page.getByTestId('import.warning.skippedColumn').click();
      await captureState('warning-details');
    },
  },
  {
    name: 'import-under-item',
    async run({ page, openItem, openPath, backend, captureState }) {
      await openItem('Lisbon in May');
      await openPath(`/sheets/import?parentId=${backend.findItem('Lisbon in May').itemId}`);
      await pickFile(page, 'Camping.md', CHECKLIST);
      await captureState('under-item', ['small']);

      await page.getByTestId('import.confirm').click();
      await page.getByTestId('toast.action').waitFor();
      await captureState('imported');
    },
  },
  {
    name: 'import-progress',
    async run({ page, openPath, captureState }) {
      await openPath('/sheets/import');
      await pickFile(page, 'Archive.txt', 'Box\n  Letter\n'.repeat(50_000));
      await page.getByTestId('import.confirm').click();
      await page.getByTestId('import.progress').waitFor();
      await captureState('progress');
    },
  },
  {
    name: 'export',
    async run({ page, openItem, openPath, backend, captureState }) {
      await openItem('Garage workbench');
      await openPath(`/sheets/export/${backend.findItem('Garage workbench').itemId}`);
      await captureState('export', ALL_DEVICES);

      await page.getByTestId('export.confirm').click();
      await openPath('/sheets/export/missing');
      await captureState('export-unavailable');
    },
  },
  {
    name: 'backup',
    async run({ page, openPath, captureState }) {
      await openPath('/settings');
      const download = page.waitForEvent('download');
      await page.getByTestId('settings.export').click();
      const backup = await readFile(await (await download).path());
      await openPath('/sheets/import');
      await pickFile(page, 'Backup.json', backup);
      await captureState('backup');
    },
  },
];
