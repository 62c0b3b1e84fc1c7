import type { Season, TimeOfDay } from '../../../types/ayurveda';
import { mixColors, multiplyColors } from '../parts/mixColors';

/** White text covers `zenith` and `lower`; `horizon` stays behind the land. */
type SkyColors = readonly [zenith: string, lower: string, horizon: string];

export const SKY_COLORS: Record<Season, Record<TimeOfDay, SkyColors>> = {
  shishira: {
    morning: ['#1E3560', '#5A6A9E', '#F8CDC0'],
    midday: ['#1B4A7E', '#3E72A6', '#C4E0F2'],
    night: ['#080F24', '#1A2B4E', '#5C6CA6'],
  },
  vasanta: {
    morning: ['#124F52', '#357872', '#FBD9BE'],
    midday: ['#0F5A6B', '#24798A', '#D8F2DC'],
    night: ['#0D1226', '#252A4C', '#866492'],
  },
  grishma: {
    morning: ['#5A2A45', '#B04E38', '#FFCB78'],
    midday: ['#8A3616', '#B2531A', '#FFDF94'],
    night: ['#140F24', '#33223F', '#A05E58'],
  },
  varsha: {
    morning: ['#203944', '#4A6D74', '#DDD9B8'],
    midday: ['#27454F', '#47717C', '#BBD8D2'],
    night: ['#08141A', '#172E38', '#4E7880'],
  },
  sharat: {
    morning: ['#17396A', '#436C9C', '#FCD9A0'],
    midday: ['#114C8C', '#2871B2', '#D2EDF4'],
    night: ['#06122A', '#112F54', '#4474A8'],
  },
  hemanta: {
    morning: ['#0D4A42', '#2A7868', '#F5CB8A'],
    midday: ['#0C5258', '#1F7880', '#D9EDD4'],
    night: ['#071A20', '#11343E', '#427886'],
  },
};

const MORNING_LIGHT = '#FFF1EC';
const MOONLIGHT: Record<Season, string> = {
  shishira: '#5C709E',
  vasanta: '#80689C',
  grishma: '#68488C',
  varsha: '#547888',
  sharat: '#50689A',
  hemanta: '#4C7888',
};

export function getLandColor(
  middayColor: string,
  season: Season,
  timeOfDay: TimeOfDay,
): string {
  if (timeOfDay === 'night') {
    const light = MOONLIGHT[season];
    return multiplyColors(mixColors(middayColor, light, 0.3), light);
  }
  return timeOfDay === 'morning'
    ? multiplyColors(middayColor, MORNING_LIGHT)
    : middayColor;
}
