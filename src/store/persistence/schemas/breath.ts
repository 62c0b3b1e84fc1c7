import * as v from 'valibot';
import { countSchema, idSchema, timestampSchema } from './common';

export const techniqueProgressListSchema = v.array(
  v.object({
    techniqueId: idSchema,
    taughtAt: v.nullable(timestampSchema),
    cautionsAcknowledgedAt: v.nullable(timestampSchema),
  }),
);

export const breathSettingsSchema = v.object({
  includesHolds: v.boolean(),
  playsSounds: v.boolean(),
  playsHaptics: v.boolean(),
  roundCountsByTechniqueId: v.optional(v.record(idSchema, countSchema)),
});
