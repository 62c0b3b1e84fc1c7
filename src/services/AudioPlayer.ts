import type { ComponentType } from 'react';
import type { BundledAudio } from '../types/audio';

export type AudioEvent =
  | { type: 'loaded' }
  | { type: 'progress'; positionSec: number }
  | { type: 'buffering'; isBuffering: boolean }
  /** Never emitted by a looping channel. */
  | { type: 'ended' }
  | { type: 'failed' }
  /** A call, unplugged headphones or the lock screen's pause button. */
  | { type: 'pausedBySystem' }
  /** The lock screen's play button. */
  | { type: 'resumedBySystem' };

export interface AudioChannelOptions {
  /** A bundled asset, a file URI or a remote URL. */
  source: BundledAudio;
  isLooping?: boolean;
  /** Gives the channel the audio focus and the lock-screen controls. */
  nowPlaying?: { title: string; subtitle: string };
  onEvent?: (event: AudioEvent) => void;
}

/**
 * Plays several named channels at once. A channel starts paused, and commands
 * given before it has loaded apply once it has. Commands for an unknown
 * `channelId` are ignored. `load` needs a React render and therefore the
 * foreground; every other method also works while the screen is locked.
 */
export interface AudioPlayer {
  /** Mounted once, above the navigator. */
  Host: ComponentType;
  load(channelId: string, options: AudioChannelOptions): void;
  play(channelId: string): void;
  pause(channelId: string): void;
  seek(channelId: string, positionSec: number): void;
  /** `volume` is 0-1. */
  setVolume(channelId: string, volume: number): void;
  /** null until the channel has loaded. */
  getPositionSec(channelId: string): Promise<number | null>;
  /** Silences the channel at once and frees it. */
  release(channelId: string): void;
}
