import { SOUNDSCAPE_LOOP_SEC } from '../../../../src/assets/audio/durations';
import { createSilence, type StereoSignal } from '../../signal';
import { applyEnvelope, createModulation } from '../envelopes';
import { addEvent, mixLayers } from '../mix';
import { createNoise } from '../noise';
import type { Random } from '../random';
import { createDecayingTone } from '../tones';

type Drops = {
  ratePerSec: number;
  lowHz: number;
  highHz: number;
  maxRt60Sec: number;
};

const SMALL_DROPS: Drops = {
  ratePerSec: 180,
  lowHz: 1500,
  highHz: 8000,
  maxRt60Sec: 0.02,
};
const LARGE_DROPS: Drops = {
  ratePerSec: 5,
  lowHz: 600,
  highHz: 1800,
  maxRt60Sec: 0.06,
};

export function synthesizeRain(random: Random): StereoSignal {
  const hiss = createNoise(random, {
    lowHz: 500,
    highHz: 9000,
    slopeDbPerOctave: -2.5,
  });
  const rumble = createNoise(random, {
    lowHz: 80,
    highHz: 400,
    slopeDbPerOctave: -3,
  });
  const intensity = createModulation(random, { rateHz: 0.07, depthDb: 3 });
  return mixLayers([
    { sound: applyEnvelope(hiss, intensity), rms: 1 },
    { sound: rumble, rms: 0.2 },
    { sound: synthesizeDrops(random, SMALL_DROPS), rms: 0.5 },
    { sound: synthesizeDrops(random, LARGE_DROPS), rms: 0.15 },
  ]);
}

function synthesizeDrops(
  random: Random,
  { ratePerSec, lowHz, highHz, maxRt60Sec }: Drops,
): StereoSignal {
  const drops = createSilence(SOUNDSCAPE_LOOP_SEC);
  for (let index = 0; index < ratePerSec * SOUNDSCAPE_LOOP_SEC; index++) {
    const drop = createDecayingTone({
      frequencyHz: random.drawLogUniform(lowHz, highHz),
      attackSec: 0.0002,
      rt60Sec: maxRt60Sec * random.drawUniform(0.15, 1),
    });
    addEvent(drops, drop, {
      startSec: random.drawUniform(0, SOUNDSCAPE_LOOP_SEC),
      // Cubed: most drops are distant and few are close.
      gain: random.drawUniform(0, 1) ** 3,
      pan: random.drawUniform(-1, 1),
    });
  }
  return drops;
}
