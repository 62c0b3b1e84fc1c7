export const SAMPLE_RATE_HZ = 48_000;

export type Signal = Float32Array;
export type StereoSignal = readonly [left: Signal, right: Signal];

export function toSampleCount(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE_HZ);
}

export function createSignal(
  durationSec: number,
  getSample: (timeSec: number) => number,
): Signal {
  return new Float32Array(toSampleCount(durationSec)).map((_, index) =>
    getSample(index / SAMPLE_RATE_HZ),
  );
}

export function createSilence(durationSec: number): StereoSignal {
  const sampleCount = toSampleCount(durationSec);
  return [new Float32Array(sampleCount), new Float32Array(sampleCount)];
}

export function mapChannels(
  [left, right]: StereoSignal,
  transformChannel: (channel: Signal) => Signal,
): StereoSignal {
  return [transformChannel(left), transformChannel(right)];
}

export function getSineSample(frequencyHz: number, timeSec: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * timeSec);
}

export function measureRms(channels: readonly Signal[]): number {
  let energy = 0;
  let sampleCount = 0;
  for (const channel of channels) {
    energy += channel.reduce((sum, sample) => sum + sample * sample, 0);
    sampleCount += channel.length;
  }
  return Math.sqrt(energy / sampleCount);
}
