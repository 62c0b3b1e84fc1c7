import type { VideoRef } from 'react-native-video';
import type { AudioChannelOptions, AudioEvent } from '../../AudioPlayer';

/**
 * The library reports the results of pause, resume and seek as it reports a
 * lock-screen button. A state change this soon after a command belongs to it.
 */
const COMMAND_SETTLE_MS = 500;

/** The state of one react-native-video player, kept outside React. */
export interface Channel {
  options: AudioChannelOptions;
  attachVideo(video: VideoRef | null): void;
  setPlaying(isPlaying: boolean): void;
  seekToPosition(positionSec: number): void;
  setVolume(volume: number): void;
  getPositionSec(): Promise<number | null>;
  release(): void;
  emitEvent(event: AudioEvent): void;
  handleLoad(): void;
  handleEnd(): void;
  /** A call or unplugged headphones. Android does not pause by itself. */
  handleInterruption(): void;
  handlePlayingChange(isPlaying: boolean): void;
}

export function createChannel(options: AudioChannelOptions): Channel {
  let video: VideoRef | null = null;
  let isLoaded = false;
  let isReleased = false;
  let shouldPlay = false;
  let volume = 1;
  let startPositionSec = 0;
  let commandAtMs = -Infinity;

  function getLoadedVideo(): VideoRef | null {
    return isLoaded ? video : null;
  }

  function emitEvent(event: AudioEvent): void {
    if (!isReleased) {
      options.onEvent?.(event);
    }
  }

  function sendPlayState(): void {
    if (shouldPlay) {
      getLoadedVideo()?.resume();
    } else {
      getLoadedVideo()?.pause();
    }
  }

  function setPlaying(isPlaying: boolean): void {
    shouldPlay = isPlaying;
    commandAtMs = Date.now();
    sendPlayState();
  }

  function setVolume(nextVolume: number): void {
    volume = nextVolume;
    getLoadedVideo()?.setVolume(volume);
  }

  function seekToPosition(positionSec: number): void {
    startPositionSec = positionSec;
    commandAtMs = Date.now();
    getLoadedVideo()?.seek(positionSec);
  }

  function acceptSystemChange(isPlaying: boolean): void {
    // The library's own paused flag must follow: iOS reapplies it on foreground.
    setPlaying(isPlaying);
    emitEvent({ type: isPlaying ? 'resumedBySystem' : 'pausedBySystem' });
  }

  return {
    options,
    setPlaying,
    seekToPosition,
    setVolume,
    emitEvent,
    attachVideo(nextVideo) {
      video = nextVideo;
    },
    async getPositionSec() {
      // The library rejects while it has no native player.
      return (
        getLoadedVideo()
          ?.getCurrentPosition()
          .catch(() => null) ?? null
      );
    },
    release() {
      isReleased = true;
      setPlaying(false);
      setVolume(0);
    },
    handleLoad() {
      if (isLoaded) {
        return;
      }
      isLoaded = true;
      setVolume(volume);
      if (startPositionSec > 0) {
        seekToPosition(startPositionSec);
      }
      setPlaying(shouldPlay);
      emitEvent({ type: 'loaded' });
    },
    handleEnd() {
      if (!options.isLooping) {
        // An ended player that is not paused restarts on the next seek.
        setPlaying(false);
        emitEvent({ type: 'ended' });
      }
    },
    handleInterruption() {
      // A cue's channel is idle for most of the session that the event must pause.
      if (shouldPlay || !options.nowPlaying) {
        acceptSystemChange(false);
      }
    },
    handlePlayingChange(isPlaying) {
      if (!isLoaded || !options.nowPlaying || isPlaying === shouldPlay) {
        return;
      }
      if (
        isReleased ||
        Math.abs(Date.now() - commandAtMs) < COMMAND_SETTLE_MS
      ) {
        sendPlayState();
      } else {
        acceptSystemChange(isPlaying);
      }
    },
  };
}
