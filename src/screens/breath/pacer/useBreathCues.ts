import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { breathCueAssets } from '../../../assets/audio';
import type {
  BreathPhaseKind,
  BreathPlan,
  PlannedPhase,
} from '../../../domain/breathPlan';
import type { HapticPattern } from '../../../services/Haptics';
import { useServices } from '../../../services/Services';
import type { BreathSettings } from '../../../types/records';
import type { ActiveBreathRun } from './useBreathRun';

type SoundName = keyof typeof breathCueAssets;

interface Cue {
  soundName: SoundName;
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

function getChannelId(soundName: SoundName): string {
  return `breath:${soundName}`;
}

/** Each sound needs its own native player. Any run starts with a rest and can end on a closing exhale. */
function listSoundNames(plan: BreathPlan): SoundName[] {
  const plannedNames = plan.phases.flatMap(
    ({ kind }) => CUES[kind]?.soundName ?? [],
  );
  return [...new Set<SoundName>(['rest', 'exhale', ...plannedNames])];
}

/** Marks each phase, as it starts or resumes, with a sound, a haptic and an announcement. */
export function useBreathCues(
  plan: BreathPlan,
  { phase, isPaused, isFinished, pauseSession }: ActiveBreathRun,
  { playsSounds, playsHaptics }: BreathSettings,
): void {
  const { audioPlayer, haptics } = useServices();
  const isFocused = useIsFocused();
  const soundNames = useMemo(() => listSoundNames(plan), [plan]);

  useEffect(() => {
    // A reminder can open a second player, which loads and releases the same channels.
    if (!playsSounds || !isFocused) {
      return undefined;
    }
    for (const soundName of soundNames) {
      audioPlayer.load(getChannelId(soundName), {
        source: breathCueAssets[soundName],
        onEvent(event) {
          if (event.type === 'pausedBySystem') {
            pauseSession();
          }
        },
      });
    }
    return () =>
      soundNames.forEach(name => audioPlayer.release(getChannelId(name)));
  }, [audioPlayer, soundNames, playsSounds, isFocused, pauseSession]);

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
      soundNames.forEach(name => audioPlayer.pause(getChannelId(name)));
    } else if (!isFinished) {
      playCue(phase);
    }
  }, [audioPlayer, soundNames, phase, isPaused, isFinished]);
}
