export type Random = {
  /** Uniform between min and max. */
  drawUniform(min: number, max: number): number;
  /** Uniform on a logarithmic scale: every octave is equally likely. */
  drawLogUniform(min: number, max: number): number;
  /** Includes both min and max. */
  drawInteger(min: number, max: number): number;
};

const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

/** A Park-Miller generator. `seed` is an integer from 1 to MODULUS - 1. */
export function createRandom(seed: number): Random {
  let state = seed;

  function drawUniform(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (max - min) * (state / MODULUS);
  }

  return {
    drawUniform,
    drawLogUniform: (min, max) => min * (max / min) ** drawUniform(0, 1),
    drawInteger: (min, max) => Math.floor(drawUniform(min, max + 1)),
  };
}
