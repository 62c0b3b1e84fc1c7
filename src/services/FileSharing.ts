export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileSharing {
  /** Writes a temporary file and opens the share sheet for it. */
  shareJsonFile(
    fileName: string,
    text: string,
  ): Promise<'shared' | 'dismissed'>;
  /** null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  deleteTemporaryFiles(): Promise<void>;
}
