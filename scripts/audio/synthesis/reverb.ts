import { mapChannels, toSampleCount, type StereoSignal } from '../signal';
import { getDecayGain } from './envelopes';
import { addSamples, mixLayers } from './mix';
import type { Random } from './random';

type ReverbOptions = {
  rt60Sec: number;
  /** RMS of the reflections relative to the dry sound. */
  wetRatio: number;
};

const REFLECTION_COUNT = 120;
const PRE_DELAY_SEC = 0.02;

/** Sums randomly delayed reflections. The tail wraps to the start, so the result loops. */
export function applyCircularReverb(
  dry: StereoSignal,
  random: Random,
  { rt60Sec, wetRatio }: ReverbOptions,
): StereoSignal {
  const wet = mapChannels(dry, channel => {
    const reflections = new Float32Array(channel.length);
    for (let index = 0; index < REFLECTION_COUNT; index++) {
      const delaySec =
        PRE_DELAY_SEC +
        (rt60Sec * (index + random.drawUniform(0, 1))) / REFLECTION_COUNT;
      addSamples(
        reflections,
        channel,
        getDecayGain(delaySec, rt60Sec),
        toSampleCount(delaySec),
      );
    }
    return reflections;
  });
  return mixLayers([
    { sound: dry, rms: 1 },
    { sound: wet, rms: wetRatio },
  ]);
}
