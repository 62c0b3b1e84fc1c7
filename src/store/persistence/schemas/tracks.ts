import * as v from 'valibot';
import { countSchema, idSchema } from './common';

export const downloadListSchema = v.array(
  v.object({
    contentId: idSchema,
    /** Relative to the download directory, whose iOS path changes between app updates. */
    localUri: v.string(),
    bytes: countSchema,
    status: v.picklist(['queued', 'downloading', 'done', 'failed']),
  }),
);

/** Seconds into each episode, by content id. */
export const episodePositionsSchema = v.record(idSchema, countSchema);
