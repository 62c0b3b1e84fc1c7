import { SOUNDSCAPE_LOOP_SEC } from '../../../../src/assets/audio/durations';
import { createSilence, getSineSample, type StereoSignal } from '../../signal';
import { applyEnvelope, createModulation } from '../envelopes';
import { addEvent, mixLayers } from '../mix';
import { createNoise } from '../noise';
import type { Random } from '../random';
import { createSweep } from '../tones';

type Cricket = { frequencyHz: number; gainDb: number; pan: number };

const CRICKETS: Cricket[] = [
  { frequencyHz: 4250, gainDb: 0, pan: -0.3 },
  { frequencyHz: 3900, gainDb: -3, pan: 0.5 },
  { frequencyHz: 4600, gainDb: -6, pan: 0.1 },
  { frequencyHz: 4080, gainDb: -9, pan: -0.8 },
  { frequencyHz: 4800, gainDb: -12, pan: 0.8 },
  { frequencyHz: 4430, gainDb: -15, pan: -0.6 },
  { frequencyHz: 5000, gainDb: -18, pan: 0.3 },
];
const PULSE_SEC = 0.018;
const PULSE_INTERVAL_SEC = 0.033;
const CHORUS_HZ = 2900;

export function synthesizeCrickets(random: Random): StereoSignal {
  const chirps = createSilence(SOUNDSCAPE_LOOP_SEC);
  for (const cricket of CRICKETS) {
    addChirps(chirps, random, cricket);
  }
  const wind = createNoise(random, {
    lowHz: 120,
    highHz: 900,
    slopeDbPerOctave: -4,
  });
  return mixLayers([
    { sound: chirps, rms: 1 },
    { sound: synthesizeChorus(random), rms: 0.35 },
    { sound: wind, rms: 0.35 },
  ]);
}

function addChirps(
  target: StereoSignal,
  random: Random,
  { frequencyHz, gainDb, pan }: Cricket,
): void {
  // A whole number of chirps per loop keeps the rhythm regular across the seam.
  const chirpCount = Math.round(
    random.drawUniform(1.5, 2.8) * SOUNDSCAPE_LOOP_SEC,
  );
  const pulseCount = random.drawInteger(3, 5);
  const offsetSec = random.drawUniform(0, 1);
  const pulse = createSweep({
    startHz: frequencyHz * 1.02,
    endHz: frequencyHz * 0.98,
    durationSec: PULSE_SEC,
  });
  const getModulationGain = createModulation(random, {
    rateHz: 0.05,
    depthDb: 6,
  });
  for (let chirpIndex = 0; chirpIndex < chirpCount; chirpIndex++) {
    const chirpStartSec =
      ((chirpIndex + random.drawUniform(0, 0.08)) * SOUNDSCAPE_LOOP_SEC) /
        chirpCount +
      offsetSec;
    const gain = 10 ** (gainDb / 20) * getModulationGain(chirpStartSec);
    for (let pulseIndex = 0; pulseIndex < pulseCount; pulseIndex++) {
      const startSec = chirpStartSec + pulseIndex * PULSE_INTERVAL_SEC;
      addEvent(target, pulse, { startSec, gain, pan });
    }
  }
}

/** Ring modulation shifts low-frequency noise to a narrow band around CHORUS_HZ. */
function synthesizeChorus(random: Random): StereoSignal {
  const noise = createNoise(random, {
    lowHz: 10,
    highHz: 160,
    slopeDbPerOctave: 0,
  });
  return applyEnvelope(noise, timeSec => getSineSample(CHORUS_HZ, timeSec));
}
