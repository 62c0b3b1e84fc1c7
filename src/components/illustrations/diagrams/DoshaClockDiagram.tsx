import { Fragment, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { getDoshaName } from '../../../catalog/queries';
import { formatWallTime } from '../../../domain/format';
import { DOSHA_PERIODS } from '../../../domain/timeOfDay';
import { useTheme } from '../../../theme/useTheme';
import type { Dosha } from '../../../types/ayurveda';
import { CRESCENT, Disc, Gradient, Shapes, SPARKLE } from '../parts';
import { DiagramLabel } from './DiagramLabel';
import { DiagramSvg } from './DiagramSvg';
import { DoshaLegend } from './DoshaLegend';
import {
  createSegmentPath,
  getHourAngle,
  getRingPoint,
  OUTER_LABEL_RADIUS,
  RING_RADIUS,
  SEGMENT_ANGLE,
} from './ringGeometry';
import { RingLabel } from './RingLabel';

const INNER_RADIUS = 54;
const NAME_RADIUS = 82;
const RIM_WIDTH = 6;

const DAY_AND_NIGHT = (
  <>
    <Gradient d="M-50 0A50 50 0 0 1 50 0Z" colors="#6DB1D6 #FBD9A6" />
    <Gradient d="M-50 0A50 50 0 0 0 50 0Z" colors="#3E4C86 #141D42" />
    <Disc x={0} y={-24} r={10} />
    <Shapes d={CRESCENT} at="0 24 2" fill="#FFF5D6" />
    <Shapes
      d={SPARKLE}
      at="-27 14 1.6, 24 13 1.2, 20 31 1.7, -19 33"
      fill="#FFF5D6"
    />
  </>
);

function describeHours(dosha: Dosha): string {
  return DOSHA_PERIODS.filter(period => period.dosha === dosha)
    .map(
      ({ startHour, endHour }) =>
        `${formatWallTime(startHour)} to ${formatWallTime(endHour)}`,
    )
    .join(', ');
}

export function DoshaClockDiagram(): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <>
      <DiagramSvg description="A 24-hour clock in six periods. Each dosha's hours follow.">
        {DAY_AND_NIGHT}
        {DOSHA_PERIODS.map(({ dosha, startHour }) => {
          const startAngle = getHourAngle(startHour);
          const angle = startAngle + SEGMENT_ANGLE / 2;
          const { fill, tint, text } = tones[dosha];
          return (
            <Fragment key={startHour}>
              <Path
                d={createSegmentPath(angle, INNER_RADIUS, RING_RADIUS)}
                fill={tint}
              />
              <Path
                d={createSegmentPath(
                  angle,
                  RING_RADIUS - RIM_WIDTH,
                  RING_RADIUS,
                )}
                fill={fill}
              />
              <DiagramLabel
                {...getRingPoint(angle, NAME_RADIUS)}
                text={getDoshaName(dosha)}
                color={text}
                weight="semiBold"
              />
              <RingLabel
                angle={startAngle}
                radius={OUTER_LABEL_RADIUS}
                text={formatWallTime(startHour)}
                color={colors.textMuted}
              />
            </Fragment>
          );
        })}
      </DiagramSvg>
      <DoshaLegend describeDosha={describeHours} />
    </>
  );
}
