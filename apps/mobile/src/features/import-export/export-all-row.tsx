import { MAX_BACKUP_FILE_BYTES } from '@planner/core/limits';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { CardRow } from '../../ui/card';
import { useTheme } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { createBackupFile } from './create-export-file';
import { useShareFile } from './use-share-file';

const TOO_LARGE_MESSAGE =
  'This file has everything, but is too large to import again. Export big lists as CSV too.';

export function ExportAllRow(): ReactNode {
  const { colors } = useTheme();
  const { isBusy, shareFile } = useShareFile();

  async function shareBackup(): Promise<void> {
    let sizeBytes = 0;
    const errorMessage = await shareFile(async (database) => {
      const file = await createBackupFile(database);
      sizeBytes = new TextEncoder().encode(file.content).length;
      return file;
    });
    if (errorMessage) showToast({ message: errorMessage });
    else if (sizeBytes > MAX_BACKUP_FILE_BYTES) showToast({ message: TOO_LARGE_MESSAGE });
  }

  return (
    <CardRow
      icon={Share}
      title="Export all my data"
      subtitle="One file that you can import again"
      trailing={isBusy && <ActivityIndicator color={colors.secondaryText} />}
      onPress={() => void shareBackup()}
      testID="settings.export"
    />
  );
}
