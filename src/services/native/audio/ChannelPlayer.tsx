import { memo, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Video, {
  type ReactVideoProps,
  type ReactVideoSource,
} from 'react-native-video';
import type { Channel } from './createChannel';

interface Props {
  channel: Channel;
}

const PROGRESS_INTERVAL_MS = 500;

/** Renders once. Every later change goes through the ref, because a locked Android phone applies no props. */
export const ChannelPlayer = memo(({ channel }: Props): ReactElement => {
  const { source, isLooping = false, nowPlaying } = channel.options;
  const playbackRateRef = useRef(0);

  // Android reports `isPlaying: false` for buffering and for the end too. Only a
  // rate that is followed by onReadyForDisplay tells a pause from those.
  const playingChangeProps: ReactVideoProps =
    Platform.OS === 'android'
      ? {
          onPlaybackRateChange: ({ playbackRate }) => {
            playbackRateRef.current = playbackRate;
          },
          onReadyForDisplay: () =>
            channel.handlePlayingChange(playbackRateRef.current > 0),
        }
      : {
          onPlaybackStateChanged: ({ isPlaying }) =>
            channel.handlePlayingChange(isPlaying),
        };

  return (
    <Video
      ref={channel.attachVideo}
      // The library resolves a numeric asset id, which its type omits.
      source={{
        uri: source as ReactVideoSource['uri'],
        metadata: nowPlaying && {
          title: nowPlaying.title,
          artist: nowPlaying.subtitle,
        },
      }}
      paused
      repeat={isLooping}
      playInBackground
      playWhenInactive
      ignoreSilentSwitch="ignore"
      showNotificationControls={nowPlaying !== undefined}
      // An Android player that takes the audio focus pauses every other one.
      disableFocus={nowPlaying === undefined}
      preventsDisplaySleepDuringVideoPlayback={false}
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onLoad={channel.handleLoad}
      onEnd={channel.handleEnd}
      onError={() => channel.emitEvent({ type: 'failed' })}
      onBuffer={({ isBuffering }) =>
        channel.emitEvent({ type: 'buffering', isBuffering })
      }
      onProgress={({ currentTime }) =>
        channel.emitEvent({ type: 'progress', positionSec: currentTime })
      }
      onAudioBecomingNoisy={channel.handleInterruption}
      onAudioFocusChanged={({ hasAudioFocus }) => {
        if (!hasAudioFocus) {
          channel.handleInterruption();
        }
      }}
      {...playingChangeProps}
      style={styles.player}
    />
  );
});

const styles = StyleSheet.create({
  // `display: 'none'` would keep Fabric from mounting the native view.
  player: { position: 'absolute', width: 0, height: 0 },
});
