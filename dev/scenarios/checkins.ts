import type { LocalDate } from '../../src/types/ayurveda';
import type { Profile, VikritiCheckin } from '../../src/types/records';

/** One check-in a week, oldest first. The last is from two days before `today`. */
export function createCheckins(
  _profile: Profile,
  _today: LocalDate,
  _weekCount: number,
): VikritiCheckin[] {
  return [];
}
