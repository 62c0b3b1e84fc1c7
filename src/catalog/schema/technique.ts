import * as v from 'valibot';
import { TEACHING_ILLUSTRATION_IDS } from '../../types/teaching';
import {
  contentItemEntries,
  positiveIntegerSchema,
  textListSchema,
  textSchema,
} from './common';

const phaseTextEntries = {
  /** Such as "Inhale". */
  label: textSchema,
  /** Continues `label`, such as "through the left nostril". */
  instruction: textSchema,
};

const timedPhaseEntries = {
  ...phaseTextEntries,
  durationSec: positiveIntegerSchema,
};

const routeSchema = v.picklist([
  'nose',
  'leftNostril',
  'rightNostril',
  'mouth',
]);

const patternPhaseSchema = v.variant('kind', [
  v.strictObject({
    ...timedPhaseEntries,
    kind: v.literal('inhale'),
    route: routeSchema,
    /** Lung fullness at the end of the phase; below 1 for a partial inhale. */
    endFullness: v.pipe(v.number(), v.gtValue(0), v.maxValue(1)),
  }),
  v.strictObject({
    ...timedPhaseEntries,
    kind: v.literal('exhale'),
    route: routeSchema,
  }),
  v.strictObject({ ...timedPhaseEntries, kind: v.literal('hum') }),
  v.strictObject({ ...timedPhaseEntries, kind: v.literal('hold') }),
  v.strictObject({ ...timedPhaseEntries, kind: v.literal('rest') }),
  v.strictObject({
    ...phaseTextEntries,
    kind: v.literal('strokes'),
    /** One stroke is an exhale of `exhaleMs`, then an inhale of `inhaleMs`. */
    strokeCount: positiveIntegerSchema,
    exhaleMs: positiveIntegerSchema,
    inhaleMs: positiveIntegerSchema,
  }),
]);

export const techniqueSchema = v.strictObject({
  ...contentItemEntries,
  type: v.literal('technique'),
  subtitle: textSchema,
  category: v.picklist(['balancing', 'cooling', 'calming', 'warming']),
  /** Never the daily pick, and its cautions must be acknowledged. */
  isForceful: v.boolean(),
  /** Duration of `defaultRoundCount` rounds without holds. */
  durationSec: positiveIntegerSchema,
  roundChoices: v.pipe(v.array(positiveIntegerSchema), v.nonEmpty()),
  defaultRoundCount: positiveIntegerSchema,
  /** The phases of one round, including its optional holds. */
  pattern: v.pipe(v.array(patternPhaseSchema), v.nonEmpty()),
  steps: textListSchema,
  /** One entry per element of `steps`, at the same index. */
  stepDetails: v.array(
    v.strictObject({
      title: textSchema,
      illustrationId: v.picklist(TEACHING_ILLUSTRATION_IDS),
    }),
  ),
  cautions: textListSchema,
});
