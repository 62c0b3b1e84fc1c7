import {
  CLOSING_BELL_SEC,
  INTERVAL_BELL_SEC,
} from '../../../src/assets/audio/durations';
import { createSilence, type StereoSignal } from '../signal';
import type { Random } from './random';
import { addBowlStrike } from './tones';

const INTERVAL_BELL_HZ = 523;
const CLOSING_BELL_HZ = 262;

export function synthesizeIntervalBell(random: Random): StereoSignal {
  return synthesizeBell(random, INTERVAL_BELL_HZ, INTERVAL_BELL_SEC);
}

export function synthesizeClosingBell(random: Random): StereoSignal {
  return synthesizeBell(random, CLOSING_BELL_HZ, CLOSING_BELL_SEC);
}

function synthesizeBell(
  random: Random,
  frequencyHz: number,
  durationSec: number,
): StereoSignal {
  const bell = createSilence(durationSec);
  addBowlStrike(bell, random, {
    frequencyHz,
    attackSec: 0.004,
    rt60Sec: durationSec,
    startSec: 0,
    pan: 0.1,
  });
  return bell;
}
