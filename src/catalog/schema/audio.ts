import * as v from 'valibot';
import {
  EPISODE_SCENES,
  MEDITATION_SCENES,
  SOUNDSCAPE_IDS,
} from '../../types/scene';
import {
  contentItemEntries,
  positiveIntegerSchema,
  textListSchema,
  textSchema,
} from './common';

const trackEntries = {
  ...contentItemEntries,
  subtitle: textSchema,
  audioPath: textSchema,
  durationSec: positiveIntegerSchema,
  audioBytes: positiveIntegerSchema,
  /** The spoken text, one string per paragraph. */
  transcript: textListSchema,
};

export const meditationSchema = v.strictObject({
  ...trackEntries,
  type: v.literal('meditation'),
  /** The kind of practice, such as "Body scan". */
  practice: textSchema,
  scene: v.picklist(MEDITATION_SCENES),
});

export const episodeSchema = v.strictObject({
  ...trackEntries,
  type: v.literal('episode'),
  scene: v.picklist(EPISODE_SCENES),
});

export const soundscapeSchema = v.strictObject({
  ...contentItemEntries,
  type: v.literal('soundscape'),
  id: v.picklist(SOUNDSCAPE_IDS),
});
