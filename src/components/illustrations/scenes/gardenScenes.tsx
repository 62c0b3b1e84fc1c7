import {
  Backdrop,
  BLADE,
  BLOSSOM,
  BOWL,
  CLOUD,
  CROWN,
  Disc,
  DOT,
  DROP,
  Glow,
  Gradient,
  Hills,
  OVAL,
  Scatter,
  Shapes,
  SPARKLE,
  SPRIG,
  STONE,
  Stroke,
  Trees,
} from '../parts';
import { repeatPath } from '../parts/pathGeometry';

const BOWLS = '0 82 5.4, -86 81 3.4, 84 81 2.8';
const DEW_DROPS = '-6 51 7, -28 62 4, 14 42 3.2';

export const GARDEN_SCENES = {
  gardenPath: (
    <>
      <Backdrop colors="#C6E6E0 #FFF4D6 #FFF4D6" />
      <Disc x={0} y={42} r={7} fill="#FFD98A" />
      <Hills y="44 52 46 54 44" colors="#B7D8A8 #E6F0C8" />
      <Trees at="-78 58 4.6, 88 58 4" fill="#9CC98C" />
      <Shapes
        d={CLOUD}
        at="-44 60 3, 44 60 3, -106 60 3.4, 106 60 3.4"
        fill="#4F9A66"
      />
      <Hills y="58 58" colors="#A5CE7C #4A9254" />
      <Gradient
        d="M-5 58C-14 70 4 76 -26 101H22C32 78 0 70 5 58Z"
        colors="#FBEFD0 #E6C596"
      />
      <Stroke d="M-16 60V36C-16 14 16 14 16 36V60" color="#2C7450" width={3} />
      <Shapes
        d={SPRIG}
        at="-16 62 2.2, 16 62 2.2, -17 44 2.1 8, 17 44 2.1 -8, -15 28 1.8 56, 15 28 1.8 -56"
        fill="#2C7450"
      />
      <Shapes
        d={BLOSSOM}
        at="-16 50 1.5, -17 38 1.8 20, -12 25 1.6, 0 19 2 30, 12 25 1.6, 17 36 1.8 40, 15 49 1.4"
        fill="#F9A8BC"
      />
      <Shapes
        d={CROWN}
        at="-46 90 5.4, 52 90 5, -100 92 6, 106 92 6"
        fill="#256B48"
      />
      <Scatter
        d={BLOSSOM}
        count={22}
        area="76 98 -130 -28"
        size={1.9}
        fill="#FFD9E0"
      />
      <Scatter
        d={BLOSSOM}
        count={21}
        area="76 98 34 130"
        size={1.9}
        fill="#FFE08A"
      />
    </>
  ),
  morningDew: (
    <>
      <Backdrop colors="#F6F6C8 #B5DC9C #5FAE7E" />
      <Scatter d={DOT} count={16} area="4 70" size={11} fill="#FFF3" />
      <Scatter d={BLADE} count={30} area="102 110" size={8} fill="#4FA06C77" />
      <Stroke d="M-76 101Q-62 86 -48 77" color="#2A8052" width={2} />
      <Shapes d={SPRIG} at="-108 104 7 8, 100 106 -8 -10" fill="#3A9460" />
      <Gradient
        d="M-50 78C-44 30 6 22 40 50C16 80 -20 88 -50 78Z"
        colors="#56AE62 #17684A"
      />
      <Stroke
        d="M-48 77Q-12 52 38 50M-28 48Q-33 58 -33 68Q-24 76 -14 77M-10 39Q-16 50 -16 60Q-6 70 4 71M9 40Q4 46 4 54Q12 61 19 62"
        color="#A9DD94"
      />
      <Shapes d={repeatPath(DOT, '.12 .2')} at={DEW_DROPS} fill="#0F503C66" />
      <Shapes d={DOT} at={DEW_DROPS} fill="#CDF3E4CC" />
      <Gradient d={repeatPath(DROP, '39.6 65 1.5')} colors="#FFFFFF #CDF0EE" />
      <Shapes d={repeatPath(DOT, '-.35 -.38 .26')} at={DEW_DROPS} fill="#FFF" />
      <Shapes
        d={SPARKLE}
        at="0 44 2.6, 28 22 1.8, -74 36 2, 84 44 2"
        fill="#FFF"
      />
    </>
  ),
  bowls: (
    <>
      <Backdrop colors="#5A2E48 #A85A56" />
      <Glow at="0 54 70" color="#FFC98A" />
      <Stroke
        d={repeatPath(OVAL, '0 48 3.4, 0 37 5, 0 24 7')}
        color="#FFE2B099"
      />

      <Hills y="78 78" colors="#4C2638 #301828" />
      <Shapes d={repeatPath(STONE, '0 1.9 .9')} at={BOWLS} fill="#1F6B66" />
      <Gradient d={repeatPath(BOWL, BOWLS)} colors="#F6CB70 #A9662A" />
      <Shapes d={repeatPath(OVAL, '0 -4')} at={BOWLS} fill="#FFE7A8" />
      <Shapes d={repeatPath(OVAL, '0 -4 .9')} at={BOWLS} fill="#99591F" />
      <Stroke
        d={repeatPath('M-4.5 -2.2Q0 -.6 4.5 -2.2', BOWLS)}
        color="#8A4E1E"
      />
      <Stroke d="M24 95L44 86" color="#D9A878" width={3} />
    </>
  ),
};
