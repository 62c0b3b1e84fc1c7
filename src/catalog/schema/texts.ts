import * as v from 'valibot';
import { CONSTITUTION_IDS, DOSHAS, MOON_PHASES } from '../../types/ayurveda';
import { doshaSchema, idSchema, textListSchema, textSchema } from './common';

const quizQuestionSchema = v.strictObject({
  id: idSchema,
  /** The classical marker, such as "Sleep". */
  topic: textSchema,
  prompt: textSchema,
  hint: textSchema,
  /** In display order. */
  options: v.pipe(
    v.array(
      v.strictObject({
        value: doshaSchema,
        title: textSchema,
        detail: textSchema,
      }),
    ),
    v.length(3),
  ),
});

export const quizSchema = v.strictObject({
  questions: v.pipe(v.array(quizQuestionSchema), v.length(15)),
  tiebreak: quizQuestionSchema,
});

export const doshaTextsSchema = v.strictObject(
  v.entriesFromList(
    DOSHAS,
    v.strictObject({
      name: textSchema,
      /** Such as "Fire and water". */
      elements: textSchema,
      /** What suits the hours of the day that this dosha governs. */
      daytimeAdvice: textSchema,
      nighttimeAdvice: textSchema,
    }),
  ),
);

export const constitutionTextsSchema = v.strictObject(
  v.entriesFromList(
    CONSTITUTION_IDS,
    v.strictObject({
      tagline: textSchema,
      description: textSchema,
      inBalance: textSchema,
      underStrain: textSchema,
      tips: v.pipe(textListSchema, v.length(3)),
    }),
  ),
);

export const moonTextsSchema = v.strictObject(
  v.entriesFromList(
    MOON_PHASES,
    v.strictObject({ name: textSchema, description: textSchema }),
  ),
);

export const reflectionPromptsSchema = v.pipe(textListSchema, v.minLength(30));
