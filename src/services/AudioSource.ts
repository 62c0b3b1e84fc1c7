import type { AudioChannelOptions } from './AudioPlayer';

export type PlayableSource = AudioChannelOptions['source'];

/** Resolves a track to something that the audio player can load. */
export interface AudioSource {
  getStreamSource(audioPath: string): PlayableSource;
  /** `localUri` is relative to the download directory. null when the file is gone. */
  findFileSource(localUri: string): Promise<PlayableSource | null>;
}
