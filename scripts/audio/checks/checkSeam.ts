import type { StereoSignal } from '../signal';
import type { Measurement } from './measurement';
import {
  measureSeamClickDbfs,
  measureSeamDipDb,
  measureSeamStepRatio,
} from './seam';

export function checkSeamStep(
  subject: string,
  loop: StereoSignal,
): Measurement {
  return {
    subject,
    metric: 'seam step / 99.9th-percentile step',
    value: Math.max(...loop.map(measureSeamStepRatio)),
    limit: { max: 1 },
  };
}

export function checkSeamDip(subject: string, loop: StereoSignal): Measurement {
  return {
    subject,
    metric: 'seam dip (dB)',
    value: Math.max(...loop.map(measureSeamDipDb)),
    limit: { max: 12 },
  };
}

export function checkSeamClick(
  subject: string,
  loop: StereoSignal,
): Measurement {
  return {
    subject,
    metric: 'seam peak above 6 kHz (dBFS)',
    value: Math.max(...loop.map(measureSeamClickDbfs)),
    limit: { max: -70 },
  };
}
