import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { bellAssets } from '../../assets/audio';
import { useServices } from '../../services/Services';
import type { BreathSettings } from '../../types/records';

interface Props {
  settings: BreathSettings;
}

const CHANNEL_ID = 'breath:complete';
/** The bell is mastered louder than the breath cues. */
const BELL_VOLUME = 0.5;

/** On mounting, signals the end of the session to a user whose eyes are closed. */
export function CompletionCue({
  settings: { playsSounds, playsHaptics },
}: Props): null {
  const { audioPlayer, haptics } = useServices();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility('Session complete');
    if (playsHaptics) {
      haptics.playPattern('success');
    }
    if (playsSounds) {
      audioPlayer.load(CHANNEL_ID, { source: bellAssets.interval });
      audioPlayer.setVolume(CHANNEL_ID, BELL_VOLUME);
      audioPlayer.play(CHANNEL_ID);
    }
    return () => {
      audioPlayer.release(CHANNEL_ID);
    };
  }, [audioPlayer, haptics, playsSounds, playsHaptics]);
  return null;
}
