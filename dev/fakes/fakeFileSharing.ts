import type { FileSharing, PickedFile } from '../../src/services/FileSharing';

export interface FakeFileSharing extends FileSharing {
  /** The text of each shared file, by file name. */
  temporaryFiles: Map<string, string>;
  /** What the next `pickFile` returns. */
  pickedFile: PickedFile | null;
}

export function createFakeFileSharing(): FakeFileSharing {
  const fileSharing: FakeFileSharing = {
    temporaryFiles: new Map(),
    pickedFile: null,
    async shareJsonFile(fileName, text) {
      fileSharing.temporaryFiles.set(fileName, text);
      return 'shared';
    },
    pickFile: async () => fileSharing.pickedFile,
    deleteTemporaryFiles: async () => fileSharing.temporaryFiles.clear(),
  };
  return fileSharing;
}
