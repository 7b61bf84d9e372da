import type { FileExchange, PickedFile } from '../../../apps/mobile/src/services/types';

/** The browser's file chooser, and a download in place of the share sheet. */
export const browserFiles: FileExchange = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files?.[0] ? createPickedFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),

  async shareFile({ name, mimeType, content }) {
    const blobPart = typeof content === 'string' ? content : new Uint8Array(content);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([blobPart], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
