import { useId, type ReactElement } from 'react';
import { Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { getSeasonName } from '../../../catalog/queries';
import { onDarkColors } from '../../../theme/colors';
import type { Season } from '../../../types/ayurveda';
import { SKY_COLORS } from '../landscapes/landscapeColors';
import {
  CLOUD,
  Disc,
  Lotuses,
  PALM,
  Peaks,
  PINE,
  PLUME,
  RAIN,
  Shapes,
  Trees,
} from '../parts';
import { createSegmentPath, RING_RADIUS } from './ringGeometry';
import { RingLabel } from './RingLabel';

interface Props {
  season: Season;
  angle: number;
}

const INNER_RADIUS = 47;
const HORIZON_RADIUS = 57;
const NAME_RADIUS = 101;

/** Drawn for the top segment, standing on the horizon. */
const MINIATURES: Record<
  Season,
  { groundColor: string; subject: ReactElement }
> = {
  shishira: {
    groundColor: '#D5E4F2',
    subject: (
      <G transform="scale(1 1.9)">
        <Peaks
          at="-11 -28 1 -10, 11 -28 1 10, 0 -27.5 1.6"
          colors="#4F6FA3 #7F9CC6"
          snow="#FFF"
        />
      </G>
    ),
  },
  vasanta: {
    groundColor: '#6DB36F',
    subject: <Trees at="-5 -55 2.7 -5, 16 -53 1.7 17" fill="#F7B7CB" />,
  },
  grishma: {
    groundColor: '#C9803F',
    subject: (
      <>
        <Disc x={-12} y={-68} r={7} />
        <Shapes d={PALM} at="9 -54 3 6, 19 -52 2 18" fill="#5A3A1C" />
      </>
    ),
  },
  varsha: {
    groundColor: '#2F7F63',
    subject: (
      <>
        <Shapes
          d={RAIN}
          at="-18 -63, -11 -66, -4 -63, 3 -67, 10 -63, 18 -62"
          fill="#2F5F74"
        />
        <Shapes d={CLOUD} at="-8 -72 1.6 -5, 15 -69 1.1 10" fill="#F1F6F5" />
      </>
    ),
  },
  sharat: {
    groundColor: '#4E9CCB',
    subject: (
      <>
        <Shapes d={PLUME} at="17 -53 2.4 4, -17 -53 -2.4 -4" fill="#FFF" />
        <Lotuses at="0 -59 1.9" fill="#E7709A" />
      </>
    ),
  },
  hemanta: {
    groundColor: '#27735C',
    subject: (
      <Shapes
        d={PINE}
        at="0 -56 3, -15 -54 2.1 -15, 15 -54 2.3 15"
        fill="#0E4A3C"
      />
    ),
  },
};

/** One season of the year wheel: its sky, a miniature of its landscape and its name. */
export function YearWheelSegment({ season, angle }: Props): ReactElement {
  const gradientId = useId();
  const [zenith, lower, horizon] = SKY_COLORS[season].midday;
  const { groundColor, subject } = MINIATURES[season];
  return (
    <>
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={0}
          cy={0}
          r={RING_RADIUS}
        >
          <Stop offset={0.5} stopColor={horizon} />
          <Stop offset={0.8} stopColor={lower} />
          <Stop offset={1} stopColor={zenith} />
        </RadialGradient>
      </Defs>
      <G transform={`rotate(${angle})`}>
        <Path
          d={createSegmentPath(0, INNER_RADIUS, RING_RADIUS)}
          fill={`url(#${gradientId})`}
        />
        {subject}
        <Path
          d={createSegmentPath(0, INNER_RADIUS, HORIZON_RADIUS)}
          fill={groundColor}
        />
      </G>
      <RingLabel
        angle={angle}
        radius={NAME_RADIUS}
        text={getSeasonName(season)}
        color={onDarkColors.text}
      />
    </>
  );
}
