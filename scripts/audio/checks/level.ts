import { applyCircularFilter, createHighPass } from '../filters';
import type { Signal } from '../signal';

/** 48 dB per octave, so that loud tones below the cutoff do not mask a click. */
const HIGH_PASS_STAGE_COUNT = 4;

export function toDecibels(amplitudeRatio: number): number {
  return 20 * Math.log10(amplitudeRatio);
}

export function measurePeakDbfs(signal: Signal): number {
  return toDecibels(
    signal.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
  );
}

export function isolateTreble(loop: Signal, cutoffHz: number): Signal {
  const stages = Array.from({ length: HIGH_PASS_STAGE_COUNT }, () =>
    createHighPass(cutoffHz),
  );
  return stages.reduce(applyCircularFilter, loop);
}
