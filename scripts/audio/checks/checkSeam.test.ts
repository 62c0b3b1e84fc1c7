import {
  createSignal,
  getSineSample,
  toSampleCount,
  type Signal,
} from '../signal';
import { checkSeamClick, checkSeamDip, checkSeamStep } from './checkSeam';
import { isWithinLimit } from './measurement';

function createTone(frequencyHz = 200) {
  return createSignal(2, timeSec => 0.5 * getSineSample(frequencyHz, timeSec));
}

function toStereo(signal: Signal) {
  return [signal, signal] as const;
}

describe('checkSeamStep', () => {
  it('passes a loop that is continuous at its seam', () => {
    const loop = createSignal(1, timeSec =>
      Math.cos(2 * Math.PI * 200 * timeSec),
    );

    expect(isWithinLimit(checkSeamStep('loop', toStereo(loop)))).toBe(true);
  });

  it('fails a loop that ends in the middle of a cycle', () => {
    const loop = createTone(200.125);

    expect(isWithinLimit(checkSeamStep('loop', toStereo(loop)))).toBe(false);
  });
});

describe('checkSeamDip', () => {
  it('passes a loop with a constant level', () => {
    expect(isWithinLimit(checkSeamDip('loop', toStereo(createTone())))).toBe(
      true,
    );
  });

  it('measures 20 dB when the last 20 ms have a tenth of the amplitude', () => {
    const loop = createSignal(
      2,
      timeSec => (timeSec < 1.98 ? 1 : 0.1) * getSineSample(200, timeSec),
    );

    expect(checkSeamDip('loop', toStereo(loop)).value).toBeCloseTo(20);
  });

  it.each([0.006, 0.03, 0.8])(
    'fails a loop with a silent gap of %d s at its seam',
    gapSec => {
      const loop = createTone().fill(0, -toSampleCount(gapSec));

      expect(isWithinLimit(checkSeamDip('loop', toStereo(loop)))).toBe(false);
    },
  );

  it('fails a loop with a gap in only one channel', () => {
    const right = createTone().fill(0, 0, 512);

    expect(isWithinLimit(checkSeamDip('loop', [createTone(), right]))).toBe(
      false,
    );
  });

  it('ignores a gap away from the seam', () => {
    const loop = createTone().fill(0, 9600, 10_112);

    expect(isWithinLimit(checkSeamDip('loop', toStereo(loop)))).toBe(true);
  });
});

describe('checkSeamClick', () => {
  it('passes a loud low tone', () => {
    expect(isWithinLimit(checkSeamClick('loop', toStereo(createTone())))).toBe(
      true,
    );
  });

  it('fails an impulse of -40 dBFS at the seam', () => {
    const loop = createTone().fill(0.01, 0, 1);

    expect(isWithinLimit(checkSeamClick('loop', toStereo(loop)))).toBe(false);
  });
});
