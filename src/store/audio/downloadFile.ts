import { v4 as createUuid } from 'uuid';
import type {
  DownloadRequest,
  FileDownloader,
} from '../../services/FileDownloader';

const INACTIVITY_TIMEOUT_MS = 20_000;

interface FileRequest extends DownloadRequest {
  expectedBytes: number;
  signal: AbortSignal;
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The download was cancelled');
  }
}

/** Resolves to the HTTP status code. */
async function runJob(
  fileDownloader: FileDownloader,
  { audioPath, filePath, onProgress, signal }: FileRequest,
): Promise<number> {
  throwIfAborted(signal);
  const job = fileDownloader.startDownload({
    audioPath,
    filePath,
    onProgress(receivedBytes) {
      clearTimeout(timeout);
      timeout = setTimeout(job.cancel, INACTIVITY_TIMEOUT_MS);
      onProgress(receivedBytes);
    },
  });
  let timeout = setTimeout(job.cancel, INACTIVITY_TIMEOUT_MS);
  signal.addEventListener('abort', job.cancel);
  try {
    return await job.statusCode;
  } finally {
    clearTimeout(timeout);
    signal.removeEventListener('abort', job.cancel);
  }
}

/** Either puts the complete file at `filePath`, or rejects and leaves no partial file. */
export async function downloadFile(
  fileDownloader: FileDownloader,
  request: FileRequest,
): Promise<void> {
  const { audioPath, filePath, expectedBytes } = request;
  const temporaryPath = `${createUuid()}.part`;
  try {
    const statusCode = await runJob(fileDownloader, {
      ...request,
      filePath: temporaryPath,
    });
    // The size exposes a truncated body and a captive portal's page, which both have status 200.
    const fileBytes = await fileDownloader.getFileSize(temporaryPath);
    if (statusCode !== 200 || fileBytes !== expectedBytes) {
      throw new Error(
        `Expected status 200 and ${expectedBytes} bytes from ${audioPath}, received status ${statusCode} and ${fileBytes} bytes`,
      );
    }
    await fileDownloader.deleteFile(filePath);
    await fileDownloader.moveFile(temporaryPath, filePath);
  } finally {
    await fileDownloader.deleteFile(temporaryPath);
  }
}
