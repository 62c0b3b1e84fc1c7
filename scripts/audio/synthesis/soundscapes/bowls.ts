import { SOUNDSCAPE_LOOP_SEC } from '../../../../src/assets/audio/durations';
import { createSilence, type StereoSignal } from '../../signal';
import type { Random } from '../random';
import { addBowlStrike } from '../tones';

// Pentatonic pitches, so overlapping strikes are consonant. No two strikes are
// half a loop apart: a second player at that offset would double them.
// The seam falls in the longest decay, where the loop is quietest.
const STRIKES = [
  { startSec: 0.6, frequencyHz: 196, pan: -0.2 },
  { startSec: 7.5, frequencyHz: 293.66, pan: 0.4 },
  { startSec: 15, frequencyHz: 246.94, pan: -0.4 },
  { startSec: 22, frequencyHz: 329.63, pan: 0.3 },
  { startSec: 29, frequencyHz: 220, pan: -0.3 },
  { startSec: 36, frequencyHz: 293.66, pan: 0.4 },
  { startSec: 43.5, frequencyHz: 196, pan: -0.2 },
  { startSec: 51, frequencyHz: 246.94, pan: 0.2 },
];

export function synthesizeBowls(random: Random): StereoSignal {
  const bowls = createSilence(SOUNDSCAPE_LOOP_SEC);
  for (const strike of STRIKES) {
    addBowlStrike(bowls, random, { ...strike, attackSec: 0.06, rt60Sec: 36 });
  }
  return bowls;
}
