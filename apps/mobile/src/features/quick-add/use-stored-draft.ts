import type { ItemPage } from '@planner/client/queries/item-page';
import {
  deletePreference,
  getPreference,
  setPreference,
} from '@planner/client/queries/preferences';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useFlushOnExit } from '../../forms/use-flush-on-exit';
import { useTypedTextKeeper } from '../../forms/use-typed-text-keeper';
import { useServices } from '../../services/services-context';
import { useClient } from '../../session/account-context';
import type { DraftText } from './use-draft-text';

/** Keeps text that was typed and not added when the user leaves the page or the app. */
export function useStoredDraft(page: ItemPage, draft: DraftText): void {
  const { id, rootId } = page.item;
  const keepText = useTypedTextKeeper(page);
  const { database } = useClient();
  const { crashReporter } = useServices();
  const key = `quickAddDraft.${id}`;
  const isStoredRef = useRef(false);

  const restoreDraft = useEffectEvent((text: string | null) => {
    if (text === null) return;
    isStoredRef.current = true;
    draft.restoreText(text);
  });

  useEffect(() => {
    let isCurrent = true;
    getPreference<string>(database, key)
      .then((text) => isCurrent && restoreDraft(text))
      .catch(crashReporter.reportError);
    return () => {
      isCurrent = false;
    };
  }, [database, key, crashReporter]);

  const isEmpty = draft.text === '';
  useEffect(() => {
    if (!isEmpty || !isStoredRef.current) return;
    isStoredRef.current = false;
    deletePreference(database, key).catch(crashReporter.reportError);
  }, [isEmpty, database, key, crashReporter]);

  async function storeDraft(text: string): Promise<void> {
    isStoredRef.current = true;
    await setPreference(database, key, text, rootId);
    if (await keepText(text)) await deletePreference(database, key);
  }

  useFlushOnExit(() => {
    // Signing out closes the database before the page unmounts, and discards the draft with it.
    if (draft.getText() !== '') storeDraft(draft.getText()).catch(() => undefined);
  });
}
