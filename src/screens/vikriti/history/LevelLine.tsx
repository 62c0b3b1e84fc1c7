import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { CheckinTimeline } from '../../../domain/checkinTimeline';
import { useTheme } from '../../../theme/useTheme';
import type { Dosha, LocalDate } from '../../../types/ayurveda';
import type { VikritiCheckin } from '../../../types/records';
import {
  getAreaPath,
  getLinePath,
  getMarkerPath,
  type Point,
} from './chartGeometry';

interface Props {
  dosha: Dosha;
  timeline: CheckinTimeline;
  markerRadius: number;
  /** Of the area between the line and the usual level. */
  areaOpacity: number;
  getPoint(localDate: LocalDate, percent: number): Point;
}

const DRIFT_MARKER_GROWTH = 2.4;

/** One dosha's levels, with a dashed line at its usual level and a larger marker on each drift. */
export function LevelLine({
  dosha,
  timeline: { checkins, lastDate, constitution },
  markerRadius,
  areaOpacity,
  getPoint,
}: Props): ReactElement {
  const { fill, text } = useTheme().tones[dosha];

  function getLevelPoint({ localDate, levels }: VikritiCheckin): Point {
    return getPoint(localDate, levels[dosha]);
  }

  function getMarkersPath(
    markedCheckins: VikritiCheckin[],
    radius: number,
  ): string {
    return markedCheckins
      .map(checkin => getMarkerPath(dosha, getLevelPoint(checkin), radius))
      .join('');
  }

  const drifts = checkins.filter(({ drift }) => drift === dosha);
  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      {constitution && (
        <>
          <Path
            d={getAreaPath(
              constitution.checkins.map(getLevelPoint),
              getPoint(lastDate, constitution.levels[dosha]).y,
            )}
            fill={fill}
            fillOpacity={areaOpacity}
          />
          <Path
            d={getLinePath([
              getPoint(constitution.firstDate, constitution.levels[dosha]),
              getPoint(lastDate, constitution.levels[dosha]),
            ])}
            stroke={fill}
            strokeDasharray="2 4"
          />
        </>
      )}
      <Path
        d={getLinePath(checkins.map(getLevelPoint))}
        fill="none"
        stroke={fill}
        strokeWidth={2}
      />
      <Path d={getMarkersPath(checkins, markerRadius)} fill={fill} />
      {drifts.length > 0 && (
        <Path
          d={getMarkersPath(drifts, markerRadius + DRIFT_MARKER_GROWTH)}
          fill={text}
        />
      )}
    </G>
  );
}
