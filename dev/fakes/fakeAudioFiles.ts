import type { AudioSource } from '../../src/services/AudioSource';
import type { FileDownloader } from '../../src/services/FileDownloader';
import type { FakeNetwork } from './fakeNetwork';

export interface FakeAudioFiles {
  audioSource: AudioSource;
  fileDownloader: FileDownloader & {
    /** Byte sizes by file path. */ files: Map<string, number>;
  };
}

export function createFakeAudioFiles(network: FakeNetwork): FakeAudioFiles {
  const files = new Map<string, number>();
  return {
    audioSource: {
      getRemoteUrl: audioPath => `https://audio.test/${audioPath}`,
      findLocalFileUri: async localUri =>
        files.has(localUri) ? `file:///${localUri}` : null,
    },
    fileDownloader: {
      files,
      startDownload: () => ({
        statusCode: Promise.resolve(
          network.condition === 'offline' ? 503 : 200,
        ),
        cancel: () => undefined,
      }),
      getFileSize: async filePath => files.get(filePath) ?? null,
      listFiles: async () => [...files.keys()],
      async moveFile(sourcePath, targetPath) {
        files.set(targetPath, files.get(sourcePath) ?? 0);
        files.delete(sourcePath);
      },
      async deleteFile(filePath) {
        files.delete(filePath);
      },
    },
  };
}
