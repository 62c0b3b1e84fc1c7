import { getSeason } from '../../domain/season';
import { getRitualDate, getTimeOfDay } from '../../domain/timeOfDay';
import type {
  Hemisphere,
  LocalDate,
  Season,
  TimeOfDay,
} from '../../types/ayurveda';
import type { RootState } from '../store';

export function selectLocalDate(state: RootState): LocalDate {
  return state.calendar.localDate;
}

export function selectRitualDate({ calendar }: RootState): LocalDate {
  return getRitualDate(calendar.localDate, calendar.hour);
}

export function selectTimeOfDay(state: RootState): TimeOfDay {
  return getTimeOfDay(state.calendar.hour);
}

export function selectHemisphere(state: RootState): Hemisphere {
  return state.profile.hemisphere;
}

export function selectSeason(state: RootState): Season {
  return getSeason(selectLocalDate(state), selectHemisphere(state));
}
