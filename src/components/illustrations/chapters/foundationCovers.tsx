import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { ElementMedallion, ELEMENTS } from '../diagrams/ElementMedallion';
import { getRingPoint, SEGMENT_ANGLE } from '../diagrams/ringGeometry';
import { BIRD, Disc, Hills, LEAF, Shapes, SPRIG, Stroke } from '../parts';

export interface Cover {
  /** Dark enough for white text. */
  topColor: string;
  bottomColor: string;
  /** Stays in x -40..40 and y 12..92. */
  subject: ReactElement;
}

const SEASON_PETAL_COLORS = [
  '#D5E4F2',
  '#F7B7CB',
  '#F2A649',
  '#6FC2B4',
  '#6FA9DE',
  '#8FC47A',
];

export const FOUNDATION_COVERS: Record<string, Cover> = {
  'guide-five-elements': {
    topColor: '#1D1C48',
    bottomColor: '#6E5A9E',
    subject: (
      <>
        <Circle cy={53} r={26} fill="none" stroke="#F5D08A" strokeWidth={0.8} />
        <Disc x={0} y={53} r={5} />
        {ELEMENTS.map((element, index) => {
          const { x, y } = getRingPoint(index * 72, 26);
          return (
            <ElementMedallion
              key={element}
              element={element}
              x={x}
              y={y + 53}
              radius={12}
            />
          );
        })}
      </>
    ),
  },
  'guide-three-doshas': {
    topColor: '#0C332C',
    bottomColor: '#2C8670',
    subject: (
      <>
        <Shapes d={LEAF} at="-2 86 5.8 -38" fill="#6CC7A0" />
        <Shapes d={LEAF} at="2 86 5.8 38" fill="#6C9FD8" />
        <Shapes d={SPRIG} at="-6 81 4.4 -38, 6 81 4.4 38" fill="#FFFFFF70" />
        <Shapes d={LEAF} at="0 87 7" fill="#F0A64A" />
        <Shapes d={SPRIG} at="0 86 5.6" fill="#FFF3D1C0" />
      </>
    ),
  },
  'guide-daily-rhythm': {
    topColor: '#3A2350',
    bottomColor: '#FFA066',
    subject: (
      <>
        <Stroke d="M-30 76C-30 16 30 16 30 76" color="#FFF3D190" />
        <Disc x={0} y={31} r={10} />
        <Disc x={-29} y={71} r={7} fill="#FFD58A" />
        <Disc x={29} y={71} r={7} fill="#FF9A78" />
        <Shapes d={BIRD} at="-5 60 .9, 7 55 .6" fill="#3A2350" />
        <Hills y="82 76 80 73 78 73 81 76 82" colors="#5A3258 #3A2350" />
      </>
    ),
  },
  'guide-six-seasons': {
    topColor: '#0F3050',
    bottomColor: '#3F83A8',
    subject: (
      <>
        <Stroke d="M0 50V88" color="#8FC47A" width={1.6} />
        {SEASON_PETAL_COLORS.map((color, index) => (
          <Shapes
            key={color}
            d={LEAF}
            at={`0 48 3.6 ${(index - 0.5) * SEGMENT_ANGLE}`}
            fill={color}
          />
        ))}
        <Disc x={0} y={48} r={6} />
      </>
    ),
  },
};
