import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { getSeasonName } from '../../../catalog/queries';
import { formatLocalDate } from '../../../domain/format';
import { getSeasonSpan, type SeasonSpan } from '../../../domain/season';
import {
  getSeasonProgress,
  listUpcomingSeasonSpans,
} from '../../../domain/seasonYear';
import { onDarkColors } from '../../../theme/colors';
import { useTheme } from '../../../theme/useTheme';
import type { Hemisphere, LocalDate } from '../../../types/ayurveda';
import { DiagramLabel } from './DiagramLabel';
import { DiagramSvg } from './DiagramSvg';
import {
  createSegmentPath,
  getDateAngle,
  OUTER_LABEL_RADIUS,
  RING_RADIUS,
  SEGMENT_ANGLE,
} from './ringGeometry';
import { RingLabel } from './RingLabel';
import { YearWheelSegment } from './YearWheelSegment';

interface Props {
  localDate: LocalDate;
  hemisphere: Hemisphere;
}

const POINTER = 'M0 -45L5 -37H-5Z';

function getSpanAngle({ firstDate }: SeasonSpan): number {
  return getDateAngle(firstDate) + SEGMENT_ANGLE / 2;
}

/** The dates keep their positions; the hemisphere decides which season lies on them. */
export function YearWheel({ localDate, hemisphere }: Props): ReactElement {
  const { colors } = useTheme();
  const currentSpan = getSeasonSpan(localDate, hemisphere);
  const { dayOfSeason, dayCount } = getSeasonProgress(localDate, hemisphere);
  return (
    <DiagramSvg
      description={`Year wheel. Today is day ${dayOfSeason} of ${dayCount} in ${getSeasonName(currentSpan.season)}.`}
    >
      {listUpcomingSeasonSpans(localDate, hemisphere).map(span => (
        <G key={span.season}>
          <YearWheelSegment season={span.season} angle={getSpanAngle(span)} />
          <RingLabel
            angle={getDateAngle(span.firstDate)}
            radius={OUTER_LABEL_RADIUS}
            text={formatLocalDate(span.firstDate, 'd MMM')}
            color={colors.textMuted}
            weight="regular"
          />
        </G>
      ))}
      <Path
        d={createSegmentPath(
          getSpanAngle(currentSpan),
          RING_RADIUS - 2,
          RING_RADIUS + 2,
        )}
        fill={onDarkColors.accent}
      />
      <G transform={`rotate(${getDateAngle(localDate)})`}>
        <Path d={POINTER} fill={colors.primary} />
        <Circle
          cy={-RING_RADIUS}
          r={6}
          fill={onDarkColors.accent}
          stroke={onDarkColors.onHighlight}
          strokeWidth={2}
        />
      </G>
      <DiagramLabel text="Today" y={-18} color={colors.primary} />
      <DiagramLabel
        text={`Day ${dayOfSeason}`}
        fontSize={17}
        weight="semiBold"
      />
      <DiagramLabel
        text={`of ${dayCount}`}
        y={18}
        color={colors.textMuted}
        weight="regular"
      />
    </DiagramSvg>
  );
}
