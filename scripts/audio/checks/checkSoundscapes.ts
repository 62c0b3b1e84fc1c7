import { SOUNDSCAPE_LOOP_SEC } from '../../../src/assets/audio/durations';
import { SOUNDSCAPE_IDS, type SoundscapeId } from '../../../src/types/scene';
import { getSoundPath } from '../bundledSounds';
import { toSampleCount, type StereoSignal } from '../signal';
import { checkSeamClick, checkSeamDip, checkSeamStep } from './checkSeam';
import {
  checkSpectralDistances,
  type NamedSpectrum,
} from './checkSpectralDistances';
import { decodeAudio } from './decode';
import { isolateTreble, measurePeakDbfs } from './level';
import {
  createExactLimit,
  createToleranceLimit,
  type Measurement,
} from './measurement';
import { measureCentroidHz, measureSpectrum } from './spectrum';

const EXPECTED_CENTROID_HZ: Record<SoundscapeId, number> = {
  bowls: 325,
  ocean: 613,
  river: 656,
  forest: 1498,
  rain: 3808,
  crickets: 4187,
};
const CENTROID_TOLERANCE_RATIO = 0.25;

export async function checkSoundscapes(): Promise<Measurement[]> {
  const measurements: Measurement[] = [];
  const spectra: NamedSpectrum[] = [];
  for (const name of SOUNDSCAPE_IDS) {
    const loop = await decodeAudio(getSoundPath(name));
    const spectrum = measureSpectrum(loop);
    const expectedHz = EXPECTED_CENTROID_HZ[name];
    spectra.push({ name, spectrum });
    measurements.push(
      {
        subject: name,
        metric: 'length (samples)',
        value: loop[0].length,
        limit: createExactLimit(toSampleCount(SOUNDSCAPE_LOOP_SEC)),
      },
      {
        subject: name,
        metric: 'power centroid (Hz)',
        value: measureCentroidHz(spectrum),
        limit: createToleranceLimit(
          expectedHz,
          expectedHz * CENTROID_TOLERANCE_RATIO,
        ),
      },
      checkSeamStep(name, loop),
      checkSeamDip(name, loop),
    );
    // A click is measurable only in a band where the loop itself is silent.
    if (name === 'bowls') {
      measurements.push(checkSeamClick(name, loop));
    }
    if (name === 'bowls' || name === 'crickets') {
      measurements.push(checkEncoderClicks(name, loop));
    }
  }
  return [...measurements, ...checkSpectralDistances(spectra)];
}

function checkEncoderClicks(subject: string, loop: StereoSignal): Measurement {
  const peaksDbfs = loop.map(channel =>
    measurePeakDbfs(isolateTreble(channel, 10_000)),
  );
  return {
    subject,
    metric: 'peak above 10 kHz (dBFS)',
    value: Math.max(...peaksDbfs),
    limit: { max: -50 },
  };
}
