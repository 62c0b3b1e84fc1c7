import {
  downloadFile,
  exists,
  moveFile,
  readdir,
  stat,
  stopDownload,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type {
  DownloadJob,
  DownloadRequest,
  FileDownloader,
} from '../../FileDownloader';
import {
  createDownloadDirectory,
  DOWNLOAD_DIRECTORY,
  getAbsolutePath,
} from './downloadDirectory';
import { getAudioUrl } from './getAudioUrl';

/** Native timeouts also run while Android has paused the JavaScript timers. */
const NETWORK_TIMEOUT_MS = 20_000;
const PROGRESS_INTERVAL_MS = 250;

async function deleteFile(filePath: string): Promise<void> {
  const path = getAbsolutePath(filePath);
  try {
    await unlink(path);
  } catch (error) {
    // unlink also rejects for a missing file.
    if (await exists(path)) {
      throw error;
    }
  }
}

function startDownload(
  baseUrl: string,
  { audioPath, filePath, onProgress }: DownloadRequest,
): DownloadJob {
  const abortController = new AbortController();
  const { signal } = abortController;

  async function runNativeJob(): Promise<number> {
    await createDownloadDirectory();
    if (signal.aborted) {
      throw new Error(`The download of ${audioPath} never started`);
    }
    const { jobId, promise } = downloadFile({
      fromUrl: getAudioUrl(baseUrl, audioPath),
      toFile: getAbsolutePath(filePath),
      cacheable: false,
      connectionTimeout: NETWORK_TIMEOUT_MS,
      readTimeout: NETWORK_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress({ bytesWritten }) {
        if (!signal.aborted) {
          onProgress(bytesWritten);
        }
      },
      // iOS reports a failure with resume data here, and never settles `promise`.
      resumable: () => abortController.abort(),
    });
    signal.addEventListener('abort', () => stopDownload(jobId));
    try {
      return (await promise).statusCode;
    } finally {
      // Android stops only after its next read, and can create the file until then.
      if (signal.aborted) {
        await deleteFile(filePath);
      }
    }
  }

  return {
    statusCode: new Promise((resolve, reject) => {
      signal.addEventListener('abort', () =>
        reject(new Error(`The download of ${audioPath} was interrupted`)),
      );
      runNativeJob().then(resolve, reject);
    }),
    cancel: () => abortController.abort(),
  };
}

export function createNativeFileDownloader(baseUrl: string): FileDownloader {
  return {
    startDownload: request => startDownload(baseUrl, request),
    async getFileSize(filePath) {
      const path = getAbsolutePath(filePath);
      return (await exists(path)) ? (await stat(path)).size : null;
    },
    listFiles: async () =>
      (await exists(DOWNLOAD_DIRECTORY)) ? readdir(DOWNLOAD_DIRECTORY) : [],
    moveFile: (sourcePath, targetPath) =>
      moveFile(getAbsolutePath(sourcePath), getAbsolutePath(targetPath)),
    deleteFile,
  };
}
