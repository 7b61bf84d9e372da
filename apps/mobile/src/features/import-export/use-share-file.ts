import type { LocalDatabase } from '@planner/client/database/schema';
import { ExportError, type ExportedFile } from '@planner/core/export/types';
import { useRef, useState } from 'react';
import { useServices } from '../../services/services-context';
import { useClient } from '../../session/account-context';

const EXPORT_FAILED_MESSAGE = "Couldn't export. Check your phone's free space and try again.";

export interface FileSharing {
  isBusy: boolean;
  /** Opens the share sheet. Resolves to the message for the user if that fails, and else to null. */
  shareFile(createFile: (database: LocalDatabase) => Promise<ExportedFile>): Promise<string | null>;
}

export function useShareFile(): FileSharing {
  const { files, haptics, crashReporter } = useServices();
  const { database } = useClient();
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  function describeFailure(error: unknown): string {
    haptics.playEffect('error');
    if (error instanceof ExportError) return error.message;
    crashReporter.reportError(error);
    return EXPORT_FAILED_MESSAGE;
  }

  return {
    isBusy,
    async shareFile(createFile) {
      if (isRunning.current) return null;
      isRunning.current = true;
      setIsBusy(true);
      const errorMessage = await createFile(database)
        .then((file) => files.shareFile(file))
        .then(() => null, describeFailure);
      isRunning.current = false;
      setIsBusy(false);
      return errorMessage;
    },
  };
}
