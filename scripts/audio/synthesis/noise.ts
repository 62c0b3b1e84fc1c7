import { SOUNDSCAPE_LOOP_SEC } from '../../../src/assets/audio/durations';
import { createSignal, type Signal, type StereoSignal } from '../signal';
import {
  applyCircularFilter,
  createHighPass,
  createLowPass,
  createSpectralTilt,
} from '../filters';
import type { Random } from './random';

export type NoiseBand = {
  lowHz: number;
  highHz: number;
  slopeDbPerOctave: number;
};

/** Band-limited noise that loops, with uncorrelated channels and an arbitrary level. */
export function createNoise(
  random: Random,
  { lowHz, highHz, slopeDbPerOctave }: NoiseBand,
  durationSec = SOUNDSCAPE_LOOP_SEC,
): StereoSignal {
  const filters = [
    ...createSpectralTilt(slopeDbPerOctave),
    createHighPass(lowHz),
    createLowPass(highHz),
  ];

  function createChannel(): Signal {
    const whiteNoise = createSignal(durationSec, () =>
      random.drawUniform(-1, 1),
    );
    return filters.reduce(applyCircularFilter, whiteNoise);
  }

  return [createChannel(), createChannel()];
}
