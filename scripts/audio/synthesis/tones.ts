import {
  createSignal,
  getSineSample,
  type Signal,
  type StereoSignal,
} from '../signal';
import { getDecayGain, getFadeGain } from './envelopes';
import { addEvent } from './mix';
import type { Random } from './random';

type Sweep = { startHz: number; endHz: number; durationSec: number };

type DecayingTone = { frequencyHz: number; attackSec: number; rt60Sec: number };

type BowlStrike = DecayingTone & { startSec: number; pan: number };

/** The inharmonic modes of a struck metal bowl. */
const BOWL_PARTIALS = [
  { ratio: 1, gain: 1 },
  { ratio: 2.77, gain: 0.5 },
  { ratio: 5.18, gain: 0.2 },
  { ratio: 8.16, gain: 0.07 },
  { ratio: 11.66, gain: 0.02 },
];

/** A linear frequency sweep under a Hann window. */
export function createSweep({ startHz, endHz, durationSec }: Sweep): Signal {
  return createSignal(durationSec, timeSec => {
    const progress = timeSec / durationSec;
    const meanHz = startHz + ((endHz - startHz) * progress) / 2;
    return Math.sin(Math.PI * progress) ** 2 * getSineSample(meanHz, timeSec);
  });
}

/** A sine that lasts rt60Sec. */
export function createDecayingTone({
  frequencyHz,
  attackSec,
  rt60Sec,
}: DecayingTone): Signal {
  return createSignal(
    rt60Sec,
    timeSec =>
      getFadeGain(timeSec, attackSec) *
      getDecayGain(timeSec, rt60Sec) *
      // Truncation at -60 dB would leave a click.
      getFadeGain(rt60Sec - timeSec, rt60Sec / 10) *
      getSineSample(frequencyHz, timeSec),
  );
}

/** Each partial has a slightly detuned copy, which produces the slow beating of a bowl. */
export function addBowlStrike(
  target: StereoSignal,
  random: Random,
  { frequencyHz, attackSec, rt60Sec, startSec, pan }: BowlStrike,
): void {
  for (const { ratio, gain } of BOWL_PARTIALS) {
    const partial = {
      frequencyHz: frequencyHz * ratio,
      attackSec,
      rt60Sec: rt60Sec / ratio ** 0.6,
    };
    const detunedPartial = {
      ...partial,
      frequencyHz: partial.frequencyHz + random.drawUniform(0.5, 2.5),
    };
    addEvent(target, createDecayingTone(partial), { startSec, gain, pan });
    addEvent(target, createDecayingTone(detunedPartial), {
      startSec,
      gain: gain / 2,
      pan: -pan,
    });
  }
}
