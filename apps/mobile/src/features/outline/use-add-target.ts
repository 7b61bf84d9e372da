import type { ItemPage } from '@planner/client/queries/item-page';
import type { Outline } from '@planner/client/queries/outline-reader';
import type { GroupEntry, ItemEntry } from '@planner/client/queries/outline-structure';
import type { ValuesByDefId } from '@planner/core/model/types';
import { useEffect, useState, type RefObject } from 'react';
import { useServices } from '../../services/services-context';
import type { TextInputHandle } from '../../ui/text-input';
import type { AddTarget } from '../quick-add/use-add-commands';
import { getGroupTitle } from './group-header';
import type { OutlineSettings } from './use-outline-settings';

export interface AddTargetControls {
  target: AddTarget;
  addToGroup(group: GroupEntry): void;
  addBelow(entry: ItemEntry, title: string): void;
  addInside(entry: ItemEntry, title: string): void;
  /** Makes the next item follow `addedItemId`, if the target is between two rows. */
  advanceTarget(addedItemId: string): void;
  resetTarget(): void;
}

/** Where the add bar puts new items. Choosing a target focuses the bar. */
export function useAddTarget(
  page: ItemPage,
  outline: Outline,
  { groupDef, setExpanded }: OutlineSettings,
  inputRef: RefObject<TextInputHandle | null>,
): AddTargetControls {
  const { locale } = useServices();
  const [chosenTarget, setChosenTarget] = useState<AddTarget | null>(null);
  const pageTarget: AddTarget = { parentId: page.item.id, position: 'last' };

  // The bar is hidden during a selection, so it can take focus only after the next render.
  useEffect(() => {
    if (chosenTarget) inputRef.current?.focus();
  }, [chosenTarget, inputRef]);

  function isAvailable({ parentId, presetValues = {} }: AddTarget): boolean {
    const hasParent =
      parentId === page.item.id ||
      outline.entries.some(
        (entry) => entry.type === 'item' && (entry.id === parentId || entry.parentId === parentId),
      );
    return hasParent && Object.keys(presetValues).every((defId) => defId === groupDef?.id);
  }

  function getPresetValues(group: GroupEntry | undefined): ValuesByDefId | undefined {
    return groupDef && group && group.value !== null ? { [groupDef.id]: group.value } : undefined;
  }

  function addToGroup(group: GroupEntry): void {
    if (!groupDef) return;
    const title = getGroupTitle(groupDef, group, locale.languageTag);
    const label = group.value === null ? undefined : `${groupDef.name}: ${title}`;
    setChosenTarget({ ...pageTarget, presetValues: getPresetValues(group), label });
  }

  function addBelow(entry: ItemEntry, title: string): void {
    const group = outline.entries
      .slice(0, outline.entries.indexOf(entry))
      .findLast((candidate) => candidate.type === 'group');
    setChosenTarget({
      parentId: entry.parentId,
      position: { afterId: entry.id },
      presetValues: entry.depth === 0 ? getPresetValues(group) : undefined,
      label: `Below ${title}`,
    });
  }

  function addInside(entry: ItemEntry, title: string): void {
    setExpanded(entry.id, true);
    setChosenTarget({ parentId: entry.id, position: 'last', label: `Inside ${title}` });
  }

  return {
    target: chosenTarget && isAvailable(chosenTarget) ? chosenTarget : pageTarget,
    addToGroup,
    addBelow,
    addInside,
    advanceTarget: (afterId) =>
      setChosenTarget((target) =>
        typeof target?.position === 'object' ? { ...target, position: { afterId } } : target,
      ),
    resetTarget: () => setChosenTarget(null),
  };
}
