import { MAX_BACKUP_FILE_BYTES } from '@planner/core/limits';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileExchange } from '../services/types';

export const files: FileExchange = {
  async pickFile() {
    // No MIME filter: Android providers report OPML and Markdown under inconsistent types.
    const { result: file } = await File.pickFileAsync();
    if (!file) return null;
    return {
      name: await getDisplayName(file),
      sizeBytes: file.size,
      readBytes: () => file.bytes(),
    };
  },

  async shareFile({ name, mimeType, content }) {
    // The receiving app can read the file after `shareAsync` resolves, so the next share deletes it.
    const file = new File(createEmptyCacheDirectory('shared-files'), name);
    await file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};

function createEmptyCacheDirectory(name: string): Directory {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

/**
 * For an Android content URI, `file.name` is a document id such as "msf:1042". Only a copy into a
 * directory gets the name that the user saw. A file that is too large to import is not copied.
 */
async function getDisplayName(file: File): Promise<string> {
  if (!file.uri.startsWith('content:') || file.size > MAX_BACKUP_FILE_BYTES) return file.name;
  const directory = createEmptyCacheDirectory('picked-files');
  await file.copy(directory);
  const name = directory.list()[0]?.name ?? file.name;
  directory.delete();
  return name;
}
