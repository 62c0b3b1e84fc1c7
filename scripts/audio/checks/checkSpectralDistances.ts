import type { Measurement } from './measurement';
import { measureSpectralDistanceDb, type Spectrum } from './spectrum';

export type NamedSpectrum = { name: string; spectrum: Spectrum };

const MIN_SPECTRAL_DISTANCE_DB = 3;

/** One measurement for each unordered pair. */
export function checkSpectralDistances(
  spectra: readonly NamedSpectrum[],
): Measurement[] {
  return spectra.flatMap((first, index) =>
    spectra.slice(index + 1).map(second => ({
      subject: `${first.name} / ${second.name}`,
      metric: 'spectral distance (dB)',
      value: measureSpectralDistanceDb(first.spectrum, second.spectrum),
      limit: { min: MIN_SPECTRAL_DISTANCE_DB },
    })),
  );
}
