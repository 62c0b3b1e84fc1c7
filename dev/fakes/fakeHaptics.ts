import type { HapticPattern, Haptics } from '../../src/services/Haptics';

export interface FakeHaptics extends Haptics {
  playedPatterns: HapticPattern[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedPatterns: HapticPattern[] = [];
  return {
    playedPatterns,
    playPattern: pattern => playedPatterns.push(pattern),
  };
}
