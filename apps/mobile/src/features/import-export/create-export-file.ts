import type { LocalDatabase } from '@planner/client/database/schema';
import { getBackupLists, getExportDocument } from '@planner/client/queries/export-content';
import { getRollup } from '@planner/client/queries/rollup';
import { createExportedFile } from '@planner/core/export/exported-file';
import { ExportError, type ExportedFile } from '@planner/core/export/types';
import { writeBackup } from '@planner/core/export/write-backup';
import { writeCsv } from '@planner/core/export/write-csv';
import { writeMarkdown } from '@planner/core/export/write-markdown';
import { writeOpml } from '@planner/core/export/write-opml';
import { writeRollupCsv } from '@planner/core/export/write-rollup-csv';
import type { Item } from '@planner/core/model/types';
import { toCalendarDate } from '@planner/core/numbers/calendar-date';

const WRITERS = { md: writeMarkdown, opml: writeOpml, csv: writeCsv };
const ITEM_DELETED_MESSAGE = 'This item was deleted.';

export type ExportFormat = keyof typeof WRITERS | 'totals';

export async function createItemFile(
  database: LocalDatabase,
  item: Item,
  { format, buildCount }: { format: ExportFormat; buildCount: number },
): Promise<ExportedFile> {
  if (format === 'totals') {
    const rollup = await getRollup(database, item.id, { buildCount });
    if (!rollup) throw new ExportError(ITEM_DELETED_MESSAGE);
    return createExportedFile(`${item.title} totals`, 'csv', await writeRollupCsv(rollup));
  }
  const document = await getExportDocument(database, item);
  if (!document) throw new ExportError(ITEM_DELETED_MESSAGE);
  return createExportedFile(item.title, format, await WRITERS[format](document));
}

export async function createBackupFile(database: LocalDatabase): Promise<ExportedFile> {
  const lists = await getBackupLists(database);
  if (lists.length === 0) throw new ExportError('You have no lists to export yet.');
  const now = new Date();
  const title = `Nested List Planner ${toCalendarDate(now)}`;
  return createExportedFile(title, 'json', await writeBackup(lists, now));
}
