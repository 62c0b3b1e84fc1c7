import type {
  AudioChannelOptions,
  AudioPlayer,
} from '../../src/services/AudioPlayer';
import { connectMediaSession } from './browserMediaSession';

interface BrowserChannel {
  element: HTMLAudioElement;
  listeners: AbortController;
}

function createChannel(options: AudioChannelOptions): BrowserChannel {
  const { source, isLooping = false, onEvent } = options;
  const element = new Audio(String(source));
  element.loop = isLooping;
  const listeners = new AbortController();
  const handlers = {
    loadedmetadata: () => onEvent?.({ type: 'loaded' }),
    timeupdate: () =>
      onEvent?.({ type: 'progress', positionSec: element.currentTime }),
    waiting: () => onEvent?.({ type: 'buffering', isBuffering: true }),
    canplay: () => onEvent?.({ type: 'buffering', isBuffering: false }),
    ended: () => onEvent?.({ type: 'ended' }),
    error: () => onEvent?.({ type: 'failed' }),
  };
  for (const [eventName, handler] of Object.entries(handlers)) {
    element.addEventListener(eventName, handler, { signal: listeners.signal });
  }
  connectMediaSession(element, options, listeners.signal);
  return { element, listeners };
}

export function createBrowserAudioPlayer(): AudioPlayer {
  const channels = new Map<string, BrowserChannel>();

  function updateElement(
    channelId: string,
    changes: Partial<HTMLAudioElement>,
  ): void {
    Object.assign(channels.get(channelId)?.element ?? {}, changes);
  }

  function releaseChannel(channelId: string): void {
    const channel = channels.get(channelId);
    channels.delete(channelId);
    channel?.listeners.abort();
    channel?.element.removeAttribute('src');
    channel?.element.load();
  }

  return {
    Host: () => null,
    load(channelId, options) {
      releaseChannel(channelId);
      channels.set(channelId, createChannel(options));
    },
    // play() rejects when pause() interrupts it; the error event reports real failures.
    play: channelId =>
      Promise.allSettled([channels.get(channelId)?.element.play()]),
    pause: channelId => channels.get(channelId)?.element.pause(),
    seek: (channelId, currentTime) => updateElement(channelId, { currentTime }),
    setVolume: (channelId, volume) => updateElement(channelId, { volume }),
    async getPositionSec(channelId) {
      const element = channels.get(channelId)?.element;
      return element && element.readyState >= element.HAVE_METADATA
        ? element.currentTime
        : null;
    },
    release: releaseChannel,
  };
}
