import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import {
  BOWL,
  CLOUD,
  DROP,
  LEAF,
  Lotuses,
  OVAL,
  Shapes,
  SPARKLE,
  SPRIG,
  Stroke,
} from './parts';
import { repeatPath } from './parts/pathGeometry';

export const LIGHT_SPOT_COLORS = {
  primary: '#17745C',
  secondary: '#A5CFBC',
  surface: '#FFFDF6',
  accent: '#EBAE4E',
};
export const DARK_SPOT_COLORS = {
  primary: '#3FA285',
  secondary: '#2F6553',
  surface: '#DCE9DF',
  accent: '#E6B565',
};

type RenderSubject = (colors: typeof LIGHT_SPOT_COLORS) => ReactElement;

const SHIELD =
  'M0 -30Q11 -22 24 -21C26 6 18 21 0 30C-18 21 -26 6 -24 -21Q-11 -22 0 -30Z';

export const SPOT_SUBJECTS = {
  journal: ({ primary, surface, accent }) => (
    <>
      <Path d="M-31 -13H31V24H5Q0 28 -5 24H-31Z" fill={primary} />
      <Path
        d="M0 -14Q12 -22 28 -17V20Q12 16 0 22Q-12 16 -28 20V-17Q-12 -22 0 -14Z"
        fill={surface}
      />
      <Stroke
        d="M0 -14V22M-22 -8Q-14 -10 -6 -6M-22 0Q-14 -2 -6 2M-22 8Q-17 7 -13 8"
        color={primary}
        width={1}
      />
      <Path d="M11 5C6 -10 14 -26 27 -32C29 -16 24 -2 11 5Z" fill={accent} />
      <Stroke d="M8 12Q14 -4 22 -20" color={primary} width={1} />
    </>
  ),
  search: ({ primary, surface, accent }) => (
    <>
      <Stroke d="M10 10L24 26" color={accent} width={7} />
      <Circle
        cx={-4}
        cy={-7}
        r={21}
        fill={surface}
        stroke={primary}
        strokeWidth={4.5}
      />
      <Shapes d={SPRIG} at="-8 7 2.9 16" fill={primary} />
    </>
  ),
  sessions: ({ primary, surface, accent }) => (
    <>
      <Circle cy={-16} r={15} fill={accent} />
      <Shapes d={OVAL} at="0 27 5.2" fill={accent} />
      <Circle cy={-16} r={7} fill={primary} />
      <Path
        d="M-9 -6Q0 -9 9 -6L7 13C30 14 24 27 0 24C-24 27 -30 14 -7 13Z"
        fill={primary}
      />
      <Stroke
        d="M-8 -4Q-13 10 -21 14M8 -4Q13 10 21 14"
        color={primary}
        width={4.4}
      />
      <Shapes d={SPARKLE} at="0 2 1.8" fill={surface} />
    </>
  ),
  downloads: ({ primary, surface, accent }) => (
    <>
      <Circle cy={4} r={14} fill={surface} />
      <Stroke
        d="M-24 6V-2C-24 -34 24 -34 24 -2V6"
        color={primary}
        width={4.5}
      />
      <Stroke d="M-23 5V16M23 5V16" color={accent} width={11} />
      <Stroke d="M0 -3V11M-6 5L0 11L6 5" color={primary} width={2.6} />
    </>
  ),
  balance: ({ primary, accent }) => (
    <>
      <Stroke
        d="M0 -24V31M-10 31H10M-22 -16Q0 -24 22 -16"
        color={primary}
        width={3}
      />
      <Stroke d="M-32 4L-22 -16L-12 4M12 4L22 -16L32 4" color={primary} />
      <Shapes d={LEAF} at="-22 5 1.2, 22 5 1.2" fill={primary} />
      <Shapes
        d="M-11 0L11 0C9 10 -9 10 -11 0Z"
        at="-22 4, 22 4"
        fill={accent}
      />
      <Circle cy={-21} r={4} fill={accent} />
    </>
  ),
  offline: ({ primary, surface, accent }) => (
    <>
      <Circle cx={14} cy={-17} r={12} fill={accent} />
      <Shapes d={CLOUD} at="-10 -2 -2.5" fill={surface} />
      <Shapes d={CLOUD} at="0 14 3.2" fill={primary} />
      <Stroke d="M-10 3Q-7 7 -4 3M4 3Q7 7 10 3" color={surface} width={1.5} />
    </>
  ),
  error: ({ primary, surface, accent }) => (
    <>
      <Shapes d={BOWL} at="0 29 5.8" fill={primary} />
      <Shapes d={OVAL} at="0 6 5.8" fill={surface} />
      <Stroke
        d="M6 12.5L1 18L7 23L3 31M1 18L-9 21"
        color={accent}
        width={1.6}
      />
      <Stroke d="M0 8Q-2 -4 0 -12" color={primary} width={1.6} />
      <Shapes d={LEAF} at="0 -10 2 38, -1 -5 1.6 -52" fill={primary} />
    </>
  ),
  privacy: ({ primary, surface, accent }) => (
    <>
      <Path d={SHIELD} fill={primary} />
      <Stroke d={repeatPath(SHIELD, '0 0 .84')} color={surface} />
      <Stroke d="M-5 -3V-7C-5 -14 5 -14 5 -7V-3" color={surface} width={2.4} />
      <Path d="M-9 -4H9V8Q9 11 6 11H-6Q-9 11 -9 8Z" fill={accent} />
      <Shapes d={DROP} at="0 7 .7" fill={primary} />
    </>
  ),
  complete: ({ primary, surface }) => (
    <>
      <Shapes d={OVAL} at="0 27 5" fill={primary} />
      <Lotuses at="0 26 3.2" fill="#DE922C" />
      <Circle cy={-23} r={11} fill={primary} />
      <Stroke d="M-5 -23L-1 -19L5 -27" color={surface} width={2.4} />
    </>
  ),
} satisfies Record<string, RenderSubject>;

export type SpotSubject = keyof typeof SPOT_SUBJECTS;
