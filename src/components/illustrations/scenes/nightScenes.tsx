import {
  Backdrop,
  BLADE,
  BLOSSOM,
  CRESCENT,
  Disc,
  DOT,
  Glow,
  Hills,
  LEAF,
  Peaks,
  PINE,
  PLUME,
  REFLECTION,
  Scatter,
  Shapes,
  SPARKLE,
  SPRIG,
  Stars,
  Stroke,
  Water,
} from '../parts';
import { repeatPath } from '../parts/pathGeometry';

const JASMINE =
  '-4 52 8 10, 24 70 5.4 40, -29 72 4.6, -82 50 5 20, 86 56 5.6, 106 78 3.6 30';
const FIREFLIES = '-36 30 7, 38 22 6, 40 62 7, -78 48 8, 88 40 8';
const CONSTELLATION = '-34 40, -20 29, -6 31, 6 38, 12 51, 32 47, 31 32';

export const NIGHT_SCENES = {
  moonlitLake: (
    <>
      <Backdrop colors="#0A1636 #34568C #34568C" />
      <Stars area="0 44" />
      <Disc x={0} y={28} r={11} />
      <Water y={60} colors="#3A6094 #0B1A3A">
        <Peaks
          at="-100 60 2.2, -46 60 2.7, 48 60 2.3, 102 60 3"
          colors="#1A2E5A #24406E"
          snow="#8CA5CE"
        />
      </Water>
      <Shapes d={REFLECTION} at="0 63" fill="#FFF3D1CC" />
      <Hills y="84 90 104 92 82" colors="#07122A #07122A" />
      <Shapes
        d={PINE}
        at="-44 98 3.6, -62 94 4.8, -104 90 4, 46 99 2.8, 96 90 5, 114 88 3.6"
        fill="#07122A"
      />
    </>
  ),
  nightJasmine: (
    <>
      <Backdrop colors="#161A3E #1C4650" />
      <Stars area="0 44" />
      <Shapes d={CRESCENT} at="30 18 1.4" fill="#FFF3D1" />
      <Glow at="-2 56 50" color="#A9C4F0" />
      <Shapes
        d={SPRIG}
        at="-6 104 9 -24, 0 106 8 34, -92 106 8 8, 96 106 -8 -10"
        fill="#1B5A52"
      />
      <Shapes
        d={SPRIG}
        at="0 104 6 -54, -2 106 6 58, 0 106 5.4, -70 108 5.6 -30, 80 108 5.6 34"
        fill="#358468"
      />
      <Shapes
        d={repeatPath(BLOSSOM, '0 0 .9 36')}
        at={JASMINE}
        fill="#BCC8E4"
      />
      <Shapes d={BLOSSOM} at={JASMINE} fill="#FFFDF5" />
      <Shapes d={repeatPath(DOT, '0 0 .3')} at={JASMINE} fill="#F29A3C" />
    </>
  ),
  starField: (
    <>
      <Backdrop colors="#090A26 #251C56 #5A3C7C" />
      <Glow at="-70 72 50, -24 54 46, 22 34 46, 70 14 50" color="#7E6CD0" />
      <Scatter d={DOT} count={150} area="0 86" size={0.3} fill="#DCD6FFAA" />
      <Stars area="2 76" />
      <Stroke d={`M${CONSTELLATION}L6 38`} color="#FFF6" width={0.4} />
      <Shapes
        d={repeatPath(SPARKLE, '0 0 1.6')}
        at={CONSTELLATION}
        fill="#FFF3D1"
      />
      <Hills y="82 76 86 78 84 79" colors="#261C50 #181238" />
      <Hills y="92 95 88 94 90" colors="#0B0A22 #0B0A22" />
      <Shapes d={PINE} at="-34 94 1.8, -26 93 1.3, 84 95 2.4" fill="#0B0A22" />
    </>
  ),
  crickets: (
    <>
      <Backdrop colors="#0A2226 #1F5648" />
      <Disc x={0} y={46} r={25} fill="#EEF0BC" />
      <Scatter d={PLUME} count={24} area="102 110" size={4.6} fill="#2F7456" />
      <Shapes
        d="M-52 101Q-34 50 40 60Q-28 56 -47 101Z"
        at="0 0"
        fill="#061A18"
      />
      <Shapes
        d="M-17 52Q-6 43 6 45C12 40 17 50 9 51Q-4 57 -17 52Z"
        at="0 0"
        fill="#061A18"
      />
      <Shapes d={LEAF} at="0 52 .9 -40" fill="#061A18" />
      <Stroke
        d="M-2 50L-10 38L-16 64M3 51L1 55L3 59M8 50L12 54L12 58"
        color="#061A18"
        width={1.2}
      />
      <Stroke
        d="M11 44Q12 32 3 27M12 45Q17 36 15 29M-16 52L-21 50"
        color="#061A18"
        width={0.5}
      />
      <Scatter d={BLADE} count={56} area="101 108" size={3.4} fill="#061A18" />
      <Glow at={FIREFLIES} color="#E6F57A" />
      <Shapes d={repeatPath(DOT, '0 0 .14')} at={FIREFLIES} fill="#FBFFC4" />
    </>
  ),
};
