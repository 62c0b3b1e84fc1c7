import type { ReactElement } from 'react';
import Svg, { Rect, Text } from 'react-native-svg';
import type { CheckinTimeline } from '../../../domain/checkinTimeline';
import type { ToneName } from '../../../theme/colors';
import { fonts } from '../../../theme/typography';
import { useTheme } from '../../../theme/useTheme';
import type { Dosha, LocalDate, Season } from '../../../types/ayurveda';
import {
  AXIS_WIDTH,
  getDateX,
  getLevelY,
  listSeasonBands,
  listTickPercents,
  type Point,
} from './chartGeometry';
import { LevelLine } from './LevelLine';

interface Props {
  doshas: readonly Dosha[];
  timeline: CheckinTimeline;
  width: number;
  size: 'tall' | 'short';
}

const PLOT_SIZES = {
  tall: { height: 190, markerRadius: 3.4, areaOpacity: 0 },
  short: { height: 84, markerRadius: 1, areaOpacity: 0.22 },
};
const BAND_GAP = 2;
const LABEL_GAP = 5;
const LABEL_BASELINE_OFFSET = 4;

/** Adjacent seasons never share a tone. */
const SEASON_TONES: Record<Season, ToneName> = {
  shishira: 'kapha',
  vasanta: 'vata',
  grishma: 'pitta',
  varsha: 'kapha',
  sharat: 'pitta',
  hemanta: 'vata',
};

/** Hidden from screen readers: `LevelSummary` is its text equivalent. */
export function LevelPlot({
  doshas,
  timeline,
  width,
  size,
}: Props): ReactElement {
  const { colors, tones, isDark } = useTheme();
  const { height, ...lineProps } = PLOT_SIZES[size];
  const { checkins, constitution } = timeline;
  const plottedRecords = constitution ? [...checkins, constitution] : checkins;
  const tickPercents = listTickPercents(
    plottedRecords.flatMap(({ levels }) => doshas.map(dosha => levels[dosha])),
  );

  function getPoint(localDate: LocalDate, percent: number): Point {
    return {
      x: getDateX(timeline, width, localDate),
      y: getLevelY(tickPercents, height, percent),
    };
  }

  return (
    <Svg aria-hidden width={width} height={height}>
      {listSeasonBands(timeline, width).map(band => (
        <Rect
          key={band.x}
          x={band.x + BAND_GAP / 2}
          width={band.width - BAND_GAP}
          height={height}
          rx={6}
          fill={tones[SEASON_TONES[band.season]].tint}
          fillOpacity={isDark ? 0.5 : 0.7}
        />
      ))}
      {tickPercents.map(percent => (
        <Text
          key={percent}
          x={AXIS_WIDTH - LABEL_GAP}
          y={getLevelY(tickPercents, height, percent) + LABEL_BASELINE_OFFSET}
          textAnchor="end"
          fontFamily={fonts.regular}
          fontSize={11}
          fill={colors.textMuted}
        >{`${percent}%`}</Text>
      ))}
      {doshas.map(dosha => (
        <LevelLine
          key={dosha}
          dosha={dosha}
          timeline={timeline}
          getPoint={getPoint}
          {...lineProps}
        />
      ))}
    </Svg>
  );
}
