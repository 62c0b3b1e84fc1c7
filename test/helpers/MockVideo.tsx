import { useEffect, useImperativeHandle, useState } from 'react';
import { Platform } from 'react-native';

export const mountedPlayers = new Set();

/** A native react-native-video 6 player: its state, and each platform's order of events. */
function createNativePlayer(props) {
  let wasPlaying = false;

  function emitEvent(propName, event?) {
    setTimeout(() => props[propName]?.(event), 10);
  }

  function changeState(changes) {
    Object.assign(player, changes);
    const isPlaying = player.playsWhenReady && player.isReady;
    if (
      isPlaying !== wasPlaying &&
      (player.isReady || Platform.OS === 'android')
    ) {
      // iOS clears its seeking flag before the seek completes.
      emitEvent('onPlaybackStateChanged', { isPlaying, isSeeking: false });
      wasPlaying = isPlaying;
    }
    if (Platform.OS === 'android') {
      emitEvent('onPlaybackRateChange', { playbackRate: Number(isPlaying) });
      if (player.isReady) {
        emitEvent('onReadyForDisplay');
      }
    }
  }

  function setPaused(isPaused) {
    player.pausedFlag = isPaused;
    if (player.playsWhenReady === isPaused) {
      changeState({ playsWhenReady: !isPaused });
    }
  }

  const player = {
    props,
    isReady: false,
    playsWhenReady: !props.paused,
    /** Set by pause() and resume() only, never by the lock screen. */
    pausedFlag: props.paused,
    positionSec: 0,
    volume: 1,
    emitEvent,
    finishLoading() {
      changeState({ isReady: true });
      emitEvent('onLoad');
    },
    setBuffering(isBuffering) {
      changeState({ isReady: !isBuffering });
      emitEvent('onBuffer', { isBuffering });
    },
    reachEnd() {
      if (!props.repeat) {
        changeState({ isReady: false });
      }
      emitEvent('onEnd');
    },
    pressLockScreenButton: buttonName =>
      changeState({ playsWhenReady: buttonName === 'play' }),
    ref: {
      pause: () => setPaused(true),
      resume: () => setPaused(false),
      setVolume: volume => Object.assign(player, { volume }),
      seek(positionSec) {
        // iOS pauses during a seek, and Android buffers.
        changeState(
          Platform.OS === 'ios'
            ? { playsWhenReady: false }
            : { isReady: false },
        );
        changeState({
          positionSec,
          isReady: true,
          playsWhenReady: !player.pausedFlag,
        });
      },
      getCurrentPosition: async () => player.positionSec,
    },
  };
  return player;
}

export function MockVideo({ ref, ...props }) {
  const [player] = useState(() => createNativePlayer(props));
  useImperativeHandle(ref, () => player.ref);
  useEffect(() => {
    mountedPlayers.add(player);
    return () => {
      mountedPlayers.delete(player);
    };
  }, [player]);
  return null;
}
