import type {
  AudioChannelOptions,
  AudioEvent,
  AudioPlayer,
} from '../../src/services/AudioPlayer';
import type { FakeNetwork } from './fakeNetwork';

interface FakeAudioChannel extends AudioChannelOptions {
  isLoaded: boolean;
  isPlaying: boolean;
  volume: number;
  /** The position at `positionUpdatedAtMs`. */
  positionSec: number;
  positionUpdatedAtMs: number;
}

export interface FakeAudioPlayer extends AudioPlayer {
  channels: Map<string, FakeAudioChannel>;
  /** Every `play` call on a known channel. */
  playCalls: { channelId: string; timestampMs: number }[];
  /** While true, `load` never completes: a locked Android phone mounts no player. */
  isScreenLocked: boolean;
  /** The fake emits only 'loaded' and 'failed' by itself. */
  emitEvent(channelId: string, event: AudioEvent): void;
}

/** Positions follow `Date.now`. A remote source fails offline, and never loads on a slow network. */
export function createFakeAudioPlayer(network: FakeNetwork): FakeAudioPlayer {
  const channels = new Map<string, FakeAudioChannel>();

  function updateChannel(
    channelId: string,
    changes: Partial<FakeAudioChannel>,
  ): FakeAudioChannel | undefined {
    const channel = channels.get(channelId);
    if (channel?.isLoaded && channel.isPlaying) {
      channel.positionSec += (Date.now() - channel.positionUpdatedAtMs) / 1000;
    }
    return (
      channel &&
      Object.assign(channel, changes, { positionUpdatedAtMs: Date.now() })
    );
  }

  function finishLoading(channelId: string, channel: FakeAudioChannel): void {
    const condition = String(channel.source).startsWith('http')
      ? network.condition
      : 'online';
    const isReleased = channels.get(channelId) !== channel;
    if (isReleased || player.isScreenLocked || condition === 'slow') {
      return;
    }
    updateChannel(channelId, { isLoaded: condition === 'online' });
    player.emitEvent(channelId, {
      type: condition === 'online' ? 'loaded' : 'failed',
    });
  }

  const player: FakeAudioPlayer = {
    channels,
    playCalls: [],
    isScreenLocked: false,
    Host: () => null,
    load(channelId, options) {
      const channel = {
        ...options,
        isLoaded: false,
        isPlaying: false,
        volume: 1,
        positionSec: 0,
        positionUpdatedAtMs: Date.now(),
      };
      channels.set(channelId, channel);
      Promise.resolve().then(() => finishLoading(channelId, channel));
    },
    play(channelId) {
      if (updateChannel(channelId, { isPlaying: true })) {
        player.playCalls.push({ channelId, timestampMs: Date.now() });
      }
    },
    pause: channelId => updateChannel(channelId, { isPlaying: false }),
    seek: (channelId, positionSec) => updateChannel(channelId, { positionSec }),
    setVolume: (channelId, volume) => updateChannel(channelId, { volume }),
    async getPositionSec(channelId) {
      const channel = updateChannel(channelId, {});
      return channel?.isLoaded ? channel.positionSec : null;
    },
    release: channelId => channels.delete(channelId),
    emitEvent(channelId, event) {
      if (
        event.type === 'pausedBySystem' ||
        event.type === 'resumedBySystem' ||
        event.type === 'ended'
      ) {
        updateChannel(channelId, {
          isPlaying: event.type === 'resumedBySystem',
        });
      }
      channels.get(channelId)?.onEvent?.(event);
    },
  };
  return player;
}
