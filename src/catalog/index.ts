import type {
  CheckinQuestion,
  CheckinSuggestion,
  ConstitutionTexts,
  ContentItem,
  DoshaTexts,
  MoonTexts,
  Quiz,
  SeasonTexts,
  Source,
} from '../types/content';
import checkinQuestions from './data/checkinQuestions.json';
import checkinSuggestions from './data/checkinSuggestions.json';
import constitutionTexts from './data/constitutionTexts.json';
import doshaTexts from './data/doshaTexts.json';
import episodes from './data/episodes.json';
import guideChapters from './data/guideChapters.json';
import herbs from './data/herbs.json';
import meditations from './data/meditations.json';
import moonTexts from './data/moonTexts.json';
import quiz from './data/quiz.json';
import recipes from './data/recipes.json';
import reflectionPrompts from './data/reflectionPrompts.json';
import seasonPractices from './data/seasonPractices.json';
import seasonTexts from './data/seasonTexts.json';
import soundscapes from './data/soundscapes.json';
import sources from './data/sources.json';
import techniques from './data/techniques.json';
import versionFile from './data/version.json';
import wisdom from './data/wisdom.json';

// TypeScript widens JSON string literals, hence the assertions. The catalog
// tests validate each file against its schema, so launch does not have to.
export const catalog = {
  version: versionFile.version,
  items: [
    ...techniques,
    ...meditations,
    ...recipes,
    ...herbs,
    ...wisdom,
    ...seasonPractices,
    ...episodes,
    ...guideChapters,
    ...soundscapes,
  ] as ContentItem[],
  quiz: quiz as Quiz,
  checkinQuestions: checkinQuestions as CheckinQuestion[],
  checkinSuggestions: checkinSuggestions as CheckinSuggestion[],
  doshaTexts: doshaTexts as DoshaTexts,
  constitutionTexts: constitutionTexts as ConstitutionTexts,
  seasonTexts: seasonTexts as SeasonTexts,
  moonTexts: moonTexts as MoonTexts,
  reflectionPrompts: reflectionPrompts as string[],
  sources: sources as Source[],
};
