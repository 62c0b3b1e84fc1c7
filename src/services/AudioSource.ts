/** Resolves a track to something that the audio player can load. */
export interface AudioSource {
  getRemoteUrl(audioPath: string): string;
  /** `localUri` is relative to the download directory. null when the file is gone. */
  findLocalFileUri(localUri: string): Promise<string | null>;
}
