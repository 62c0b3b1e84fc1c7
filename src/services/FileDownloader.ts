export interface DownloadRequest {
  /** Relative to the audio host's base URL. */
  audioPath: string;
  filePath: string;
  /** Never called after the job has settled. */
  onProgress(receivedBytes: number): void;
}

export interface DownloadJob {
  /** The HTTP status code. Rejects on a network or disk error and after `cancel`. */
  statusCode: Promise<number>;
  /** The job itself deletes anything that it writes after this call. */
  cancel(): void;
}

/** Every file path is the name of a file in the download directory. */
export interface FileDownloader {
  /** A failed job can leave a partial file at `filePath`. */
  startDownload(request: DownloadRequest): DownloadJob;
  /** null when the file does not exist. */
  getFileSize(filePath: string): Promise<number | null>;
  listFiles(): Promise<string[]>;
  /** Rejects on iOS when `targetPath` exists. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Resolves for a missing file too. */
  deleteFile(filePath: string): Promise<void>;
}
