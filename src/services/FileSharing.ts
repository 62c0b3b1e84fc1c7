export type PickedFile =
  | { status: 'read'; text: string }
  | { status: 'tooLarge' }
  | { status: 'cancelled' };

export interface FileSharing {
  /** Writes a temporary file and opens the share sheet for it. */
  shareJsonFile(
    fileName: string,
    text: string,
  ): Promise<'shared' | 'dismissed'>;
  /** Decodes the chosen file as UTF-8. A file larger than `maxBytes` is not read. */
  pickTextFile(maxBytes: number): Promise<PickedFile>;
  deleteTemporaryFiles(): Promise<void>;
}
