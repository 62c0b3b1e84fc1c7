export interface DownloadRequest {
  url: string;
  filePath: string;
  onProgress(receivedBytes: number): void;
}

export interface DownloadJob {
  /** The HTTP status code. Rejects on a network or disk error and after `cancel`. */
  statusCode: Promise<number>;
  cancel(): void;
}

/** Every path is relative to the download directory. */
export interface FileDownloader {
  /** A failed job can leave a partial file at `filePath`. */
  startDownload(request: DownloadRequest): DownloadJob;
  /** null when the file does not exist. */
  getFileSize(filePath: string): Promise<number | null>;
  listFiles(): Promise<string[]>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Resolves for a missing file too. */
  deleteFile(filePath: string): Promise<void>;
}
