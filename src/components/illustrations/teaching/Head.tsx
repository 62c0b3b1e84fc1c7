import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { Mirrored } from './Mirrored';
import { palette } from './palette';

export interface HeadProps {
  mouth?: keyof typeof MOUTHS;
}

const MOUTHS = {
  closed: (
    <>
      <Path d="M-12 140q7-5 12-2 5-3 12 2-12 13-24 0" fill={palette.lips} />
      <Path d="M-12 140q12 4 24 0" stroke={palette.mouth} strokeWidth={0.8} />
    </>
  ),
  rolledTongue: (
    <>
      <Ellipse
        cy={142}
        rx={11}
        ry={8}
        fill={palette.mouth}
        stroke={palette.lips}
        strokeWidth={3.5}
      />
      <Path
        d="M-1 139c-5-5-10 2-8 9 3 10 15 10 18 0 2-7-3-14-8-9 5 6 3 10-1 10s-6-4-1-10"
        fill={palette.tongue}
        stroke={palette.mouth}
        strokeWidth={0.8}
      />
      <Ellipse cy={145} rx={3.5} ry={4} fill={palette.mouth} />
    </>
  ),
  teeth: (
    <>
      <Path d="M-15 138q15 0 30 0c-6 13-24 13-30 0" fill={palette.teeth} />
      <Path
        d="M-13 141q13 5 26 0M0 139v4M-5 139v4M5 139v4"
        stroke={palette.skinLine}
        strokeWidth={0.4}
      />
      <Path
        d="M-15 138q15 0 30 0c-6 13-24 13-30 0"
        stroke={palette.lips}
        strokeWidth={2.5}
      />
    </>
  ),
};

export function Head({ mouth = 'closed' }: HeadProps): ReactElement {
  return (
    <>
      <Path
        d="M-19 140v32q-1 12-17 17c10 30 62 30 72 0q-16-5-17-17v-32"
        fill={palette.skin}
      />
      <Path d="M-19 145v20q19 18 38 0v-20" fill={palette.skinShade} />
      <Circle cy={30} r={18} fill={palette.hair} />
      <Ellipse cy={39} rx={17} ry={6} fill={palette.accent} />
      <Ellipse cy={85} rx={51} ry={49} fill={palette.hair} />
      <Mirrored>
        <Path d="M42 103c10-9 14 4 7 14q-5 7-10 4" fill={palette.skinShade} />
      </Mirrored>
      <Path
        d="M0 58c12 18 38 18 44 40 0 38-22 64-44 64s-44-26-44-64c6-22 32-22 44-40"
        fill={palette.skin}
      />
      <Mirrored>
        <Ellipse
          cx={27}
          cy={121}
          rx={8}
          ry={6}
          fill={palette.tongue}
          opacity={0.3}
        />
        <Path
          d="M11 92q12-5 22 1M12 104q10 8 20 0"
          stroke={palette.hair}
          strokeWidth={2}
        />
        <Path
          d="M0 129q3 0 5-2 5 0 3-6"
          stroke={palette.skinLine}
          strokeWidth={1.6}
        />
      </Mirrored>
      {MOUTHS[mouth]}
    </>
  );
}
