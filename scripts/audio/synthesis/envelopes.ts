import { SOUNDSCAPE_LOOP_SEC } from '../../../src/assets/audio/durations';
import {
  SAMPLE_RATE_HZ,
  getSineSample,
  mapChannels,
  type StereoSignal,
} from '../signal';
import type { Random } from './random';

/** Maps a time to a linear gain. */
export type Envelope = (timeSec: number) => number;

const MODULATION_RATE_RATIOS = [0.4, 0.65, 1, 1.7];

export function applyEnvelope(
  sound: StereoSignal,
  getGain: Envelope,
): StereoSignal {
  return mapChannels(sound, channel =>
    channel.map((sample, index) => sample * getGain(index / SAMPLE_RATE_HZ)),
  );
}

/** Rises from 0 at timeSec = 0 to 1 at fadeSec, along a quarter sine. */
export function getFadeGain(timeSec: number, fadeSec: number): number {
  return timeSec >= fadeSec ? 1 : Math.sin((Math.PI / 2) * (timeSec / fadeSec));
}

/** Falls by 60 dB every rt60Sec. */
export function getDecayGain(timeSec: number, rt60Sec: number): number {
  return Math.exp((-3 * Math.LN10 * timeSec) / rt60Sec);
}

export function applyFades(
  sound: StereoSignal,
  { fadeInSec, fadeOutSec }: { fadeInSec: number; fadeOutSec: number },
): StereoSignal {
  const durationSec = sound[0].length / SAMPLE_RATE_HZ;
  return applyEnvelope(
    sound,
    timeSec =>
      getFadeGain(timeSec, fadeInSec) *
      getFadeGain(durationSec - timeSec, fadeOutSec),
  );
}

/**
 * An irregular gain within ±depthDb. Each component completes a whole number of
 * cycles per loop, so the gain is continuous at the seam.
 */
export function createModulation(
  random: Random,
  { rateHz, depthDb }: { rateHz: number; depthDb: number },
): Envelope {
  const components = MODULATION_RATE_RATIOS.map(ratio => ({
    frequencyHz:
      Math.ceil(ratio * rateHz * SOUNDSCAPE_LOOP_SEC) / SOUNDSCAPE_LOOP_SEC,
    offsetSec: random.drawUniform(0, SOUNDSCAPE_LOOP_SEC),
  }));
  return timeSec => {
    let sum = 0;
    for (const { frequencyHz, offsetSec } of components) {
      sum += getSineSample(frequencyHz, timeSec + offsetSec);
    }
    const gainDb = (depthDb * sum) / components.length;
    return 10 ** (gainDb / 20);
  };
}
