import * as v from 'valibot';
import {
  MAX_DURATION_MIN,
  MAX_INTERVAL_MIN,
} from '../../../domain/bellSchedule';
import { SOUNDSCAPE_IDS } from '../../../types/scene';

const minutesSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

export const timerSettingsSchema = v.object({
  durationMin: v.pipe(minutesSchema, v.maxValue(MAX_DURATION_MIN)),
  soundscapeId: v.nullable(v.picklist(SOUNDSCAPE_IDS)),
  /** null turns the interval bell off. */
  intervalMin: v.nullable(v.pipe(minutesSchema, v.maxValue(MAX_INTERVAL_MIN))),
  hasClosingBell: v.boolean(),
  volume: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
});
