import type { BundledAudio } from '../../types/audio';
import type { SoundscapeId } from '../../types/scene';
import bowls from './bowls.m4a';
import closing from './closing_bell.m4a';
import crickets from './crickets.m4a';
import exhale from './cue_exhale.m4a';
import hold from './cue_hold.m4a';
import hum from './cue_hum.m4a';
import inhale from './cue_inhale.m4a';
import rest from './cue_rest.m4a';
import stroke from './cue_stroke.m4a';
import forest from './forest.m4a';
import interval from './interval_bell.m4a';
import ocean from './ocean.m4a';
import rain from './rain.m4a';
import river from './river.m4a';
import silence from './silence.m4a';

export const soundscapeAssets: Record<SoundscapeId, BundledAudio> = {
  ocean,
  rain,
  forest,
  river,
  bowls,
  crickets,
};

export const bellAssets = { interval, closing };

export const breathCueAssets = { inhale, hold, exhale, hum, stroke, rest };

/** Looped by a timer without a soundscape: iOS suspends an app that plays nothing. */
export const silenceAsset: BundledAudio = silence;
