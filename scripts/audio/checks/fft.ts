export const FRAME_LENGTH = 8192;

type ComplexArray = { real: Float64Array; imaginary: Float64Array };

const TWIDDLE_ANGLES = Float64Array.from(
  { length: FRAME_LENGTH / 2 },
  (_, index) => (-2 * Math.PI * index) / FRAME_LENGTH,
);
const TWIDDLE_COSINES = TWIDDLE_ANGLES.map(Math.cos);
const TWIDDLE_SINES = TWIDDLE_ANGLES.map(Math.sin);

/** The squared magnitude of each bin below the Nyquist frequency, for FRAME_LENGTH samples. */
export function computePowerSpectrum(frame: Float64Array): Float64Array {
  const real = new Float64Array(FRAME_LENGTH);
  const imaginary = new Float64Array(FRAME_LENGTH);
  transformSamples(frame, 0, 1, { real, imaginary }, 0);
  return real
    .subarray(0, FRAME_LENGTH / 2)
    .map((value, bin) => value ** 2 + (imaginary[bin] ?? 0) ** 2);
}

/** Radix-2 Cooley-Tukey transform of every stride-th sample of `input`, from inputIndex on. */
function transformSamples(
  input: Float64Array,
  inputIndex: number,
  stride: number,
  output: ComplexArray,
  outputIndex: number,
): void {
  if (stride === FRAME_LENGTH) {
    output.real[outputIndex] = input[inputIndex] ?? 0;
    return;
  }
  const halfSize = FRAME_LENGTH / stride / 2;
  transformSamples(input, inputIndex, 2 * stride, output, outputIndex);
  transformSamples(
    input,
    inputIndex + stride,
    2 * stride,
    output,
    outputIndex + halfSize,
  );
  for (let bin = 0; bin < halfSize; bin++) {
    const evenIndex = outputIndex + bin;
    applyButterfly(output, evenIndex, evenIndex + halfSize, bin * stride);
  }
}

function applyButterfly(
  { real, imaginary }: ComplexArray,
  evenIndex: number,
  oddIndex: number,
  twiddleIndex: number,
): void {
  const evenReal = real[evenIndex] ?? 0;
  const evenImaginary = imaginary[evenIndex] ?? 0;
  const oddReal = real[oddIndex] ?? 0;
  const oddImaginary = imaginary[oddIndex] ?? 0;
  const cosine = TWIDDLE_COSINES[twiddleIndex] ?? 0;
  const sine = TWIDDLE_SINES[twiddleIndex] ?? 0;
  const rotatedReal = oddReal * cosine - oddImaginary * sine;
  const rotatedImaginary = oddReal * sine + oddImaginary * cosine;
  real[evenIndex] = evenReal + rotatedReal;
  imaginary[evenIndex] = evenImaginary + rotatedImaginary;
  real[oddIndex] = evenReal - rotatedReal;
  imaginary[oddIndex] = evenImaginary - rotatedImaginary;
}
