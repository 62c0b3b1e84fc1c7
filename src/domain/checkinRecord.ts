import type { DoshaScores } from '../types/ayurveda';
import type { CheckinSuggestion } from '../types/content';
import type { Profile, VikritiCheckin } from '../types/records';
import { chooseSuggestions } from './checkinSuggestions';
import { getPercentages } from './quiz';
import { getSeason } from './season';
import { getFocusDosha, getLevels, listDomains, scoreCheckin } from './vikriti';

interface CheckinRequest extends Pick<
  VikritiCheckin,
  'id' | 'takenAt' | 'localDate' | 'answers'
> {
  profile: Profile;
  previousCheckin: VikritiCheckin | null;
  suggestions: readonly CheckinSuggestion[];
}

/** The complete record. Nothing in it is recomputed later. */
export function createCheckin({
  id,
  takenAt,
  localDate,
  answers,
  profile,
  previousCheckin,
  suggestions,
}: CheckinRequest): VikritiCheckin {
  const { primaryDosha, quizScores, quizTakenAt, hemisphere } = profile;
  if (primaryDosha === null) {
    throw new RangeError('profile.primaryDosha must be a dosha, received null');
  }
  const { scores, drift } = scoreCheckin(answers, quizScores);
  const dosha = getFocusDosha(answers, drift);
  const choices = chooseSuggestions({
    suggestions,
    dosha,
    reportedDomains: dosha ? listDomains(answers, dosha) : [],
    season: getSeason(localDate, hemisphere),
    previousIds: previousCheckin?.suggestionIds ?? [],
    seed: localDate,
  });
  return {
    id,
    takenAt,
    localDate,
    quizTakenAt,
    answers,
    scores,
    levels: getLevels(scores, { ...profile, primaryDosha }),
    drift,
    suggestionIds: choices.map(choice => choice.id),
  };
}

/** The constitution that `checkin` was scored against, in percent. null after a retake has replaced it. */
export function getUsualLevels(
  checkin: VikritiCheckin,
  profile: Profile,
): DoshaScores | null {
  const { primaryDosha, quizTakenAt } = profile;
  return primaryDosha !== null && checkin.quizTakenAt === quizTakenAt
    ? getPercentages({ ...profile, primaryDosha })
    : null;
}
