import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { palette } from './palette';

interface HandProps {
  pose: keyof typeof POSE_PATHS;
  transform?: string;
}

const INNER_WRIST = 'M62 250 42 215C36 204 10 206-8 196';
const FOLDED_KNUCKLES =
  'L0 162C-4 152 8 147 13 155L20 167 13 155C10 146 22 143 27 151L34 164';
const OUTER_WRIST = 'L104 236';

/** Paths in painting order. */
const POSE_PATHS = {
  vishnuMudra: [
    'M-26 244-23 202C-37 186-41 160-43 134L-58 84C-62 71-47 66-42 78L-27 116-30 48C-31 33-12 32-11 47L-5 108 35 112C38 126 37 140 42 146 50 141 54 127 63 117 72 108 84 114 79 125 72 142 68 158 56 172 46 186 34 194 26 203L27 244',
    'M-12 198q13 4 26 0M17 168q-5 10-3 20M-33 142q12-5 24-5',
    'M-6 102C-7 86 14 85 15 101L19 148C20 162 2 164 0 150Z',
    'M15 105C15 90 36 91 36 106L35 146C35 159 19 159 19 147Z',
    'M5 147q4-3 9-1c2 13-8 14-9 1M23 144q4-2 8 0c1 12-9 12-8 0M0 106q5-2 10-1M21 108q5-2 10 0',
  ],
  thumbOnNostril: [
    `${INNER_WRIST}C-18 193-30 186-37 177C-41 171-34 165-29 171C-23 178-16 182-8 185C-19 179-29 168-34 158C-37 150-28 146-24 153C-18 163-8 171 6 174${FOLDED_KNUCKLES}C32 146 22 136 10 130C2 125 7 115 16 119C34 126 46 140 52 156C56 168 58 182 64 192${OUTER_WRIST}`,
    'M17 122c-8-4-10 3-3 6q3-2 3-6',
  ],
  ringFingerOnNostril: [
    `${INNER_WRIST}C-22 186-31 170-33 152C-33 144-24 143-23 151C-22 162-16 174-8 182C-19 168-24 146-17 125C-14 116-4 119-6 128C-10 144-5 160 6 174${FOLDED_KNUCKLES}C38 169 44 166 48 160Q52 153 59 149C67 146 71 153 66 159C58 169 59 181 64 192${OUTER_WRIST}`,
    'M-15 129c1-9 8-7 6 1z',
  ],
  fingerOnEar: [
    'M130 186 100 142C99 128 96 114 86 107 76 102 60 104 49 105 42 106 42 114 49 114L74 116 76 150Q78 155 82 158L106 210',
    'M80 139l-9-1c-7 0-7 9-1 10l9 2',
    'M80 128l-13-1c-7 0-7 10-1 11l13 1',
    'M82 117l-16-1c-8 0-8 10-1 11l15 1',
  ],
  flat: [
    'M0-4C-4-5-7-9-12-10q-3 1 1 5l-11 0q-3 1.3 0 2.6-5 1.4 0 2.8-3 1.4 1 2.6-1 2.4 3 2.6C-10 6-5 6 0 4',
    'M-22-2.4h8M-22 .4h8M-21 3h7',
  ],
};

export function Hand({ pose, transform }: HandProps): ReactElement {
  return (
    <G
      transform={transform}
      fill={palette.hand}
      stroke={palette.skinLine}
      strokeWidth={pose === 'flat' ? 0.4 : 1.3}
    >
      {POSE_PATHS[pose].map(path => (
        <Path key={path} d={path} />
      ))}
    </G>
  );
}
