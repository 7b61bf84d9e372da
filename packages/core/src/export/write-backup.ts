import type { ImportedList } from '../import/types';
import { mapInSlices } from '../scheduling';

export const BACKUP_FORMAT = 'nested-list-planner';
export const BACKUP_VERSION = 1;

/** Appends a property whose value is already JSON to the JSON of a non-empty object. */
function appendProperty(objectJson: string, name: string, valueJson: string): string {
  return `${objectJson.slice(0, -1)},"${name}":${valueJson}}`;
}

function joinJsonArray(elementJsons: string[]): string {
  return `[\n${elementJsons.join(',\n')}\n]`;
}

async function writeList({ content, ...list }: ImportedList): Promise<string> {
  const { items, ...otherContent } = content;
  const itemJsons = await mapInSlices(items, (item) => JSON.stringify(item));
  const contentJson = appendProperty(
    JSON.stringify(otherContent),
    'items',
    joinJsonArray(itemJsons),
  );
  return appendProperty(JSON.stringify(list), 'content', contentJson);
}

/** Writes JSON with one item per line. Items are serialized in time slices. */
export async function writeBackup(lists: ImportedList[], exportedAt: Date): Promise<string> {
  const listJsons: string[] = [];
  for (const list of lists) listJsons.push(await writeList(list));
  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt };
  return `${appendProperty(JSON.stringify(header), 'lists', joinJsonArray(listJsons))}\n`;
}
