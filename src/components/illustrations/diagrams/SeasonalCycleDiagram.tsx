import { Fragment, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { catalog } from '../../../catalog';
import { getDoshaName } from '../../../catalog/queries';
import { useTheme } from '../../../theme/useTheme';
import { DOSHAS, SEASONS, type Dosha } from '../../../types/ayurveda';
import { Stroke } from '../parts';
import { DiagramSvg } from './DiagramSvg';
import { getDoshaLevel, getSeasonWithTrend } from './doshaCycle';
import { DoshaLegend } from './DoshaLegend';
import { DoshaPill } from './DoshaPill';
import {
  createSegmentPath,
  formatRingPoint,
  getRingPoint,
  OUTER_LABEL_RADIUS,
  RING_RADIUS,
  SEGMENT_ANGLE,
} from './ringGeometry';
import { RingLabel } from './RingLabel';

const BASELINE_RADIUS = 30;
const LEVEL_HEIGHT = 100;
const PEAK_LABEL_RADIUS = 72;
const CURVE_STEP_ANGLE = 3;
const CLOCKWISE_ARROW = 'M0 -15A15 15 0 1 1 -13 -7.5M-19 -5L-12.6 -8.4L-10 -2';

function createCurvePath(dosha: Dosha): string {
  const points = Array.from({ length: 360 / CURVE_STEP_ANGLE }, (_, index) => {
    const angle = index * CURVE_STEP_ANGLE;
    const level = getDoshaLevel(dosha, angle / SEGMENT_ANGLE);
    return formatRingPoint(angle, BASELINE_RADIUS + level * LEVEL_HEIGHT);
  });
  return `M${points.join('L')}Z`;
}

function getPeakAngle(dosha: Dosha): number {
  return (
    SEASONS.indexOf(getSeasonWithTrend(dosha, 'aggravated')) * SEGMENT_ANGLE
  );
}

function describeCycle(dosha: Dosha): string {
  const [gathering, peak, settling] = (
    ['accumulates', 'aggravated', 'subsides'] as const
  ).map(trend =>
    catalog.seasonTexts[
      getSeasonWithTrend(dosha, trend)
    ].subtitle.toLowerCase(),
  );
  return `Gathers in ${gathering}, peaks in ${peak} and settles in ${settling}`;
}

export function SeasonalCycleDiagram(): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <>
      <DiagramSvg description="The six seasons in a ring. Each dosha's rise and fall follows.">
        {SEASONS.map((season, index) => (
          <Fragment key={season}>
            <Path
              d={createSegmentPath(
                index * SEGMENT_ANGLE,
                BASELINE_RADIUS,
                RING_RADIUS,
              )}
              fill={colors.surfaceMuted}
            />
            <RingLabel
              angle={index * SEGMENT_ANGLE}
              radius={OUTER_LABEL_RADIUS}
              text={catalog.seasonTexts[season].subtitle}
              color={colors.textBody}
            />
          </Fragment>
        ))}
        {DOSHAS.map(dosha => (
          <Path
            key={dosha}
            d={createCurvePath(dosha)}
            fill={tones[dosha].fill}
            fillOpacity={0.38}
            stroke={tones[dosha].fill}
            strokeWidth={1.5}
          />
        ))}
        <Circle r={BASELINE_RADIUS + 1} fill={colors.surface} />
        <Stroke d={CLOCKWISE_ARROW} color={colors.controlBorder} width={1.6} />
        {DOSHAS.map(dosha => (
          <DoshaPill
            key={dosha}
            {...getRingPoint(getPeakAngle(dosha), PEAK_LABEL_RADIUS)}
            dosha={dosha}
            text={getDoshaName(dosha)}
            width={58}
          />
        ))}
      </DiagramSvg>
      <DoshaLegend describeDosha={describeCycle} />
    </>
  );
}
