import {
  measureRms,
  toSampleCount,
  type Signal,
  type StereoSignal,
} from '../signal';

export type Layer = {
  sound: StereoSignal;
  /** RMS amplitude in the mix, whatever the level of `sound`. */
  rms: number;
};

export type EventOptions = {
  startSec: number;
  gain?: number;
  /** From -1 (left) to 1 (right). */
  pan?: number;
};

/** Pans the mono `event` at constant power and adds it to `target` in place. */
export function addEvent(
  target: StereoSignal,
  event: Signal,
  { startSec, gain = 1, pan = 0 }: EventOptions,
): void {
  const startIndex = toSampleCount(startSec);
  const panAngle = ((pan + 1) * Math.PI) / 4;
  addSamples(target[0], event, gain * Math.cos(panAngle), startIndex);
  addSamples(target[1], event, gain * Math.sin(panAngle), startIndex);
}

export function mixLayers(layers: readonly Layer[]): StereoSignal {
  const sampleCount = Math.max(...layers.map(({ sound }) => sound[0].length));
  const left = new Float32Array(sampleCount);
  const right = new Float32Array(sampleCount);
  for (const { sound, rms } of layers) {
    const gain = rms / measureRms(sound);
    addSamples(left, sound[0], gain);
    addSamples(right, sound[1], gain);
  }
  return [left, right];
}

/** Adds `source` to `target` in place. Samples past the end wrap to the start. */
export function addSamples(
  target: Signal,
  source: Signal,
  gain: number,
  startIndex = 0,
): void {
  for (let offset = 0; offset < source.length; offset++) {
    const index = (startIndex + offset) % target.length;
    target[index] = (target[index] ?? 0) + gain * (source[offset] ?? 0);
  }
}
