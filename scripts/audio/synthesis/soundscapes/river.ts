import { SOUNDSCAPE_LOOP_SEC } from '../../../../src/assets/audio/durations';
import {
  createSignal,
  createSilence,
  getSineSample,
  type Signal,
  type StereoSignal,
} from '../../signal';
import { getDecayGain, getFadeGain } from '../envelopes';
import { addEvent, mixLayers } from '../mix';
import { createNoise } from '../noise';
import type { Random } from '../random';

type Bubbles = {
  clustersPerSec: number;
  clusterSize: number;
  lowHz: number;
  highHz: number;
};

const SMALL_BUBBLES: Bubbles = {
  clustersPerSec: 25,
  clusterSize: 14,
  lowHz: 350,
  highHz: 3000,
};
const LARGE_BUBBLES: Bubbles = {
  clustersPerSec: 7,
  clusterSize: 2,
  lowHz: 180,
  highHz: 450,
};
const CLUSTER_SEC = 0.15;
const PITCH_RISE_RATIO = 0.6;

export function synthesizeRiver(random: Random): StereoSignal {
  const flow = createNoise(random, {
    lowHz: 200,
    highHz: 2500,
    slopeDbPerOctave: -4,
  });
  return mixLayers([
    { sound: synthesizeBubbles(random, SMALL_BUBBLES), rms: 1 },
    { sound: synthesizeBubbles(random, LARGE_BUBBLES), rms: 0.3 },
    { sound: flow, rms: 0.5 },
  ]);
}

function synthesizeBubbles(
  random: Random,
  { clustersPerSec, clusterSize, lowHz, highHz }: Bubbles,
): StereoSignal {
  const bubbles = createSilence(SOUNDSCAPE_LOOP_SEC);
  const clusters = Array.from(
    { length: clustersPerSec * SOUNDSCAPE_LOOP_SEC },
    () => ({
      startSec: random.drawUniform(0, SOUNDSCAPE_LOOP_SEC),
      gain: random.drawLogUniform(0.25, 1),
      pan: random.drawUniform(-0.8, 0.8),
    }),
  );
  for (const { startSec, gain, pan } of clusters) {
    for (let index = 0; index < clusterSize; index++) {
      const frequencyHz = random.drawLogUniform(lowHz, highHz);
      const sizeGain = Math.sqrt(lowHz / frequencyHz);
      addEvent(bubbles, createBubble(frequencyHz), {
        startSec: startSec + random.drawUniform(0, CLUSTER_SEC),
        gain: gain * sizeGain * random.drawUniform(0, 1) ** 2,
        pan,
      });
    }
  }
  return bubbles;
}

/** A resonating air bubble: a damped sine whose pitch rises as it nears the surface. */
function createBubble(frequencyHz: number): Signal {
  const dampingPerSec = 0.043 * frequencyHz + 0.0014 * frequencyHz ** 1.5;
  const rt60Sec = (3 * Math.LN10) / dampingPerSec;
  return createSignal(rt60Sec, timeSec => {
    const meanHz =
      frequencyHz * (1 + (PITCH_RISE_RATIO * timeSec) / rt60Sec / 2);
    return (
      getFadeGain(timeSec, 0.001) *
      getDecayGain(timeSec, rt60Sec) *
      getSineSample(meanHz, timeSec)
    );
  });
}
