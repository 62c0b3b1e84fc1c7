import type { InferOutput } from 'valibot';
import type {
  episodeSchema,
  meditationSchema,
  soundscapeSchema,
} from '../catalog/schema/audio';
import type {
  checkinQuestionSchema,
  checkinSuggestionSchema,
} from '../catalog/schema/checkin';
import type { guideChapterSchema } from '../catalog/schema/guideChapter';
import type { herbSchema, sourceSchema } from '../catalog/schema/herb';
import type { recipeSchema } from '../catalog/schema/recipe';
import type {
  seasonPracticeSchema,
  seasonTextsSchema,
} from '../catalog/schema/season';
import type { techniqueSchema } from '../catalog/schema/technique';
import type {
  constitutionTextsSchema,
  doshaTextsSchema,
  moonTextsSchema,
  quizSchema,
} from '../catalog/schema/texts';
import type { wisdomSchema } from '../catalog/schema/wisdom';

export type Technique = InferOutput<typeof techniqueSchema>;
export type Meditation = InferOutput<typeof meditationSchema>;
export type Recipe = InferOutput<typeof recipeSchema>;
export type Herb = InferOutput<typeof herbSchema>;
export type Wisdom = InferOutput<typeof wisdomSchema>;
export type SeasonPractice = InferOutput<typeof seasonPracticeSchema>;
export type Episode = InferOutput<typeof episodeSchema>;
export type GuideChapter = InferOutput<typeof guideChapterSchema>;
export type Soundscape = InferOutput<typeof soundscapeSchema>;

export type ContentItem =
  | Technique
  | Meditation
  | Recipe
  | Herb
  | Wisdom
  | SeasonPractice
  | Episode
  | GuideChapter
  | Soundscape;
export type ContentType = ContentItem['type'];
export type ContentOfType<Type extends ContentType> = Extract<
  ContentItem,
  { type: Type }
>;

/** An item with a spoken audio file. */
export type Track = Meditation | Episode;

export type Source = InferOutput<typeof sourceSchema>;
export type Quiz = InferOutput<typeof quizSchema>;
export type CheckinQuestion = InferOutput<typeof checkinQuestionSchema>;
export type CheckinSuggestion = InferOutput<typeof checkinSuggestionSchema>;
export type DoshaTexts = InferOutput<typeof doshaTextsSchema>;
export type ConstitutionTexts = InferOutput<typeof constitutionTextsSchema>;
export type SeasonTexts = InferOutput<typeof seasonTextsSchema>;
export type MoonTexts = InferOutput<typeof moonTextsSchema>;
