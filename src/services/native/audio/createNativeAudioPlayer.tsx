import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { AppState, Platform } from 'react-native';
import type { AudioPlayer } from '../../AudioPlayer';
import { ChannelPlayer } from './ChannelPlayer';
import { createChannel, type Channel } from './createChannel';

export function createNativeAudioPlayer(): AudioPlayer {
  const channels = new Map<string, Channel>();
  const hostListeners = new Set<() => void>();
  let mountedPlayers: { key: number; channel: Channel }[] = [];
  let loadCount = 0;

  function setMountedPlayers(players: typeof mountedPlayers): void {
    mountedPlayers = players;
    hostListeners.forEach(listener => listener());
  }

  function subscribeHost(listener: () => void): () => void {
    hostListeners.add(listener);
    return () => hostListeners.delete(listener);
  }

  function unmountReleasedPlayers(): void {
    // In the background, Android keeps the native player and its notification.
    // While the component stays mounted, its channel can undo a press on Play.
    if (Platform.OS === 'android' && AppState.currentState === 'background') {
      return;
    }
    const loadedChannels = new Set(channels.values());
    const players = mountedPlayers.filter(({ channel }) =>
      loadedChannels.has(channel),
    );
    if (players.length < mountedPlayers.length) {
      setMountedPlayers(players);
    }
  }

  function releaseChannel(channelId: string): void {
    channels.get(channelId)?.release();
    channels.delete(channelId);
    unmountReleasedPlayers();
  }

  function Host(): ReactElement[] {
    const players = useSyncExternalStore(subscribeHost, () => mountedPlayers);
    useEffect(() => {
      const subscription = AppState.addEventListener(
        'change',
        unmountReleasedPlayers,
      );
      return () => subscription.remove();
    }, []);
    return players.map(({ key, channel }) => (
      <ChannelPlayer key={key} channel={channel} />
    ));
  }

  return {
    Host,
    load(channelId, options) {
      releaseChannel(channelId);
      const channel = createChannel(options);
      channels.set(channelId, channel);
      loadCount += 1;
      setMountedPlayers([...mountedPlayers, { key: loadCount, channel }]);
    },
    play: channelId => channels.get(channelId)?.setPlaying(true),
    pause: channelId => channels.get(channelId)?.setPlaying(false),
    seek: (channelId, positionSec) =>
      channels.get(channelId)?.seekToPosition(positionSec),
    setVolume: (channelId, volume) =>
      channels.get(channelId)?.setVolume(volume),
    getPositionSec: async channelId =>
      channels.get(channelId)?.getPositionSec() ?? null,
    release: releaseChannel,
  };
}
