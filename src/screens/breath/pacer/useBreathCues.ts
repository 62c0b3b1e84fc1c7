import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { breathCueAssets } from '../../../assets/audio';
import type { BreathPhaseKind, PlannedPhase } from '../../../domain/breathPlan';
import type { HapticPattern } from '../../../services/Haptics';
import { useServices } from '../../../services/Services';
import type { BreathSettings } from '../../../types/records';
import type { ActiveBreathRun } from './useBreathRun';

interface Cue {
  soundName: keyof typeof breathCueAssets;
  hapticPattern: HapticPattern;
}

const CUES: Record<BreathPhaseKind, Cue | null> = {
  inhale: { soundName: 'inhale', hapticPattern: 'rising' },
  hold: { soundName: 'hold', hapticPattern: 'doubleTap' },
  exhale: { soundName: 'exhale', hapticPattern: 'falling' },
  hum: { soundName: 'hum', hapticPattern: 'sustained' },
  rest: { soundName: 'rest', hapticPattern: 'soft' },
  strokeExhale: { soundName: 'stroke', hapticPattern: 'sharp' },
  strokeInhale: null,
};

function getChannelId(soundName: string): string {
  return `breath:${soundName}`;
}

const CHANNEL_IDS = Object.keys(breathCueAssets).map(getChannelId);

/** Marks each phase, as it starts or resumes, with a sound, a haptic and an announcement. */
export function useBreathCues(
  { phase, isPaused, isFinished, pauseSession }: ActiveBreathRun,
  { playsSounds, playsHaptics }: BreathSettings,
): void {
  const { audioPlayer, haptics } = useServices();
  const isFocused = useIsFocused();

  useEffect(() => {
    // A reminder can open a second player, which loads and releases the same channels.
    if (!playsSounds || !isFocused) {
      return undefined;
    }
    for (const [soundName, source] of Object.entries(breathCueAssets)) {
      audioPlayer.load(getChannelId(soundName), {
        source,
        onEvent(event) {
          if (event.type === 'pausedBySystem') {
            pauseSession();
          }
        },
      });
    }
    return () =>
      CHANNEL_IDS.forEach(channelId => audioPlayer.release(channelId));
  }, [audioPlayer, playsSounds, isFocused, pauseSession]);

  const playCue = useEffectEvent(
    ({ kind, label, instruction, stroke }: PlannedPhase) => {
      const cue = CUES[kind];
      if (cue === null) {
        return;
      }
      if (playsSounds) {
        audioPlayer.seek(getChannelId(cue.soundName), 0);
        audioPlayer.play(getChannelId(cue.soundName));
      }
      if (playsHaptics) {
        haptics.playPattern(cue.hapticPattern);
      }
      // Strokes are shorter than their announcement, so a set is announced once.
      if (stroke === null || stroke.number === 1) {
        AccessibilityInfo.announceForAccessibility(`${label}, ${instruction}`);
      }
    },
  );

  useEffect(() => {
    if (isPaused) {
      CHANNEL_IDS.forEach(channelId => audioPlayer.pause(channelId));
    } else if (!isFinished) {
      playCue(phase);
    }
  }, [audioPlayer, phase, isPaused, isFinished]);
}
