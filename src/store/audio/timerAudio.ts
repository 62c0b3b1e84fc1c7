import { bellAssets, silenceAsset, soundscapeAssets } from '../../assets/audio';
import { SOUNDSCAPE_LOOP_SEC } from '../../assets/audio/durations';
import { getItem } from '../../catalog/queries';
import type { AudioEvent, AudioPlayer } from '../../services/AudioPlayer';
import type { SoundscapeId } from '../../types/scene';
import type { TimerRun } from '../slices/timerSlice';

type BellName = keyof typeof bellAssets;

export const TIMER_CHANNELS = {
  /** Holds the audio session and the lock-screen controls. */
  loop: 'timerLoop',
  /** The same loop, half a length ahead: each covers the gap where the other repeats. */
  offsetLoop: 'timerOffsetLoop',
  interval: 'timerIntervalBell',
  closing: 'timerClosingBell',
  preview: 'soundscapePreview',
} as const;

export function getSoundscapeTitle(soundscapeId: SoundscapeId | null): string {
  return soundscapeId === null
    ? 'Silence'
    : getItem('soundscape', soundscapeId).title;
}

/** Loads every channel that `run` will need, because none can load once the screen is locked. */
export function loadTimerAudio(
  audioPlayer: AudioPlayer,
  { soundscapeId, schedule }: TimerRun,
  onEvent: (event: AudioEvent) => void,
): void {
  function loadBell(bellName: BellName): void {
    const channelId = TIMER_CHANNELS[bellName];
    audioPlayer.load(channelId, {
      source: bellAssets[bellName],
      onEvent(event) {
        if (event.type === 'ended') {
          // Rewinding now keeps the seek's latency out of the next strike.
          audioPlayer.seek(channelId, 0);
        } else if (event.type === 'failed') {
          onEvent(event);
        }
      },
    });
  }

  const hasIntervalBell = schedule.intervalOffsetsSec.length > 0;
  // App Review rejects background audio that never becomes audible.
  if (soundscapeId === null && !hasIntervalBell && !schedule.hasClosingBell) {
    return;
  }
  audioPlayer.load(TIMER_CHANNELS.loop, {
    source: soundscapeId ? soundscapeAssets[soundscapeId] : silenceAsset,
    isLooping: true,
    nowPlaying: {
      title: 'Meditation timer',
      subtitle: getSoundscapeTitle(soundscapeId),
    },
    onEvent,
  });
  if (soundscapeId) {
    audioPlayer.load(TIMER_CHANNELS.offsetLoop, {
      source: soundscapeAssets[soundscapeId],
      isLooping: true,
    });
    audioPlayer.seek(TIMER_CHANNELS.offsetLoop, SOUNDSCAPE_LOOP_SEC / 2);
  }
  if (hasIntervalBell) {
    loadBell('interval');
  }
  if (schedule.hasClosingBell) {
    loadBell('closing');
  }
}

export function playLoops(audioPlayer: AudioPlayer): void {
  audioPlayer.play(TIMER_CHANNELS.loop);
  audioPlayer.play(TIMER_CHANNELS.offsetLoop);
}

export function setLoopVolume(audioPlayer: AudioPlayer, volume: number): void {
  // The two loops are uncorrelated, so their powers add.
  const channelVolume = volume * Math.SQRT1_2;
  audioPlayer.setVolume(TIMER_CHANNELS.loop, channelVolume);
  audioPlayer.setVolume(TIMER_CHANNELS.offsetLoop, channelVolume);
}

export function playBell(audioPlayer: AudioPlayer, bellName: BellName): void {
  audioPlayer.seek(TIMER_CHANNELS[bellName], 0);
  audioPlayer.play(TIMER_CHANNELS[bellName]);
}

export function pauseTimerAudio(audioPlayer: AudioPlayer): void {
  for (const channelId of Object.values(TIMER_CHANNELS)) {
    audioPlayer.pause(channelId);
  }
}

export function releaseTimerAudio(audioPlayer: AudioPlayer): void {
  for (const channelId of Object.values(TIMER_CHANNELS)) {
    audioPlayer.release(channelId);
  }
}
