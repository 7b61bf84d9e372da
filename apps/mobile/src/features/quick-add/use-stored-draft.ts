import {
  deletePreference,
  getPreference,
  setPreference,
} from '@planner/client/queries/preferences';
import type { Item } from '@planner/core/model/types';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useFlushOnExit } from '../../forms/use-flush-on-exit';
import { useServices } from '../../services/services-context';
import { useClient } from '../../session/account-context';
import type { DraftText } from './use-draft-text';

/** Keeps text that was typed and not added when the user leaves the page or the app. */
export function useStoredDraft({ id, rootId }: Item, draft: DraftText): void {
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

  useFlushOnExit(() => {
    if (draft.getText() === '') return;
    isStoredRef.current = true;
    // Signing out closes the database before the page unmounts, and discards the draft with it.
    setPreference(database, key, draft.getText(), rootId).catch(() => undefined);
  });
}
