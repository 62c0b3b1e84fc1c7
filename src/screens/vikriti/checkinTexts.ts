import { catalog } from '../../catalog';
import { getDoshaName } from '../../catalog/queries';
import type { CheckinPattern } from '../../domain/checkinPattern';
import { formatList, formatLocalDate } from '../../domain/format';
import { parseLocalDate } from '../../domain/localDate';
import {
  getFocusDosha,
  listDomains,
  listRaisedDoshas,
} from '../../domain/vikriti';
import {
  DOSHAS,
  type Dosha,
  type DoshaScores,
  type LocalDate,
} from '../../types/ayurveda';
import type { CheckinDomain } from '../../types/checkin';
import type { VikritiCheckin } from '../../types/records';
import { getDomainName } from './checkinCatalog';

/** From this share of the constitution, a symptom moves a dosha's level by half as much or less. */
const DOMINANT_PERCENT = 50;
const MAX_LISTED_DOMAIN_COUNT = 4;

const APPROACHES: Record<Dosha, string> = {
  vata: 'Vata is cold, dry and changeable. It settles with warmth, oil and regular hours.',
  pitta:
    'Pitta is hot and sharp. It settles with mild food, cool air and a little less effort.',
  kapha:
    'Kapha is heavy, cool and slow. It lifts with movement, warmth and lighter meals.',
};

export function formatDomains(domains: readonly CheckinDomain[]): string {
  return formatList(domains.map(getDomainName));
}

/** "your answers on sleep and skin", or a count where the list would be long. */
export function describeSigns(
  answers: VikritiCheckin['answers'],
  dosha: Dosha,
): string {
  const domains = listDomains(answers, dosha);
  if (domains.length > MAX_LISTED_DOMAIN_COUNT) {
    return `${domains.length} of your ${answers.length} answers`;
  }
  return `your ${domains.length === 1 ? 'answer' : 'answers'} on ${formatDomains(domains)}`;
}

function listOtherReportedNames(
  answers: VikritiCheckin['answers'],
  focusDosha: Dosha,
): string[] {
  return DOSHAS.filter(
    dosha => dosha !== focusDosha && answers.includes(dosha),
  ).map(getDoshaName);
}

/** Includes the year when it is not the current one. */
export function formatCheckinDate(
  localDate: LocalDate,
  today: LocalDate,
): string {
  const isCurrentYear =
    parseLocalDate(localDate).year === parseLocalDate(today).year;
  return formatLocalDate(localDate, isCurrentYear ? 'd MMMM' : 'd MMMM yyyy');
}

export function getVerdict(
  drift: Dosha | null,
  tense: 'present' | 'past',
): string {
  if (drift === null) {
    return 'Balanced';
  }
  return `${getDoshaName(drift)} ${tense === 'present' ? 'is' : 'was'} high`;
}

/** The verdict for a list row. "Balanced" stands alone only without symptoms. */
export function getShortVerdict({ answers, drift }: VikritiCheckin): string {
  const dosha = getFocusDosha(answers, drift);
  if (dosha === null) {
    return 'Balanced';
  }
  const name = getDoshaName(dosha);
  if (drift !== null) {
    return `${name} high`;
  }
  return listOtherReportedNames(answers, dosha).length === 0
    ? `Balanced, some ${name}`
    : 'Balanced, mixed signs';
}

/** `usualLevels` is null after a retake. */
export function getResultSummary(
  { answers, drift, levels }: VikritiCheckin,
  usualLevels: DoshaScores | null,
): string {
  const dosha = getFocusDosha(answers, drift);
  if (dosha === null) {
    return 'Everything was as usual for you.';
  }
  const signs = describeSigns(answers, dosha);
  if (drift === null) {
    const summary = `In proportion overall, though ${getDoshaName(dosha)} showed in ${signs}.`;
    const otherNames = listOtherReportedNames(answers, dosha);
    return otherNames.length === 0
      ? summary
      : `${summary} You noticed ${formatList(otherNames)} too.`;
  }
  if (usualLevels === null) {
    return `It showed in ${signs}.`;
  }
  return [
    `${levels[drift] - usualLevels[drift]} points above your usual. It showed in ${signs}.`,
    ...listRaisedDoshas(levels, usualLevels)
      .filter(raisedDosha => raisedDosha !== drift)
      .map(raisedDosha => `${getDoshaName(raisedDosha)} rose too.`),
  ].join(' ');
}

/** Explains a "Balanced" result that has symptoms. null for any other result. */
export function getBlindSpotText(
  { answers, drift }: VikritiCheckin,
  usualLevels: DoshaScores | null,
): string | null {
  const dosha = getFocusDosha(answers, drift);
  if (drift !== null || dosha === null) {
    return null;
  }
  const name = getDoshaName(dosha);
  const isDominant = usualLevels && usualLevels[dosha] >= DOMINANT_PERCENT;
  const reason = isDominant
    ? `${name} is already so much of your nature that more of it moves the levels very little.`
    : 'Balanced describes your proportions, and you can feel out of sorts within them.';
  return `${reason} The suggestions above are for the ${name} you noticed.`;
}

/** The idea that the three suggestions share. */
export function getApproachText(focusDosha: Dosha | null): string {
  return focusDosha === null
    ? 'With nothing to correct, these keep you in step with the season.'
    : APPROACHES[focusDosha];
}

export function getPatternText({
  dosha,
  season,
  driftCount,
  checkinCount,
}: CheckinPattern): string {
  const name = getDoshaName(dosha);
  const share = driftCount === checkinCount ? 'each' : driftCount;
  if (season === null) {
    return `${name} keeps returning: it was high in ${share} of your last ${checkinCount} check-ins.`;
  }
  const seasonText = catalog.seasonTexts[season];
  return `${name} has tended to rise in ${seasonText.name} (${seasonText.subtitle.toLowerCase()}): it was high in ${share} of your ${checkinCount} check-ins from that season.`;
}

/** The text equivalent of one line of the chart. */
export function getLevelSummary(
  dosha: Dosha,
  checkins: readonly VikritiCheckin[],
): string {
  const percents = checkins.map(({ levels }) => levels[dosha]);
  const minimum = Math.min(...percents);
  const maximum = Math.max(...percents);
  const range =
    minimum === maximum ? `${minimum}%` : `${minimum}% to ${maximum}%`;
  const driftCount = checkins.filter(({ drift }) => drift === dosha).length;
  return driftCount === 0
    ? range
    : `High in ${driftCount} of ${checkins.length} · ${range}`;
}
