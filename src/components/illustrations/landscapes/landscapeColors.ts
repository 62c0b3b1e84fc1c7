import type { Season, TimeOfDay } from '../../../types/ayurveda';
import { mixColors } from '../parts/mixColors';

/** White text covers `zenith` and `lower`; `horizon` stays behind the land. */
type SkyColors = readonly [zenith: string, lower: string, horizon: string];

const SKY_COLORS: Record<Season, Record<TimeOfDay, SkyColors>> = {
  shishira: {
    morning: ['#1E3560', '#5A6A9E', '#F8CDC0'],
    midday: ['#1B4A7E', '#3E72A6', '#C4E0F2'],
    night: ['#080F24', '#1A2B4E', '#43598A'],
  },
  vasanta: {
    morning: ['#124F52', '#357872', '#FBD9BE'],
    midday: ['#0F5A6B', '#24798A', '#D8F2DC'],
    night: ['#0D1226', '#252A4C', '#5C5078'],
  },
  grishma: {
    morning: ['#5A2A45', '#B04E38', '#FFCB78'],
    midday: ['#8A3616', '#B2531A', '#FFDF94'],
    night: ['#140F24', '#33223F', '#74484E'],
  },
  varsha: {
    morning: ['#203944', '#4A6D74', '#DDD9B8'],
    midday: ['#27454F', '#47717C', '#BBD8D2'],
    night: ['#08141A', '#172E38', '#37565E'],
  },
  sharat: {
    morning: ['#17396A', '#436C9C', '#FCD9A0'],
    midday: ['#114C8C', '#2871B2', '#D2EDF4'],
    night: ['#06122A', '#112F54', '#356088'],
  },
  hemanta: {
    morning: ['#0D4A42', '#2A7868', '#F5CB8A'],
    midday: ['#0C5258', '#1F7880', '#D9EDD4'],
    night: ['#071A20', '#11343E', '#356270'],
  },
};

function dimColor(color: string, isDark: boolean): string {
  return mixColors(color, '#06120F', isDark ? 0.16 : 0);
}

export function getSkyColors(
  season: Season,
  timeOfDay: TimeOfDay,
  isDark: boolean,
): SkyColors {
  const [zenith, lower, horizon] = SKY_COLORS[season][timeOfDay];
  return [
    dimColor(zenith, isDark),
    dimColor(lower, isDark),
    dimColor(horizon, isDark),
  ];
}

export function getLandColor(
  middayColor: string,
  timeOfDay: TimeOfDay,
  isDark: boolean,
): string {
  if (timeOfDay === 'night') {
    const moonlitColor = mixColors(middayColor, '#2A6A98', 0.28);
    return dimColor(mixColors(moonlitColor, '#030F16', 0.64), isDark);
  }
  const shadowRatio = timeOfDay === 'morning' ? 0.1 : 0;
  return dimColor(mixColors(middayColor, '#3A2E38', shadowRatio), isDark);
}
