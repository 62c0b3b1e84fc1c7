import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EntryTarget } from '../domain/journalDraft';
import type { Constitution } from '../domain/quiz';
import type { Dosha, TimeOfDay } from './ayurveda';
import type { SoundscapeId } from './scene';

type PracticeSection = 'pranayama' | 'timer' | 'guided';

export type TabParamList = {
  /** `moment` names the ritual card that a reminder opened. */
  Today: { moment?: TimeOfDay } | undefined;
  /** `soundscapeId` is selected in the timer's setup. */
  Practice:
    { section?: PracticeSection; soundscapeId?: SoundscapeId } | undefined;
  Seasons: undefined;
  Journal: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Quiz: undefined;
  QuizResult: { answers: Dosha[]; tiebreakDosha: Dosha | null };
  Constitution: { constitution: Constitution };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  WhyToday: undefined;
  ShoppingList: undefined;
  Checkin: undefined;
  CheckinQuestions: undefined;
  CheckinResult: { checkinId: string };
  CheckinHistory: undefined;
  /** `destination` opens once the purchase completes. */
  Unlock: { destination: Destination } | undefined;
  BreathPlayer: { techniqueId: string };
  Timer: undefined;
  SessionHistory: undefined;
  TrackPlayer: { trackId: string };
  Podcast: undefined;
  Downloads: undefined;
  SeasonPractice: { practiceId: string };
  HerbsAndRecipes: undefined;
  Recipe: { recipeId: string };
  Herb: { herbId: string };
  Guide: undefined;
  GuideChapter: { chapterId: string };
  Sources: { herbId: string } | undefined;
  JournalEditor: EntryTarget;
  Settings: undefined;
  Privacy: undefined;
  About: undefined;
  Licences: undefined;
};

/** A route name with its parameters. */
export type Destination = {
  [Name in Exclude<keyof RootStackParamList, 'Unlock'>]: {
    name: Name;
    params: RootStackParamList[Name];
  };
}[Exclude<keyof RootStackParamList, 'Unlock'>];

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;
