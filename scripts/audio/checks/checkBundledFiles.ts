import {
  CLOSING_BELL_SEC,
  INTERVAL_BELL_SEC,
} from '../../../src/assets/audio/durations';
import {
  AUDIBLE_SOUND_NAMES,
  BUNDLED_AUDIO_DIRECTORY,
  TARGET_LUFS,
  getSoundPath,
  type SoundName,
} from '../bundledSounds';
import { probeDurationSec } from '../ffmpeg';
import { checkLoudness } from './checkLoudness';
import { checkTotalSize } from './checkTotalSize';
import { decodeAudio } from './decode';
import { measurePeakDbfs } from './level';
import {
  createToleranceLimit,
  type Limit,
  type Measurement,
} from './measurement';

const MAX_TOTAL_BYTES = 6_000_000;
const BELL_TOLERANCE_SEC = 0.05;
/** Strokes repeat once a second. */
const MAX_STROKE_CUE_SEC = 0.3;
const MAX_SILENCE_DBFS = -90;

export async function checkBundledFiles(): Promise<Measurement[]> {
  const loudnessGroups = await Promise.all(
    AUDIBLE_SOUND_NAMES.map(name =>
      checkLoudness(name, getSoundPath(name), TARGET_LUFS[name]),
    ),
  );
  return [
    checkTotalSize('bundled sounds', BUNDLED_AUDIO_DIRECTORY, MAX_TOTAL_BYTES),
    ...loudnessGroups.flat(),
    await checkDuration(
      'interval_bell',
      createToleranceLimit(INTERVAL_BELL_SEC, BELL_TOLERANCE_SEC),
    ),
    await checkDuration(
      'closing_bell',
      createToleranceLimit(CLOSING_BELL_SEC, BELL_TOLERANCE_SEC),
    ),
    await checkDuration('cue_stroke', { max: MAX_STROKE_CUE_SEC }),
    await checkSilence(),
  ];
}

async function checkDuration(
  name: SoundName,
  limit: Limit,
): Promise<Measurement> {
  const value = await probeDurationSec(getSoundPath(name));
  return { subject: name, metric: 'duration (s)', value, limit };
}

async function checkSilence(): Promise<Measurement> {
  const silence = await decodeAudio(getSoundPath('silence'));
  return {
    subject: 'silence',
    metric: 'peak (dBFS)',
    value: Math.max(...silence.map(measurePeakDbfs)),
    limit: { max: MAX_SILENCE_DBFS },
  };
}
