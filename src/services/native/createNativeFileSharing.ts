import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { FileSharing, PickedFile } from '../FileSharing';

/** react-native-share's Android FileProvider exposes the cache directory. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

async function writeExportFile(path: string, text: string): Promise<void> {
  await mkdir(EXPORT_DIRECTORY);
  await writeFile(path, text, 'utf8');
}

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // No type filter: Android providers report JSON under several MIME types.
    const [pickedDocument] = await pick();
    return pickedDocument;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function pickTextFile(maxBytes: number): Promise<PickedFile> {
  const pickedDocument = await pickDocument();
  if (pickedDocument === null) {
    return { status: 'cancelled' };
  }
  const { uri, size } = pickedDocument;
  if (size !== null && size > maxBytes) {
    return { status: 'tooLarge' };
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.json' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
  }
  try {
    // A provider can omit the size, so the copy is measured too.
    return (await stat(copy.localUri)).size > maxBytes
      ? { status: 'tooLarge' }
      : { status: 'read', text: await readFile(copy.localUri, 'utf8') };
  } finally {
    await unlink(copy.localUri);
  }
}

export function createNativeFileSharing(): FileSharing {
  let lastWrite = Promise.resolve();
  return {
    pickTextFile,
    async shareJsonFile(fileName, text) {
      const path = `${EXPORT_DIRECTORY}/${fileName}`;
      lastWrite = writeExportFile(path, text);
      await lastWrite;
      // The file must remain: on Android the receiving app reads it after this resolves.
      const { dismissedAction } = await Share.open({
        url: `file://${path}`,
        type: 'application/json',
        failOnCancel: false,
      });
      return dismissedAction ? 'dismissed' : 'shared';
    },
    async deleteTemporaryFiles() {
      await Promise.allSettled([lastWrite]);
      if (await exists(EXPORT_DIRECTORY)) {
        await unlink(EXPORT_DIRECTORY);
      }
    },
  };
}
