import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { getUsualLevels } from '../../../domain/checkinRecord';
import type { CheckinTimeline } from '../../../domain/checkinTimeline';
import { useAppSelector } from '../../../store/hooks';
import { useTheme } from '../../../theme/useTheme';
import type { Dosha, LocalDate } from '../../../types/ayurveda';
import type { VikritiCheckin } from '../../../types/records';
import {
  getDateX,
  getLevelY,
  getLinePath,
  getMarkerPath,
  type Point,
} from './chartGeometry';

interface Props {
  dosha: Dosha;
  timeline: CheckinTimeline;
  width: number;
  height: number;
  markerRadius: number;
}

const DRIFT_MARKER_GROWTH = 2.4;

/** One dosha's levels, with a dashed line at its usual level and an outlined marker on each drift. */
export function LevelLine({
  dosha,
  timeline,
  width,
  height,
  markerRadius,
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const profile = useAppSelector(state => state.profile);
  const { checkins, lastDate } = timeline;
  const { fill, text } = tones[dosha];

  function getPoint(localDate: LocalDate, percent: number): Point {
    return {
      x: getDateX(timeline, width, localDate),
      y: getLevelY(percent, height),
    };
  }

  function getLevelPoint({ localDate, levels }: VikritiCheckin): Point {
    return getPoint(localDate, levels[dosha]);
  }

  const points = checkins.map(getLevelPoint);
  // Check-ins from before a retake have no usual level.
  const firstComparable = checkins.find(
    checkin => getUsualLevels(checkin, profile) !== null,
  );
  const usualLevels =
    firstComparable && getUsualLevels(firstComparable, profile);

  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      {usualLevels && (
        <Path
          d={getLinePath([
            getPoint(firstComparable.localDate, usualLevels[dosha]),
            getPoint(lastDate, usualLevels[dosha]),
          ])}
          stroke={fill}
          strokeDasharray="2 4"
        />
      )}
      <Path d={getLinePath(points)} fill="none" stroke={fill} strokeWidth={2} />
      <Path
        d={points
          .map(point => getMarkerPath(dosha, point, markerRadius))
          .join('')}
        fill={fill}
      />
      {checkins
        .filter(({ drift }) => drift === dosha)
        .map(checkin => (
          <Path
            key={checkin.id}
            d={getMarkerPath(
              dosha,
              getLevelPoint(checkin),
              markerRadius + DRIFT_MARKER_GROWTH,
            )}
            fill={text}
            stroke={colors.surface}
          />
        ))}
    </G>
  );
}
