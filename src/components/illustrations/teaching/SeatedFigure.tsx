import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import { Hand } from './Hand';
import { Head } from './Head';
import { Mirrored } from './Mirrored';
import { palette } from './palette';

interface SeatedFigureProps {
  handsOn: keyof typeof ARM_POSES;
}

const ARM_POSES = {
  knees: {
    armPath: 'M29 112l10 31q2 5 6 10l18 25 7-4-18-35-10-31',
    handTransform: 'translate(66 175) rotate(-116)',
    highlightY: null,
  },
  belly: {
    armPath: 'M30 112l10 28-17 15 4 7 23-15q4-3 3-8l-10-31',
    handTransform: 'translate(26 158) rotate(-18)',
    highlightY: 160,
  },
  ribs: {
    armPath: 'M30 112l16 23-16-1v8l26 4q8-1 4-9l-17-29',
    handTransform: 'translate(31 138) rotate(4)',
    highlightY: 136,
  },
  chest: {
    armPath: 'M30 112l7 23-15-17-6 6 22 26q10 6 11-5l-6-37',
    handTransform: 'translate(20 122) rotate(52)',
    highlightY: 114,
  },
};

export function SeatedFigure({ handsOn }: SeatedFigureProps): ReactElement {
  const { armPath, handTransform, highlightY } = ARM_POSES[handsOn];
  return (
    <>
      <Ellipse cy={211} rx={78} ry={14} fill={palette.shadow} />
      <Path
        d="M-26 168c-18 8-54 12-54 27 0 18 50 14 80 10 30 4 80 8 80-10 0-15-36-19-54-27"
        fill={palette.trousersShade}
      />
      <Path
        d="M4 203c10 2 16-1 22 3l15 7q3 5-5 5c-10 0-18-5-32-5M-12 208l-28 4q-6 6 3 6l25-4"
        fill={palette.skin}
      />
      <Path
        d="M72 184c-18-2-40 6-62 13l16 9 38 2c18-2 19-20 8-24M-72 184c20-2 52 10 82 18l-3 13c-20-2-50-3-70-6-20-2-21-20-9-25"
        fill={palette.trousers}
      />
      <Path
        d="M-16 91l-13 6c2 19 8 33 7 49q-1 16-6 30 28 14 56 0-5-14-6-30c-1-16 5-30 7-49l-13-6"
        fill={palette.shirt}
      />
      {highlightY !== null && (
        <Ellipse
          cy={highlightY}
          rx={16}
          ry={12}
          fill={palette.arrow}
          stroke={palette.accent}
          strokeOpacity={0.45}
          strokeWidth={9}
        />
      )}
      <G transform="translate(0 5) scale(.46)">
        <Head />
      </G>
      <Mirrored>
        <Path d={armPath} fill={palette.hand} />
        <Path d="M16 91c18 3 23 6 28 21l-15 6h-9" fill={palette.shirt} />
        <Hand pose="flat" transform={handTransform} />
      </Mirrored>
    </>
  );
}
