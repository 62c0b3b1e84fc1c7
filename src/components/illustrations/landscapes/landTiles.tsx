import type { ReactElement } from 'react';
import type { Season } from '../../../types/ayurveda';
import {
  BLOSSOM,
  CLOUD,
  CRANE,
  DOT,
  Gradient,
  Hills,
  LEAF,
  LILY_PAD,
  PALM,
  Peaks,
  PINE,
  PLUME,
  RAIN,
  Ripples,
  Scatter,
  Shapes,
  Trees,
  TRUNK,
  Water,
} from '../parts';

type RenderTile = (tintColors: (colors: string) => string) => ReactElement;

/**
 * A tile spans x -130..130 and y 0..70, and its two edges match. The subject
 * stays in x 45..130 and above y 50, the region that every crop shows.
 */
export const LAND_TILES: Record<Season, RenderTile> = {
  shishira: tintColors => (
    <>
      <Peaks
        at="-92 48 2.4, -36 48 3.4, 14 48 2.6, 62 48 3.9"
        colors={tintColors('#7F9FC6 #BCD2E8')}
        snow={tintColors('#FFFFFF')}
      />
      <Hills y="40 45 39 46 42 40" colors={tintColors('#E9F2FA #7FA5CC')} />
      <Shapes
        d={PINE}
        at="-104 47 1.2, -54 46 1.5, -45 45 1.1, 28 48 .9, 35 49 1.3"
        fill={tintColors('#6489AE')}
      />
      <Hills y="47 56 50 55 47" colors={tintColors('#F6FAFF #4F7CB4')} />

      <Shapes
        d={TRUNK}
        at="100 52.6 4.7, 121 49.8 2.5"
        fill={tintColors('#FFFFFF')}
      />
      <Shapes
        d={TRUNK}
        at="100 53 4.6, 121 50 2.4"
        fill={tintColors('#34496B')}
      />

      <Scatter d={DOT} count={70} area="4 60" size={0.55} fill="#FFF9" />
    </>
  ),
  vasanta: tintColors => (
    <>
      <Hills y="28 21 32 20 31 23 28" colors={tintColors('#9CCBA8 #E4F0C8')} />
      <Hills y="38 33 42 34 42 38" colors={tintColors('#84BF7C #3F8E5E')} />
      <Trees
        at="-96 40 1.6, -48 44 2.1, -30 45 1.3, 44 41 1.5"
        fill={tintColors('#FFDDE2')}
      />
      <Hills y="47 53 46 52 47" colors={tintColors('#4C9F62 #14543E')} />
      <Trees at="99 53 4.3" fill={tintColors('#FBB0C4')} />
      <Scatter
        d={BLOSSOM}
        count={18}
        area="14 33 84 115"
        size={0.8}
        fill={tintColors('#FFF4F2')}
      />
      <Scatter
        d={LEAF}
        count={12}
        area="22 46 50 84"
        size={0.22}
        angle={60}
        fill={tintColors('#FFD3DD')}
      />
      <Scatter
        d={BLOSSOM}
        count={44}
        area="53 69"
        size={0.6}
        fill={tintColors('#FBE38E')}
      />
    </>
  ),
  grishma: tintColors => (
    <>
      <Gradient
        d="M-120 50L-98 27H-80L-70 36L-52 34L-44 20H-22L-17 28H-8L4 39L26 36L35 24H56L62 32H70L92 50Z"
        colors={tintColors('#D98850 #F3BE7C')}
      />
      <Hills y="36 44 37 45 36" colors={tintColors('#F0B466 #C9702F')} />
      <Hills y="49 43 52 44 51 49" colors={tintColors('#D98A40 #96441F')} />

      <Shapes
        d={PALM}
        at="94 54 4.3, 113 54 2.9, 80 53 -2.3, -46 51 2.2, -55 49 -1.5"
        fill={tintColors('#4D4A22')}
      />
      <Hills y="60 64 57 63 60" colors={tintColors('#A5532A #54240F')} />
    </>
  ),
  varsha: tintColors => (
    <>
      <Shapes
        d={CLOUD}
        at="-96 21 2, -34 20 2.2, 20 22 1.6, 64 21 -2.4"
        fill={tintColors('#5C7F88CC')}
      />
      <Hills y="30 34 22 35 26 30" colors={tintColors('#5E948A #B5D2C6')} />
      <Hills y="38 34 42 35 41 38" colors={tintColors('#3C8468 #1C5A4A')} />
      <Water y={45} colors={tintColors('#9CC4C0 #1F555A')} />
      <Ripples
        at="-40 49 .7, 12 48 .6, 54 52 .9, -8 60 1.1, 84 64 1, -90 56 1"
        color={tintColors('#DDF0EC99')}
      />
      <Gradient
        d="M68 55Q100 40 130 53Q104 59 68 55Z"
        colors={tintColors('#2A7A54 #124A3A')}
      />
      <Trees at="102 52 3.8" fill={tintColors('#1F7A55')} />
      <Scatter
        d={RAIN}
        count={110}
        area="20 62"
        size={1}
        fill={tintColors('#F0FAFA88')}
      />
    </>
  ),
  sharat: tintColors => (
    <>
      <Water y={37} colors={tintColors('#B2DEEA #2C74AA #17477A')}>
        <Peaks
          at="-96 37 1.8, -38 37 2.4, 10 37 1.5, 56 37 2.1, 104 37 1.5"
          colors={tintColors('#6C8FB4 #A2BEC8')}
        />
        <Shapes
          d={CLOUD}
          at="-116 37 .9, -58 37 1, -42 37 .7, 26 37 .6, 38 37 .8"
          fill={tintColors('#6E9458')}
        />
      </Water>
      <Gradient
        d="M72 53Q102 39 130 52Q104 58 72 53Z"
        colors={tintColors('#9AA552 #4C6E3E')}
      />
      <Trees at="106 51 3.8" fill={tintColors('#F2A848')} />
      <Scatter
        d={PLUME}
        count={9}
        area="52 54 74 92"
        size={1.7}
        fill={tintColors('#FFFBEE')}
      />
      <Shapes d={CRANE} at="8 13 .5, 22 9 .4" fill={tintColors('#FFFFFF')} />
      <Shapes
        d={LILY_PAD}
        at="-44 47 1, -32 49 .7, 52 60 1.2, 65 63 .9"
        fill={tintColors('#3F8A68')}
      />
    </>
  ),
  hemanta: tintColors => (
    <>
      <Peaks
        at="-92 46 2.4, -48 46 2.3, -2 46 3.3, 52 46 2.6, 92 46 2.4"
        colors={tintColors('#6BA798 #9CC4AC')}
      />
      <Hills y="38 42 35 44 37 38" colors={tintColors('#46907A #246A58')} />
      <Shapes
        d={PINE}
        at="-102 48 1.6, -52 48 2, -41 47 1.4, 54 46 1.1, 61 46 1.5"
        fill={tintColors('#236C58')}
      />
      <Hills y="49 46 52 49" colors={tintColors('#1F705A #0C4536')} />
      <Shapes
        d={PINE}
        at="89 54 3.4, 105 55 4.8, 120 55 3.2"
        fill={tintColors('#094536')}
      />
      <Hills y="58 62 57 58" colors={tintColors('#0E503F #06281F')} />
    </>
  ),
};
