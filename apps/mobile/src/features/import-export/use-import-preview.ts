import { getAttributeDefs } from '@planner/client/queries/attribute-defs';
import { createPreview } from '@planner/core/import/create-preview';
import { assertFileSizeWithinLimit, decodeFile } from '@planner/core/import/decode-file';
import { ImportError } from '@planner/core/import/import-error';
import { readDocument } from '@planner/core/import/read-document';
import type { ImportChoices, ImportPreview, SourceDocument } from '@planner/core/import/types';
import { yieldToEventLoop } from '@planner/core/scheduling';
import { useRef, useState } from 'react';
import { useServices } from '../../services/services-context';
import { useClient } from '../../session/account-context';

const READ_FAILED_MESSAGE = "It couldn't be opened. If it's in the cloud, download it first.";

export interface PreviewChoices extends ImportChoices {
  /** The list that receives the items, or null for a new list. */
  targetRootId: string | null;
}

export interface LoadedImport {
  document: SourceDocument;
  choices: PreviewChoices;
  preview: ImportPreview;
}

export interface ImportPreviewState {
  loadedImport: LoadedImport | null;
  /** True while a source is read or changed choices are applied. */
  isBusy: boolean;
  errorMessage: string | null;
  loadFile(): void;
  loadClipboard(): void;
  changeChoices(choices: Partial<PreviewChoices>): void;
  clear(): void;
}

/** Reads a source and keeps its preview current. Only the latest request changes the state. */
export function useImportPreview(initialRootId: string | null): ImportPreviewState {
  const { files, clipboard, locale, haptics, crashReporter } = useServices();
  const { database } = useClient();
  const [loadedImport, setLoadedImport] = useState<LoadedImport | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const latestRequestId = useRef(0);

  function showError(error: unknown): void {
    if (!(error instanceof ImportError)) crashReporter.reportError(error);
    haptics.playEffect('error');
    setErrorMessage(error instanceof ImportError ? error.message : READ_FAILED_MESSAGE);
    setLoadedImport(null);
    setIsBusy(false);
  }

  function startRequest(getResult: () => Promise<LoadedImport>): void {
    latestRequestId.current += 1;
    const requestId = latestRequestId.current;
    setIsBusy(true);
    setErrorMessage(null);
    // Yielding first lets the busy state render before a long parse.
    yieldToEventLoop()
      .then(getResult)
      .then(
        (result) => {
          if (requestId !== latestRequestId.current) return;
          setLoadedImport(result);
          setIsBusy(false);
        },
        (error: unknown) => requestId === latestRequestId.current && showError(error),
      );
  }

  async function addPreview(source: Omit<LoadedImport, 'preview'>): Promise<LoadedImport> {
    const { targetRootId, ...choices } = source.choices;
    const preview = await createPreview(source.document, {
      ...choices,
      currencyCode: locale.currencyCode,
      locale: locale.languageTag,
      existingDefs: targetRootId ? await getAttributeDefs(database, targetRootId) : [],
    });
    return { ...source, preview };
  }

  async function loadText(text: string, fileName: string): Promise<LoadedImport> {
    const document = await readDocument(text, fileName);
    const targetRootId = document.format === 'backup' ? null : initialRootId;
    return addPreview({ document, choices: { targetRootId } });
  }

  async function pickAndLoadFile(): Promise<void> {
    const file = await files.pickFile();
    if (!file) return;
    assertFileSizeWithinLimit(file.sizeBytes, file.name);
    startRequest(async () => loadText(decodeFile(await file.readBytes(), file.name), file.name));
  }

  return {
    loadedImport,
    isBusy,
    errorMessage,
    loadFile: () => void pickAndLoadFile().catch(showError),
    loadClipboard: () => startRequest(async () => loadText(await clipboard.getText(), '')),
    changeChoices(choices) {
      if (!loadedImport) return;
      const changedImport = { ...loadedImport, choices: { ...loadedImport.choices, ...choices } };
      setLoadedImport(changedImport);
      startRequest(() => addPreview(changedImport));
    },
    clear() {
      latestRequestId.current += 1;
      setLoadedImport(null);
      setIsBusy(false);
    },
  };
}
