import path from 'node:path';

export const BUNDLED_AUDIO_DIRECTORY = path.resolve(
  __dirname,
  '../../src/assets/audio',
);

/** Integrated loudness by file name. */
export const TARGET_LUFS = {
  ocean: -24,
  rain: -24,
  forest: -24,
  river: -24,
  bowls: -24,
  crickets: -28,
  interval_bell: -20,
  closing_bell: -20,
  cue_inhale: -23,
  cue_hold: -26,
  cue_exhale: -23,
  cue_hum: -23,
  cue_stroke: -28,
  cue_rest: -24,
};

export type AudibleSoundName = keyof typeof TARGET_LUFS;
export type SoundName = AudibleSoundName | 'silence';

export const AUDIBLE_SOUND_NAMES = Object.keys(
  TARGET_LUFS,
) as AudibleSoundName[];

export function getSoundPath(name: SoundName): string {
  return path.join(BUNDLED_AUDIO_DIRECTORY, `${name}.m4a`);
}
