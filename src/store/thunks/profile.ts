import { catalog } from '../../catalog';
import { countDoshas, getConstitution } from '../../domain/quiz';
import type { Dosha } from '../../types/ayurveda';
import type { Profile, QuizAnswer } from '../../types/records';
import { FIXED_KEYS } from '../persistence/keys';
import { profileSaved } from '../slices/profileSlice';
import type { AppThunk } from '../store';

/** Stores `changes`, atomically with any `otherRecords`. */
export function updateProfile(
  changes: Partial<Profile>,
  otherRecords: Record<string, unknown> = {},
): AppThunk {
  return (dispatch, getState, { database }) =>
    database.runExclusive(async ({ writeRecords }) => {
      const profile = { ...getState().profile, ...changes };
      await writeRecords({ ...otherRecords, [FIXED_KEYS.profile]: profile });
      dispatch(profileSaved(profile));
    });
}

/** `answers` are in the order of the catalog's questions. */
export function saveQuizResult(
  answers: readonly Dosha[],
  tiebreakDosha: Dosha | null,
): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const takenAt = new Date(clock.getNowMs()).toISOString();
    const quizAnswers = catalog.quiz.questions.map(
      ({ id }, index): QuizAnswer => {
        const dosha = answers[index];
        if (dosha === undefined) {
          throw new RangeError(`answers has no value at index ${index}`);
        }
        return { questionId: id, dosha, takenAt };
      },
    );
    return dispatch(
      updateProfile(
        {
          ...getConstitution(countDoshas(answers), tiebreakDosha),
          quizTakenAt: takenAt,
          hasCompletedWelcome: true,
        },
        { [FIXED_KEYS.quizAnswers]: quizAnswers },
      ),
    );
  };
}
