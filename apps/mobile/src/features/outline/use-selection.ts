import type { OutlineEntry } from '@planner/client/queries/outline-structure';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

/** `single` follows a long press. `multiple` shows a selection circle on each row. */
export type SelectionMode = 'none' | 'single' | 'multiple';

export interface Selection {
  mode: SelectionMode;
  /** In outline order, without items that have left the outline. */
  itemIds: ReadonlySet<string>;
  /** Keeps a selection of several rows, and otherwise selects only `itemId`. */
  selectItem(itemId: string): void;
  toggleItem(itemId: string): void;
  selectItems(itemIds: readonly string[]): void;
  clear(): void;
  /** Returns a handler that ends the selection and runs `action`. */
  withClear(action: () => unknown): () => void;
}

const NO_SELECTION: { isMultiple: boolean; ids: ReadonlySet<string> } = {
  isMultiple: false,
  ids: new Set(),
};

export function useSelection(entries: readonly OutlineEntry[]): Selection {
  const [{ isMultiple, ids }, setState] = useState(NO_SELECTION);
  const itemIds = useMemo(
    () => (ids.size === 0 ? ids : new Set(entries.map(({ id }) => id).filter((id) => ids.has(id)))),
    [entries, ids],
  );
  const singleMode = itemIds.size > 0 ? 'single' : 'none';
  const mode = isMultiple ? 'multiple' : singleMode;
  const isActive = mode !== 'none';

  useFocusEffect(
    useCallback(() => {
      if (!isActive) return;
      Keyboard.dismiss();
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setState(NO_SELECTION);
        return true;
      });
      return () => subscription.remove();
    }, [isActive]),
  );

  function toggleItem(itemId: string): void {
    const toggledIds = new Set(itemIds);
    if (!toggledIds.delete(itemId)) toggledIds.add(itemId);
    setState({ isMultiple: isMultiple || toggledIds.size > 0, ids: toggledIds });
  }

  return {
    mode,
    itemIds,
    selectItem: (itemId) =>
      setState({ isMultiple, ids: new Set(isMultiple ? [...itemIds, itemId] : [itemId]) }),
    toggleItem,
    selectItems: (selectedIds) => setState({ isMultiple: true, ids: new Set(selectedIds) }),
    clear: () => setState(NO_SELECTION),
    withClear: (action) => () => {
      setState(NO_SELECTION);
      action();
    },
  };
}
