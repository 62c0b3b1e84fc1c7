import { SAMPLE_RATE_HZ, toSampleCount, type Signal } from './signal';

/** Direct form I coefficients, normalised to a0 = 1. */
export type Biquad = {
  b0: number;
  b1: number;
  b2: number;
  a1: number;
  a2: number;
};

const WARM_UP_SEC = 0.5;
const SHELF_POLES_HZ = [20, 80, 320, 1280, 5120];
const SHELF_SPACING_OCTAVES = 2;

/** Second-order Butterworth. */
export function createLowPass(cutoffHz: number): Biquad {
  const { a1, a2 } = getButterworthFeedback(cutoffHz);
  const gain = (1 + a1 + a2) / 4;
  return { b0: gain, b1: 2 * gain, b2: gain, a1, a2 };
}

/** Second-order Butterworth. */
export function createHighPass(cutoffHz: number): Biquad {
  const { a1, a2 } = getButterworthFeedback(cutoffHz);
  const gain = (1 - a1 + a2) / 4;
  return { b0: gain, b1: -2 * gain, b2: gain, a1, a2 };
}

/** A cascade of first-order shelves that approximates a slope of 0 to -6 dB per octave. */
export function createSpectralTilt(slopeDbPerOctave: number): Biquad[] {
  const zeroToPoleRatio =
    10 ** ((-slopeDbPerOctave * SHELF_SPACING_OCTAVES) / 20);
  return SHELF_POLES_HZ.map(poleHz => {
    const poleAngle = (2 * Math.PI * poleHz) / SAMPLE_RATE_HZ;
    const zeroAngle = poleAngle * zeroToPoleRatio;
    return {
      b0: 1,
      b1: -Math.exp(-zeroAngle),
      b2: 0,
      a1: -Math.exp(-poleAngle),
      a2: 0,
    };
  });
}

/** Primes the filter state with the end of `input`, so that the output loops without a step. */
export function applyCircularFilter(
  input: Signal,
  { b0, b1, b2, a1, a2 }: Biquad,
): Signal {
  const output = new Float32Array(input.length);
  const warmUpSampleCount = Math.min(toSampleCount(WARM_UP_SEC), input.length);
  let [x1, x2, y1, y2] = [0, 0, 0, 0];
  for (let offset = -warmUpSampleCount; offset < input.length; offset++) {
    const index = (offset + input.length) % input.length;
    const x0 = input[index] ?? 0;
    const y0 = b0 * x0 + b1 * x1 + b2 * x2 - a1 * y1 - a2 * y2;
    output[index] = y0;
    x2 = x1;
    x1 = x0;
    y2 = y1;
    y1 = y0;
  }
  return output;
}

function getButterworthFeedback(cutoffHz: number): Pick<Biquad, 'a1' | 'a2'> {
  const angle = (2 * Math.PI * cutoffHz) / SAMPLE_RATE_HZ;
  const alpha = Math.sin(angle) * Math.SQRT1_2;
  return {
    a1: (-2 * Math.cos(angle)) / (1 + alpha),
    a2: (1 - alpha) / (1 + alpha),
  };
}
