import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { palette } from './palette';

export interface ProfileHeadProps {
  mouth?: keyof typeof MOUTH_PATHS;
}

const MOUTH_PATHS = {
  closed: {
    outline: 'L43 136 40 140 42 144',
    lips: 'M42 134q3 3-1 6 3 4-1 7l-7-7z',
  },
  open: {
    outline: 'L43 134Q16 140 41 148',
    lips: 'M42 131q4 4-1 5l-11 4 11 6q3 3-2 5l-12-11z',
  },
};

export function ProfileHead({
  mouth = 'closed',
}: ProfileHeadProps): ReactElement {
  const { outline, lips } = MOUTH_PATHS[mouth];
  return (
    <>
      <Path
        d="M-36 125c8 24 8 42 0 60q22 24 56 22c-10-14-12-30-6-50L-10 90"
        fill={palette.skin}
      />
      <Path d="M-14 130q2 36 26 44l2-14" fill={palette.skinShade} />
      <Path
        d={`M-20 70C0 44 36 52 39 86q0 8-1 12 3 10 11 21 3 6-8 9${outline}L38 152C40 168 14 168 0 154Q-20 136-20 70`}
        fill={palette.skin}
      />
      <Circle cx={-42} cy={40} r={18} fill={palette.hair} />
      <Path d="M-49 56q8-14 24-17" stroke={palette.accent} strokeWidth={5} />
      <Path
        d="M37 72C30 28-44 24-56 80c-4 26 8 50 25 62 9-12 13-26 25-38 18-6 20-28 43-32"
        fill={palette.hair}
      />
      <Path d="M-4 104c-14-12-22 4-13 15q6 8 12 2" fill={palette.skinShade} />
      <Path
        d="M18 92q9-4 17-1M18 104q7 6 14 1"
        stroke={palette.hair}
        strokeWidth={2}
      />
      <Path d="M37 119q-4 5 3 6" stroke={palette.skinLine} strokeWidth={1.4} />
      <Path d={lips} fill={palette.lips} />
    </>
  );
}
