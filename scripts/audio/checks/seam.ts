import { measureRms, toSampleCount, type Signal } from '../signal';
import { isolateTreble, measurePeakDbfs, toDecibels } from './level';

const SEAM_RADIUS_SEC = 0.05;
const CONTEXT_RADIUS_SEC = 0.5;
const WINDOW_SEC = 0.005;
const HOP_SEC = 0.0005;
const CLICK_CUTOFF_HZ = 6000;

/** The step from the last sample to the first, over the 99.9th-percentile step inside `loop`. */
export function measureSeamStepRatio(loop: Signal): number {
  const steps = loop.map((sample, index) =>
    Math.abs(sample - (loop.at(index - 1) ?? 0)),
  );
  const seamStep = steps[0] ?? 0;
  return seamStep / getPercentile(steps.subarray(1), 99.9);
}

/** How far the quietest window at the seam is below the median window around it. */
export function measureSeamDipDb(loop: Signal): number {
  const seamLevels = measureWindowLevels(
    sliceAroundSeam(loop, SEAM_RADIUS_SEC),
  );
  const contextLevels = measureWindowLevels(
    sliceAroundSeam(loop, CONTEXT_RADIUS_SEC),
  );
  const minLevel = Math.min(...seamLevels);
  return minLevel === 0
    ? Infinity
    : toDecibels(getPercentile(contextLevels, 50) / minLevel);
}

/** The peak above CLICK_CUTOFF_HZ at the seam. Meaningful only for a loop with no treble. */
export function measureSeamClickDbfs(loop: Signal): number {
  const treble = isolateTreble(loop, CLICK_CUTOFF_HZ);
  return measurePeakDbfs(sliceAroundSeam(treble, SEAM_RADIUS_SEC));
}

/** The end of `loop` followed by its start, as a looping player outputs them. */
function sliceAroundSeam(loop: Signal, radiusSec: number): Signal {
  const sampleCount = toSampleCount(radiusSec);
  return Float32Array.from([
    ...loop.subarray(-sampleCount),
    ...loop.subarray(0, sampleCount),
  ]);
}

function measureWindowLevels(signal: Signal): number[] {
  const windowLength = toSampleCount(WINDOW_SEC);
  const hopLength = toSampleCount(HOP_SEC);
  const levels: number[] = [];
  for (let end = windowLength; end <= signal.length; end += hopLength) {
    levels.push(measureRms([signal.subarray(end - windowLength, end)]));
  }
  return levels;
}

function getPercentile(values: ArrayLike<number>, percentile: number): number {
  const sorted = new Float64Array(values).sort();
  return sorted[Math.floor(((sorted.length - 1) * percentile) / 100)] ?? NaN;
}
