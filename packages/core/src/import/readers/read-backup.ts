import * as yup from 'yup';
import { createValueValidator } from '../../attributes/value-schema';
import { hasDuplicates } from '../../collections';
import { BACKUP_FORMAT, BACKUP_VERSION } from '../../export/write-backup';
import type { AttributeDefDraft, ItemDraft } from '../../model/drafts';
import { getValidationError, idSchema, notesSchema } from '../../model/field-schemas';
import type { ValuesByDefId } from '../../model/types';
import { getAttributeDefError } from '../../operations/attribute-def-draft';
import { createLink } from '../../operations/create-link';
import { createList } from '../../operations/create-list';
import { createItemDraftValidator } from '../../operations/item-draft';
import { forEachInSlices } from '../../scheduling';
import { assertItemCountWithinLimit, ImportError } from '../import-error';
import type { BackupDocument, ImportedList } from '../types';
import { addWarning, quoteText, type ImportWarning } from '../warnings';

const listShapeSchema = yup
  .object({
    id: idSchema,
    notes: notesSchema,
    values: yup.object().defined(),
    content: yup.object({ items: yup.array().defined(), links: yup.array().defined() }).defined(),
  })
  .defined();

function assertNoError(error: string | null): void {
  if (error === null) return;
  throw new ImportError(`This backup is damaged (${error}). Export your data again.`);
}

function parseLists(text: string): ImportedList[] {
  let backup: { format?: unknown; version?: unknown; lists?: unknown } | null;
  try {
    backup = JSON.parse(text) as typeof backup;
  } catch (cause) {
    throw new ImportError('This JSON file is damaged or cut off. Export your data again.', {
      cause,
    });
  }
  if (backup?.format !== BACKUP_FORMAT || !Array.isArray(backup.lists)) {
    throw new ImportError(
      "This JSON file wasn't made by “Export all my data”. From other apps, import OPML, Markdown or CSV.",
    );
  }
  if (backup.version !== BACKUP_VERSION) {
    throw new ImportError('This backup is from a newer version. Update the app and try again.');
  }
  return backup.lists as ImportedList[];
}

function createValuesCheck(defs: readonly AttributeDefDraft[]): (values: ValuesByDefId) => void {
  const defsById = new Map(defs.map((def) => [def.id, def]));
  const getValueError = createValueValidator();
  return (values) => {
    let priceCount = 0;
    for (const [defId, value] of Object.entries(values)) {
      const def = defsById.get(defId);
      if (def?.semanticType === 'price') priceCount += 1;
      assertNoError(def ? getValueError(def, value) : `no attribute ${defId}`);
    }
    assertNoError(priceCount > 1 ? 'an item has several prices' : null);
  };
}

/** Checks `list` with the schemas of the operations that will write it. Adds its ids to `titlesById`. */
async function validateList(list: ImportedList, titlesById: Map<string, string>): Promise<void> {
  assertNoError(getValidationError(listShapeSchema, list));
  const { title, template } = list;
  const { attributeDefs, items, links } = list.content;
  assertItemCountWithinLimit(items.length);
  assertNoError(getValidationError(createList.argsSchema, { title, template, attributeDefs }));
  assertNoError(hasDuplicates(attributeDefs.map((def) => def.id)) ? 'repeated attribute' : null);
  for (const def of attributeDefs) assertNoError(getAttributeDefError(def));
  const checkValues = createValuesCheck(attributeDefs);
  checkValues(list.values);

  const ancestorIds = [list.id];
  function registerItem(item: Pick<ItemDraft, 'id' | 'title'>): void {
    assertNoError(titlesById.has(item.id) ? `repeated id ${item.id}` : null);
    titlesById.set(item.id, item.title);
  }
  registerItem(list);
  const getDraftError = createItemDraftValidator();
  await forEachInSlices(items, (item) => {
    assertNoError(getDraftError(item));
    while (ancestorIds.length > 0 && ancestorIds.at(-1) !== item.parentId) ancestorIds.pop();
    assertNoError(ancestorIds.length === 0 ? `${quoteText(item.title)} has no parent` : null);
    ancestorIds.push(item.id);
    registerItem(item);
    checkValues(item.values ?? {});
  });
  await forEachInSlices(links, (link) =>
    assertNoError(getValidationError(createLink.argsSchema, link)),
  );
}

export async function readBackup(text: string): Promise<BackupDocument> {
  const lists = parseLists(text);
  const titlesById = new Map<string, string>();
  for (const list of lists) await validateList(list, titlesById);

  const warnings: ImportWarning[] = [];
  for (const { content } of lists) {
    content.links = content.links.filter(({ fromId, toId }) => {
      const isComplete = titlesById.has(fromId) && titlesById.has(toId);
      if (!isComplete) {
        const title = titlesById.get(fromId) ?? titlesById.get(toId) ?? '';
        const detail = `${quoteText(title)} is linked to an item that isn't in this file`;
        addWarning(warnings, 'skippedLink', detail);
      }
      return isComplete;
    });
  }
  return { format: 'backup', lists, warnings };
}
