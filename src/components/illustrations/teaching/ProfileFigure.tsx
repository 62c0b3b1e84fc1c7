import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import { Hand } from './Hand';
import { palette } from './palette';
import { ProfileHead } from './ProfileHead';

interface ProfileFigureProps {
  belly: keyof typeof BELLY_CURVES;
}

const BELLY_CURVES = {
  contracted: 'C8 140 6 160 16 176',
  expanded: 'C22 142 26 162 16 176',
};

export function ProfileFigure({ belly }: ProfileFigureProps): ReactElement {
  return (
    <>
      <Ellipse cx={12} cy={209} rx={62} ry={10} fill={palette.shadow} />
      <Path
        d="M-26 172c-8 20-2 36 18 36h58c22 0 24-22 4-26l-38-10"
        fill={palette.trousersShade}
      />
      <Path
        d={`M-15 93l23 9q12 10 11 26${BELLY_CURVES[belly]}Q-6 184-28 178C-18 150-20 146-24 120q-1-18 9-27`}
        fill={palette.shirt}
      />
      <Path
        d={`M19 128${BELLY_CURVES.expanded}`}
        stroke={palette.accent}
        strokeDasharray="1 4"
        strokeWidth={1.4}
      />
      <Path
        d={`M19 128${BELLY_CURVES[belly]}`}
        stroke={palette.accent}
        strokeWidth={2.5}
      />
      <G transform="translate(1 11) scale(.45)">
        <ProfileHead />
      </G>
      <Path
        d="M-15 116l1 33q0 4 3 8l24 27 6-6-21-30 1-32"
        fill={palette.hand}
      />
      <Path
        d="M-16 127l-1-13c0-12 18-12 18 0v13"
        fill={palette.trousersShade}
      />
      <Hand pose="flat" transform="translate(15 180) scale(-1 1) rotate(-24)" />
    </>
  );
}
