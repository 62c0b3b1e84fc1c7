import * as v from 'valibot';
import { idSchema, timestampSchema } from './common';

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
});
