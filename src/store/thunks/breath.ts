import type { Technique } from '../../types/content';
import type {
  BreathSettings,
  Session,
  TechniqueProgress,
} from '../../types/records';
import { FIXED_KEYS } from '../persistence/keys';
import {
  selectNeedsAcknowledgement,
  selectTechniqueProgress,
} from '../selectors/breath';
import {
  breathSettingsChanged,
  techniqueProgressSaved,
} from '../slices/breathSlice';
import type { AppThunk } from '../store';
import { createSession } from './sessions';
import { stopAllAudio } from './stopAllAudio';

/** Applies `changes` before the write, so that the player stays usable when storage fails. */
export function updateBreathSettings(
  changes: Partial<BreathSettings>,
): AppThunk {
  return (dispatch, getState, { database }) => {
    dispatch(breathSettingsChanged(changes));
    return database.runExclusive(({ writeRecords }) =>
      writeRecords({ [FIXED_KEYS.breathSettings]: getState().breath.settings }),
    );
  };
}

/** Sets `field` to the current time, unless it is already set. */
function saveProgressTimestamp(
  techniqueId: string,
  field: 'taughtAt' | 'cautionsAcknowledgedAt',
): AppThunk {
  return (dispatch, getState, { clock, database }) =>
    database.runExclusive(async ({ writeRecords }) => {
      const storedProgress = selectTechniqueProgress(getState(), techniqueId);
      if (storedProgress?.[field]) {
        return;
      }
      const progressList: TechniqueProgress[] = [
        ...getState().breath.techniqueProgress.filter(
          progress => progress.techniqueId !== techniqueId,
        ),
        {
          techniqueId,
          taughtAt: null,
          cautionsAcknowledgedAt: null,
          ...storedProgress,
          [field]: new Date(clock.getNowMs()).toISOString(),
        },
      ];
      await writeRecords({ [FIXED_KEYS.techniqueProgress]: progressList });
      dispatch(techniqueProgressSaved(progressList));
    });
}

export function completeTeaching(techniqueId: string): AppThunk {
  return saveProgressTimestamp(techniqueId, 'taughtAt');
}

export function acknowledgeCautions(techniqueId: string): AppThunk {
  return saveProgressTimestamp(techniqueId, 'cautionsAcknowledgedAt');
}

/** Every breath session starts here. Throws while `technique` needs its cautions acknowledged. */
export function beginBreathSession(technique: Technique): AppThunk<Session> {
  return (dispatch, getState, { clock }) => {
    if (selectNeedsAcknowledgement(getState(), technique)) {
      throw new Error(
        `Technique "${technique.id}" is forceful and has no cautionsAcknowledgedAt`,
      );
    }
    dispatch(stopAllAudio());
    return createSession(clock, 'breath', technique.id);
  };
}
