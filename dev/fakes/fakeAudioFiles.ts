import { breathCueAssets } from '../../src/assets/audio';
import { listItems } from '../../src/catalog/queries';
import type { AudioSource } from '../../src/services/AudioSource';
import type {
  DownloadJob,
  DownloadRequest,
  FileDownloader,
} from '../../src/services/FileDownloader';
import type { FakeNetwork } from './fakeNetwork';

/** The short bundled clips that replace every track. */
export const FAKE_CLIPS = {
  stream: breathCueAssets.hum,
  file: breathCueAssets.inhale,
};

/** A download takes four chunks: one second, or a minute on a slow network. */
const CHUNK_COUNT = 4;
const CHUNK_INTERVALS_MS = { online: 250, slow: 15_000, offline: 0 };
const HTML_PAGE_BYTES = 1200;

type DownloadFault =
  | 'notFound'
  | 'serverError'
  | 'htmlPage'
  | 'truncatedBody'
  | 'stalledConnection'
  | 'fullDisk';

interface FakeFileDownloader extends FileDownloader {
  /** Byte sizes by file path. */
  files: Map<string, number>;
  /** Applies to every download that starts while it is set. */
  fault: DownloadFault | null;
  /** The audio path of every stream and download. */
  requestedPaths: string[];
}

export interface FakeAudioFiles {
  audioSource: AudioSource;
  fileDownloader: FakeFileDownloader;
}

function getResponse(
  audioPath: string,
  fault: DownloadFault | null,
): { statusCode: number; bodyBytes: number } {
  const track = [...listItems('meditation'), ...listItems('episode')].find(
    item => item.audioPath === audioPath,
  );
  if (track === undefined || fault === 'notFound') {
    return { statusCode: 404, bodyBytes: HTML_PAGE_BYTES };
  }
  switch (fault) {
    case 'serverError':
      return { statusCode: 500, bodyBytes: HTML_PAGE_BYTES };
    case 'htmlPage':
      return { statusCode: 200, bodyBytes: HTML_PAGE_BYTES };
    case 'truncatedBody':
      return { statusCode: 200, bodyBytes: track.audioBytes - 1 };
    default:
      return { statusCode: 200, bodyBytes: track.audioBytes };
  }
}

export function createFakeAudioFiles(network: FakeNetwork): FakeAudioFiles {
  const files = new Map<string, number>();
  const requestedPaths: string[] = [];

  function startDownload({
    audioPath,
    filePath,
    onProgress,
  }: DownloadRequest): DownloadJob {
    const { fault } = fileDownloader;
    const response = getResponse(audioPath, fault);
    const abortController = new AbortController();
    requestedPaths.push(audioPath);

    const statusCode = new Promise<number>((resolve, reject) => {
      const interval = setInterval(
        receiveChunk,
        CHUNK_INTERVALS_MS[network.condition],
      );
      let chunkCount = 0;

      function failJob(message: string): void {
        clearInterval(interval);
        reject(new Error(message));
      }

      function receiveChunk(): void {
        if (network.condition === 'offline') {
          failJob('The network is offline');
        } else if (chunkCount > 0 && fault === 'fullDisk') {
          failJob('ENOSPC: no space left on device');
        } else if (chunkCount === 0 || fault !== 'stalledConnection') {
          chunkCount += 1;
          const byteCount = Math.ceil(
            (response.bodyBytes * chunkCount) / CHUNK_COUNT,
          );
          files.set(filePath, byteCount);
          onProgress(byteCount);
        }
        if (chunkCount === CHUNK_COUNT) {
          clearInterval(interval);
          resolve(response.statusCode);
        }
      }

      abortController.signal.addEventListener('abort', () =>
        failJob('The download was cancelled'),
      );
    });
    return { statusCode, cancel: () => abortController.abort() };
  }

  const fileDownloader: FakeFileDownloader = {
    files,
    fault: null,
    requestedPaths,
    startDownload,
    getFileSize: async filePath => files.get(filePath) ?? null,
    listFiles: async () => [...files.keys()],
    async moveFile(sourcePath, targetPath) {
      const byteCount = files.get(sourcePath);
      if (byteCount === undefined || files.has(targetPath)) {
        throw new Error(`Cannot move "${sourcePath}" to "${targetPath}"`);
      }
      files.set(targetPath, byteCount);
      files.delete(sourcePath);
    },
    async deleteFile(filePath) {
      files.delete(filePath);
    },
  };

  return {
    fileDownloader,
    audioSource: {
      getStreamSource(audioPath) {
        requestedPaths.push(audioPath);
        // The fake audio player applies the network condition to URLs only.
        return network.condition === 'online'
          ? FAKE_CLIPS.stream
          : `https://audio.test/${audioPath}`;
      },
      findFileSource: async localUri =>
        files.has(localUri) ? FAKE_CLIPS.file : null,
    },
  };
}
