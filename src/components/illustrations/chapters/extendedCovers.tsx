import { Circle, G, Path } from 'react-native-svg';
import { getRingPoint, SEGMENT_ANGLE } from '../diagrams/ringGeometry';
import {
  BLOSSOM,
  BOWL,
  CLOUD,
  CRESCENT,
  Disc,
  DOT,
  FLAME,
  Glow,
  LEAF,
  Shapes,
  SPARKLE,
  SPRIG,
  STONE,
  Stroke,
} from '../parts';
import { joinPaths, repeatPath, transformPath } from '../parts/pathGeometry';
import type { Cover } from './foundationCovers';

const TASTE_COLORS = [
  '#FBEBC8',
  '#F2CB3E',
  '#F3B9B0',
  '#D2482A',
  '#4F8F45',
  '#8E2F4C',
];
const DANDELION_SEED =
  'M0 -3L0 -17M-3.4 -21L0 -17L3.4 -21M-1.2 -22L0 -17L1.2 -22';
const SPICE_HEAP = 'M-5 0Q-2 -1.6 -.8 -4.4Q0 -5.4 .8 -4.4Q2 -1.6 5 0Q0 1 -5 0Z';

export const EXTENDED_COVERS: Record<string, Cover> = {
  'guide-six-tastes': {
    topColor: '#42182A',
    bottomColor: '#A84A58',
    subject: (
      <G transform="translate(0 52)">
        <Circle r={35} fill="#D9A653" stroke="#F5D08A" strokeWidth={2.4} />
        {TASTE_COLORS.map((color, index) => {
          const { x, y } = getRingPoint(index * SEGMENT_ANGLE, 22);
          return (
            <Circle
              key={color}
              cx={x}
              cy={y}
              r={8.6}
              fill={color}
              stroke="#9C6A2A"
              strokeWidth={1.6}
            />
          );
        })}
        <Circle r={9} fill="#FFFBF0" />
        <Shapes d={LEAF} at="0 3 .8 -30, 0 3 .7 40" fill="#4F8F45" />
      </G>
    ),
  },
  'guide-agni': {
    topColor: '#35170F',
    bottomColor: '#A8502A',
    subject: (
      <>
        <Glow at="0 72 42" color="#FF9A3C" />
        <Shapes
          d={FLAME}
          at="-14 87 2.2 -12, 0 88 3, 14 87 2.2 12"
          fill="#F0692A"
        />
        <Shapes d={FLAME} at="-12 87 1.1, 0 88 1.8, 12 87 1.1" fill="#FFCB5C" />
        <Path d="M-17 39H17C32 54 22 67 0 67S-32 54 -17 39Z" fill="#D98B4E" />
        <Stroke d="M-19 39H19" color="#F5C88A" width={4} />
        <Shapes
          d={DOT}
          at="-16 51 1.2, -8 53 1.2, 0 54 1.2, 8 53 1.2, 16 51 1.2"
          fill="#FFF3D1"
        />
        <Stroke
          d={repeatPath('M0 0C-5 -5 5 -8 0 -14', '-9 33 .8, 0 32, 9 33 .8')}
          color="#FFF3D1A0"
          width={1.4}
        />
        <Stroke d="M-22 89H22" color="#6A3622" width={4} />
      </>
    ),
  },
  'guide-prakriti-and-vikriti': {
    topColor: '#0D3540',
    bottomColor: '#3A8E94',
    subject: (
      <>
        <Stroke d="M-36 66L-25 37L-14 66M14 58L25 29L36 58" color="#FFF3D1" />
        <Stroke
          d="M0 24V87M-10 87H10M-25 37L25 29"
          color="#F5D08A"
          width={2.4}
        />
        <Shapes d={FLAME} at="-25 67 1.5" fill="#F0A64A" />
        <Shapes d={LEAF} at="25 59 1.4 -18, 25 59 1.1 30" fill="#8AD8B7" />
        <Shapes d={BOWL} at="-25 75 2.3, 25 67 2.3" fill="#E3B262" />
        <Disc x={0} y={33} r={3.4} />
      </>
    ),
  },
  'guide-twenty-qualities': {
    topColor: '#2C2A3E',
    bottomColor: '#9A8490',
    subject: (
      <>
        <Shapes d={STONE} at="0 89 6.2" fill="#B9A79A" />
        <Stroke d="M-22 74Q-10 66 8 68" color="#E4D7CA" width={1.4} />
        <Path
          d="M-12 56C-14 36 6 20 26 16C26 26 23 34 18 40L10 41L15 44C8 52 -2 56 -12 56Z"
          fill="#FFFBF0"
        />
        <Stroke
          d="M-18 63Q0 38 20 22M-4 45L-4 35M4 37L5 28M-5 47L5 47M8 33L17 32"
          color="#D9B98A"
          width={1}
        />
      </>
    ),
  },
  'guide-breath': {
    topColor: '#123A5C',
    bottomColor: '#6AB0C4',
    subject: (
      <>
        <Stroke d="M-10 46Q-16 68 -10 88" color="#9AD3A4" width={1.6} />
        <Shapes d={LEAF} at="-10 88 2 -50, -10 88 2.4 44" fill="#7CC093" />
        <Stroke
          d={
            joinPaths(13, index =>
              transformPath(DANDELION_SEED, {
                x: -10,
                y: 44,
                angle: 100 + index * 24,
              }),
            ) +
            repeatPath(DANDELION_SEED, '10 34 .7 46, 20 46 .6 66, 23 27 .55 38')
          }
          color="#FFFBF0"
        />
        <Disc x={-10} y={44} r={3.6} fill="#F5D08A" />
      </>
    ),
  },
  'guide-sleep': {
    topColor: '#0C1234',
    bottomColor: '#3E4C92',
    subject: (
      <>
        <Glow at="0 48 40" color="#B8C4FF" />
        <Shapes d={CRESCENT} at="0 44 4.6" fill="#FFF0C2" />
        <Shapes
          d={SPARKLE}
          at="14 32 2.6, 26 22 1.4, -30 26 1.4"
          fill="#FFF3D1"
        />
        <Shapes d={CLOUD} at="17 74 2.2" fill="#8F9BD6" />
        <Shapes d={CLOUD} at="-11 79 2.7" fill="#CDD4F4" />
      </>
    ),
  },
  'guide-spices-and-herbs': {
    topColor: '#233414',
    bottomColor: '#7E9440',
    subject: (
      <>
        <Shapes d={SPRIG} at="-6 58 4 -14, -12 58 3 -40" fill="#B5DE8E" />
        <Stroke d="M4 60L22 30" color="#D9B98A" width={7} />
        <Shapes d={BOWL} at="0 76 5.2" fill="#F1E6D2" />
        <Stroke d="M-26 55H26M-11 80H11" color="#D9C8AA" width={4} />
        <Shapes d={SPICE_HEAP} at="-25 89 3" fill="#F2B632" />
        <Shapes d={SPICE_HEAP} at="26 89 2.6" fill="#D2582E" />
      </>
    ),
  },
  'guide-mind-and-habits': {
    topColor: '#3A1E3E',
    bottomColor: '#C9787E',
    subject: (
      <>
        <Path d="M-38 90V84H-19V79H0V74H19V69H38V90Z" fill="#E8BFA0" />
        <Shapes d={LEAF} at="-28 84 .9 -36, -28 84 .9 36" fill="#B5DE8E" />
        <Shapes d={SPRIG} at="-10 79 2, 9 74 3.1, 28 69 4" fill="#B5DE8E" />
        <Shapes d={BLOSSOM} at="28 29 4.6" fill="#FFE3EA" />
        <Shapes d={DOT} at="28 29 2" fill="#F2B632" />
      </>
    ),
  },
};
