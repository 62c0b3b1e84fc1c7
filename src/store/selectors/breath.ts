import type { Technique } from '../../types/content';
import type { TechniqueProgress } from '../../types/records';
import type { RootState } from '../store';

export function selectTechniqueProgress(
  state: RootState,
  techniqueId: string,
): TechniqueProgress | undefined {
  return state.breath.techniqueProgress.find(
    progress => progress.techniqueId === techniqueId,
  );
}

export function selectIsTaught(
  state: RootState,
  technique: Technique,
): boolean {
  return Boolean(selectTechniqueProgress(state, technique.id)?.taughtAt);
}

export function selectNeedsAcknowledgement(
  state: RootState,
  technique: Technique,
): boolean {
  return (
    technique.isForceful &&
    !selectTechniqueProgress(state, technique.id)?.cautionsAcknowledgedAt
  );
}
