import { triggerPattern, type HapticEvent } from 'react-native-haptic-feedback';
import type { HapticPattern, Haptics } from '../Haptics';

interface PulseSequence {
  /** One per pulse, 0-1. */
  intensities: number[];
  pulseMs: number;
  gapMs: number;
}

// The library's presets are too alike: on Android, 'soft' and 'impactLight' are the same tick.
const PULSE_SEQUENCES: Record<HapticPattern, PulseSequence> = {
  rising: { intensities: [0.3, 0.5, 0.75], pulseMs: 50, gapMs: 90 },
  falling: { intensities: [0.6, 0.3], pulseMs: 180, gapMs: 140 },
  doubleTap: { intensities: [0.5, 0.5], pulseMs: 25, gapMs: 80 },
  sustained: { intensities: [0.35], pulseMs: 900, gapMs: 0 },
  sharp: { intensities: [0.85], pulseMs: 35, gapMs: 0 },
  soft: { intensities: [0.3], pulseMs: 220, gapMs: 0 },
  success: { intensities: [0.5, 0.5, 0.5], pulseMs: 260, gapMs: 200 },
};

function createEvents({
  intensities,
  pulseMs,
  gapMs,
}: PulseSequence): HapticEvent[] {
  return intensities.map((intensity, index) => ({
    // iOS ignores the duration of a transient event.
    type: 'continuous',
    time: index * (pulseMs + gapMs),
    duration: pulseMs,
    intensity,
    sharpness: 0.3,
  }));
}

export const nativeHaptics: Haptics = {
  playPattern(pattern) {
    triggerPattern(createEvents(PULSE_SEQUENCES[pattern]), {
      // Otherwise the library drops every pattern while the ringer is silent.
      ignoreAndroidSystemSettings: true,
    });
  },
};
