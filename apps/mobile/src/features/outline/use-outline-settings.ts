import type { LocalDatabase } from '@planner/client/database/schema';
import type { ItemPage } from '@planner/client/queries/item-page';
import { setPreference } from '@planner/client/queries/preferences';
import type { AttributeDef } from '@planner/core/model/types';
import { usePreference } from '../../data/use-preference';

const MAX_REMEMBERED_EXPANDED_COUNT = 1_000;

interface PageSettings {
  groupDefId: string | null;
  includesAllLeaves: boolean;
  hidesChecked: boolean;
}

const DEFAULT_PAGE_SETTINGS: PageSettings = {
  groupDefId: null,
  includesAllLeaves: false,
  hidesChecked: false,
};
const NO_IDS: string[] = [];

export interface OutlineSettings extends PageSettings {
  isLoaded: boolean;
  /** Null without grouping, also after the attribute has been deleted. */
  groupDef: AttributeDef | null;
  expandedIds: readonly string[];
  updateSettings(changes: Partial<PageSettings>): void;
  setExpanded(itemId: string, isExpanded: boolean): void;
}

function getSettingsKey(itemId: string): string {
  return `outlineSettings:${itemId}`;
}

/** Groups the top level of a new list, before its page is first opened. */
export function storeListGrouping(
  database: LocalDatabase,
  rootId: string,
  groupDefId: string,
): Promise<void> {
  const settings: PageSettings = { ...DEFAULT_PAGE_SETTINGS, groupDefId };
  return setPreference(database, getSettingsKey(rootId), settings, rootId);
}

/** How this device shows an outline. Expanded items are kept per list, the rest per item. */
export function useOutlineSettings({ item, defs }: ItemPage): OutlineSettings {
  const { id, rootId } = item;
  const [settings, setSettings, areSettingsLoaded] = usePreference(
    getSettingsKey(id),
    DEFAULT_PAGE_SETTINGS,
    rootId,
  );
  const [expandedIds, setExpandedIds, areExpandedIdsLoaded] = usePreference(
    `expandedIds:${rootId}`,
    NO_IDS,
    rootId,
  );

  function setExpanded(itemId: string, isExpanded: boolean): void {
    const otherIds = expandedIds.filter((expandedId) => expandedId !== itemId);
    setExpandedIds(
      isExpanded ? [...otherIds, itemId].slice(-MAX_REMEMBERED_EXPANDED_COUNT) : otherIds,
    );
  }

  return {
    ...settings,
    isLoaded: areSettingsLoaded && areExpandedIdsLoaded,
    groupDef: defs.find((def) => def.id === settings.groupDefId) ?? null,
    expandedIds,
    updateSettings: (changes) => setSettings({ ...settings, ...changes }),
    setExpanded,
  };
}
