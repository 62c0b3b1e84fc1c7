import { SOUNDSCAPE_LOOP_SEC } from '../../../../src/assets/audio/durations';
import type { StereoSignal } from '../../signal';
import { applyEnvelope, getFadeGain } from '../envelopes';
import { mixLayers } from '../mix';
import { createNoise, type NoiseBand } from '../noise';
import type { Random } from '../random';

type Wave = { startSec: number; gain: number };

type WaveEnvelope = {
  delaySec: number;
  attackSec: number;
  /** Time constant of the exponential decay. */
  decaySec: number;
  /** Gain between waves. */
  floor: number;
};

const WAVE_COUNT = 7;

/** The swell, the break and the foam: each starts later and is higher than the last. */
const WAVE_LAYERS: { band: NoiseBand; envelope: WaveEnvelope; rms: number }[] =
  [
    {
      band: { lowHz: 60, highHz: 600, slopeDbPerOctave: -4 },
      envelope: { delaySec: 0, attackSec: 2.8, decaySec: 2.2, floor: 0.25 },
      rms: 1,
    },
    {
      band: { lowHz: 300, highHz: 3500, slopeDbPerOctave: -4 },
      envelope: { delaySec: 1.8, attackSec: 1.2, decaySec: 1.8, floor: 0.05 },
      rms: 0.6,
    },
    {
      band: { lowHz: 2000, highHz: 8000, slopeDbPerOctave: -3 },
      envelope: { delaySec: 2.6, attackSec: 1.6, decaySec: 2.6, floor: 0.03 },
      rms: 0.22,
    },
  ];

export function synthesizeOcean(random: Random): StereoSignal {
  const waves = Array.from({ length: WAVE_COUNT }, (_, index) => ({
    startSec:
      (index * SOUNDSCAPE_LOOP_SEC) / WAVE_COUNT + random.drawUniform(0, 1.8),
    gain: random.drawUniform(0.65, 1),
  }));
  return mixLayers(
    WAVE_LAYERS.map(({ band, envelope, rms }) => ({
      sound: applyEnvelope(createNoise(random, band), timeSec =>
        sumWaveGains(waves, envelope, timeSec),
      ),
      rms,
    })),
  );
}

function sumWaveGains(
  waves: readonly Wave[],
  { delaySec, attackSec, decaySec, floor }: WaveEnvelope,
  timeSec: number,
): number {
  let sum = floor;
  for (const { startSec, gain } of waves) {
    const elapsedSec =
      (timeSec - startSec - delaySec + SOUNDSCAPE_LOOP_SEC) %
      SOUNDSCAPE_LOOP_SEC;
    const attackGain = getFadeGain(elapsedSec, attackSec) ** 2;
    const decayGain = Math.exp(-Math.max(0, elapsedSec - attackSec) / decaySec);
    sum += gain * attackGain * decayGain;
  }
  return sum;
}
