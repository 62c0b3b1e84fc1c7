import {
  AUDIBLE_SOUND_NAMES,
  getSoundPath,
  type SoundName,
} from '../bundledSounds';
import { checkSpectralDistances } from './checkSpectralDistances';
import { decodeAudio } from './decode';
import type { Limit, Measurement } from './measurement';
import { measurePitchChangeSemitones, measureSpectrum } from './spectrum';

const CUE_NAMES = AUDIBLE_SOUND_NAMES.filter(name => name.startsWith('cue_'));
const FIRST_NOTE_SEC = 0.15;
const MIN_PITCH_CHANGE_SEMITONES = 3;

export async function checkBreathCues(): Promise<Measurement[]> {
  const spectra = await Promise.all(
    CUE_NAMES.map(async name => ({
      name,
      spectrum: measureSpectrum(await decodeAudio(getSoundPath(name))),
    })),
  );
  return [
    await checkPitchChange('cue_inhale', { min: MIN_PITCH_CHANGE_SEMITONES }),
    await checkPitchChange('cue_exhale', { max: -MIN_PITCH_CHANGE_SEMITONES }),
    ...checkSpectralDistances(spectra),
  ];
}

async function checkPitchChange(
  name: SoundName,
  limit: Limit,
): Promise<Measurement> {
  const [left] = await decodeAudio(getSoundPath(name));
  return {
    subject: name,
    metric: 'pitch change (semitones)',
    value: measurePitchChangeSemitones(left, FIRST_NOTE_SEC),
    limit,
  };
}
