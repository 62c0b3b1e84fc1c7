import type { DownloadRequest } from '../../src/services/FileDownloader';
import type { Services } from '../../src/services/Services';
import type { FakeNetwork } from '../fakes/fakeNetwork';
import { createBrowserFileStore } from './browserFileStore';

interface Options {
  network: FakeNetwork;
  /** Keeps one scenario's downloads apart from another's. */
  storageName: string;
}

const AUDIO_BASE_URL = '/media';
/** 50 KB a second. */
const SLOW_STEP = { byteCount: 5000, durationMs: 100 };

/** Object URLs simulate a bad network, because a failed request logs a console error. */
function getStreamUrl(audioPath: string, { condition }: FakeNetwork): string {
  switch (condition) {
    case 'online':
      return `${AUDIO_BASE_URL}/${audioPath}`;
    case 'slow':
      // An empty MediaSource never loads and never fails.
      return URL.createObjectURL(new MediaSource());
    case 'offline':
      return URL.createObjectURL(new Blob(['undecodable']));
  }
}

export function createBrowserAudioFiles({
  network,
  storageName,
}: Options): Pick<Services, 'audioSource' | 'fileDownloader'> {
  const { readFile, writeFile, deleteFile, listFiles } = createBrowserFileStore(
    `${storageName}-downloads`,
  );
  let fileUrl = '';

  function checkConnection(signal: AbortSignal): void {
    signal.throwIfAborted();
    if (network.condition === 'offline') {
      throw new Error('network.condition is "offline"');
    }
  }

  async function fetchToFile(
    { audioPath, filePath, onProgress }: DownloadRequest,
    signal: AbortSignal,
  ): Promise<number> {
    checkConnection(signal);
    const response = await fetch(`${AUDIO_BASE_URL}/${audioPath}`, {
      signal,
      cache: 'no-store',
    });
    const content = await response.blob();
    // Loopback delivers the body at once, so only the slow network has progress to report.
    let receivedBytes = 0;
    while (network.condition === 'slow' && receivedBytes < content.size) {
      signal.throwIfAborted();
      onProgress(receivedBytes);
      await new Promise(resolve => setTimeout(resolve, SLOW_STEP.durationMs));
      receivedBytes += SLOW_STEP.byteCount;
    }
    checkConnection(signal);
    await writeFile(filePath, content);
    if (signal.aborted) {
      await deleteFile(filePath);
    }
    signal.throwIfAborted();
    onProgress(content.size);
    return response.status;
  }

  return {
    audioSource: {
      getStreamSource: audioPath => getStreamUrl(audioPath, network),
      async findFileSource(localUri) {
        const content = await readFile(localUri);
        if (content === null) {
          return null;
        }
        // One track plays at a time, so the previous URL is no longer in use.
        URL.revokeObjectURL(fileUrl);
        fileUrl = URL.createObjectURL(content);
        return fileUrl;
      },
    },
    fileDownloader: {
      startDownload(request) {
        const abortController = new AbortController();
        return {
          statusCode: fetchToFile(request, abortController.signal),
          cancel: () => abortController.abort(),
        };
      },
      getFileSize: async filePath => (await readFile(filePath))?.size ?? null,
      listFiles,
      async moveFile(sourcePath, targetPath) {
        const content = await readFile(sourcePath);
        if (content === null) {
          throw new Error(`sourcePath "${sourcePath}" does not exist`);
        }
        await writeFile(targetPath, content);
        await deleteFile(sourcePath);
      },
      deleteFile,
    },
  };
}
