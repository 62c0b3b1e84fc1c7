import { catalog } from '../../src/catalog';
import { createCheckin } from '../../src/domain/checkinRecord';
import { CHECKIN_INTERVAL_DAYS } from '../../src/domain/checkinSchedule';
import { addCalendarDays, countDaysBetween } from '../../src/domain/localDate';
import { getSeasonSpan } from '../../src/domain/season';
import { getSeededRandom } from '../../src/domain/seededRandom';
import type {
  Dosha,
  Hemisphere,
  LocalDate,
  Season,
} from '../../src/types/ayurveda';
import {
  CHECKIN_DOMAINS,
  type CheckinAnswer,
  type CheckinDomain,
} from '../../src/types/checkin';
import type { Profile, VikritiCheckin } from '../../src/types/records';

const DAYS_SINCE_LAST_CHECKIN = 2;
const UNSEASONAL_SYMPTOM_PROBABILITY = 0.04;

/** The dosha that each season raises in the seeded user, and its symptom count at mid-season. */
const SEASONAL_SYMPTOMS: Record<Season, { dosha: Dosha; peakCount: number }> = {
  shishira: { dosha: 'kapha', peakCount: 0.8 },
  vasanta: { dosha: 'kapha', peakCount: 1.9 },
  grishma: { dosha: 'pitta', peakCount: 2.8 },
  varsha: { dosha: 'vata', peakCount: 1.2 },
  sharat: { dosha: 'pitta', peakCount: 4.8 },
  hemanta: { dosha: 'vata', peakCount: 2.8 },
};

/** The domains in which the seeded user notices each dosha, most frequent first. */
const DOMAINS_BY_DOSHA: Record<Dosha, CheckinDomain[]> = {
  vata: ['sleep', 'digestion', 'skin', 'mind'],
  pitta: ['mind', 'temperature', 'digestion', 'skin', 'sleep', 'appetite'],
  kapha: ['energy', 'appetite', 'stool'],
};

function createAnswers(
  localDate: LocalDate,
  hemisphere: Hemisphere,
): CheckinAnswer[] {
  const { season, firstDate, lastDate } = getSeasonSpan(localDate, hemisphere);
  const { dosha, peakCount } = SEASONAL_SYMPTOMS[season];
  const seasonProgress =
    countDaysBetween(firstDate, localDate) /
    countDaysBetween(firstDate, lastDate);
  const symptomCount = Math.floor(
    peakCount * Math.sin(Math.PI * seasonProgress) + getSeededRandom(localDate),
  );
  const reportedDomains = DOMAINS_BY_DOSHA[dosha].slice(0, symptomCount);
  const unseasonalDosha = dosha === 'kapha' ? 'vata' : 'kapha';

  return CHECKIN_DOMAINS.map(domain => {
    if (reportedDomains.includes(domain)) {
      return dosha;
    }
    const random = getSeededRandom(`${localDate}:${domain}`);
    return random < UNSEASONAL_SYMPTOM_PROBABILITY
      ? unseasonalDosha
      : 'baseline';
  });
}

/** One check-in a week, oldest first. The last is from two days before `today`. */
export function createCheckins(
  profile: Profile,
  today: LocalDate,
  weekCount: number,
): VikritiCheckin[] {
  const checkins: VikritiCheckin[] = [];
  for (let weeksAgo = weekCount - 1; weeksAgo >= 0; weeksAgo--) {
    const localDate = addCalendarDays(
      today,
      -DAYS_SINCE_LAST_CHECKIN - weeksAgo * CHECKIN_INTERVAL_DAYS,
    );
    checkins.push(
      createCheckin({
        id: `checkin-${localDate}`,
        takenAt: `${localDate}T09:00:00.000Z`,
        localDate,
        answers: createAnswers(localDate, profile.hemisphere),
        profile,
        previousCheckin: checkins.at(-1) ?? null,
        suggestions: catalog.checkinSuggestions,
      }),
    );
  }
  return checkins;
}
