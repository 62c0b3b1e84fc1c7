import type { StereoSignal } from '../../signal';
import { applyEnvelope, createModulation } from '../envelopes';
import { mixLayers } from '../mix';
import { createNoise } from '../noise';
import type { Random } from '../random';
import { applyCircularReverb } from '../reverb';
import { synthesizeBirds } from './birds';

export function synthesizeForest(random: Random): StereoSignal {
  const wind = createNoise(random, {
    lowHz: 100,
    highHz: 700,
    slopeDbPerOctave: -4,
  });
  const leaves = createNoise(random, {
    lowHz: 1500,
    highHz: 7000,
    slopeDbPerOctave: -2,
  });
  const gusts = createModulation(random, { rateHz: 0.12, depthDb: 7 });
  const birds = applyCircularReverb(synthesizeBirds(random), random, {
    rt60Sec: 1.4,
    wetRatio: 0.5,
  });
  return mixLayers([
    { sound: applyEnvelope(wind, gusts), rms: 1 },
    { sound: applyEnvelope(leaves, gusts), rms: 0.25 },
    { sound: birds, rms: 0.8 },
  ]);
}
