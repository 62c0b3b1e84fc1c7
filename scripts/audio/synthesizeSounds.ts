import {
  AUDIBLE_SOUND_NAMES,
  TARGET_LUFS,
  getSoundPath,
  type AudibleSoundName,
} from './bundledSounds';
import type { StereoSignal } from './signal';
import {
  synthesizeClosingBell,
  synthesizeIntervalBell,
} from './synthesis/bells';
import {
  synthesizeExhaleCue,
  synthesizeHoldCue,
  synthesizeHumCue,
  synthesizeInhaleCue,
  synthesizeRestCue,
  synthesizeStrokeCue,
} from './synthesis/breathCues';
import { encodeSilence, encodeSound } from './synthesis/encode';
import { createRandom, type Random } from './synthesis/random';
import { synthesizeBowls } from './synthesis/soundscapes/bowls';
import { synthesizeCrickets } from './synthesis/soundscapes/crickets';
import { synthesizeForest } from './synthesis/soundscapes/forest';
import { synthesizeOcean } from './synthesis/soundscapes/ocean';
import { synthesizeRain } from './synthesis/soundscapes/rain';
import { synthesizeRiver } from './synthesis/soundscapes/river';

const SEED = 108_108;
/** A whole number of AAC frames, like the soundscapes. */
const SILENCE_LOOP_SEC = 8;

const SYNTHESIZERS: Record<AudibleSoundName, (random: Random) => StereoSignal> =
  {
    ocean: synthesizeOcean,
    rain: synthesizeRain,
    forest: synthesizeForest,
    river: synthesizeRiver,
    bowls: synthesizeBowls,
    crickets: synthesizeCrickets,
    interval_bell: synthesizeIntervalBell,
    closing_bell: synthesizeClosingBell,
    cue_inhale: synthesizeInhaleCue,
    cue_hold: synthesizeHoldCue,
    cue_exhale: synthesizeExhaleCue,
    cue_hum: synthesizeHumCue,
    cue_stroke: synthesizeStrokeCue,
    cue_rest: synthesizeRestCue,
  };

async function synthesizeSounds(): Promise<void> {
  for (const name of AUDIBLE_SOUND_NAMES) {
    // One generator per sound, so that editing one leaves the other files byte-identical.
    const sound = SYNTHESIZERS[name](createRandom(SEED));
    await encodeSound(sound, TARGET_LUFS[name], getSoundPath(name));
    console.log(`Wrote ${name}.m4a`);
  }
  await encodeSilence(SILENCE_LOOP_SEC, getSoundPath('silence'));
  console.log('Wrote silence.m4a');
}

synthesizeSounds().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
