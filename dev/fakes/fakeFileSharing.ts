import type { FileSharing } from '../../src/services/FileSharing';

export interface FakeFileSharing extends FileSharing {
  /** The text of each shared file, by file name. */
  temporaryFiles: Map<string, string>;
  shareOutcome: 'shared' | 'dismissed';
  /** The file that the user chooses; null cancels the picker. */
  pickedFile: { text: string; sizeBytes: number } | null;
}

export function createFakeFileSharing(): FakeFileSharing {
  const fileSharing: FakeFileSharing = {
    temporaryFiles: new Map(),
    shareOutcome: 'shared',
    pickedFile: null,
    async shareJsonFile(fileName, text) {
      fileSharing.temporaryFiles.set(fileName, text);
      return fileSharing.shareOutcome;
    },
    async pickTextFile(maxBytes) {
      const file = fileSharing.pickedFile;
      if (file === null) {
        return { status: 'cancelled' };
      }
      return file.sizeBytes > maxBytes
        ? { status: 'tooLarge' }
        : { status: 'read', text: file.text };
    },
    deleteTemporaryFiles: async () => fileSharing.temporaryFiles.clear(),
  };
  return fileSharing;
}
