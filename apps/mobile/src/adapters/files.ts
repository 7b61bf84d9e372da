import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileExchange } from '../services/types';

export const files: FileExchange = {
  async pickFile() {
    // No MIME filter: Android providers report OPML and Markdown under inconsistent types.
    const { result: file } = await File.pickFileAsync();
    return file && { name: file.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },

  async shareFile({ name, mimeType, content }) {
    // The receiving app can read the file after `shareAsync` resolves, so the next share deletes it.
    const directory = new Directory(Paths.cache, 'shared-files');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, name);
    await file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
