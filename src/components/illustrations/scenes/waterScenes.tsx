import {
  Backdrop,
  BIRD,
  CLOUD,
  CROWN,
  Disc,
  DOT,
  GLINT,
  Glow,
  Gradient,
  Hills,
  LILY_PAD,
  Lotuses,
  Peaks,
  PINE,
  RAIN,
  REFLECTION,
  Ripples,
  Scatter,
  Shapes,
  SPRIG,
  STONE,
  Stroke,
  Trees,
  Water,
  WAVE,
} from '../parts';
import { repeatPath } from '../parts/pathGeometry';

const SWAN =
  'M-9 -5.6Q-6 -4 -3 -5.4Q2 -6.4 4.8 -3C6 -5 3 -7.6 3.6 -10.4C4.2 -13 8 -12.8 7.6 -10L6 -10.4Q4.8 -10.2 5.6 -8.4C9 -3 8 0 3 0L-3 0Q-8 -1 -9 -5.6Z';

export const WATER_SCENES = {
  stillWater: (
    <>
      <Backdrop colors="#86BFCC #FBEBD8 #FBEBD8" />
      <Water y={54} colors="#CDE6E0 #2F8494">
        <Peaks
          at="-84 54 2.6, -14 54 3.6, 34 54 2.3, 96 54 3"
          colors="#5A93A8 #B9D8D4"
          snow="#F8FBF6"
        />
        <Scatter d={PINE} count={70} area="55 57" size={1} fill="#3F8084" />
      </Water>
      <Ripples at="0 86 3" />
      <Shapes d="M7.4 -11.2L9.4 -9.4L7 -10Z" at="0 87 1.5" fill="#F09A3C" />
      <Shapes d={SWAN} at="0 87 1.5" fill="#FFFDF5" />
    </>
  ),
  riverStones: (
    <>
      <Backdrop colors="#CFE4CF #FAF3DA #FAF3DA" />
      <Disc x={0} y={38} r={20} fill="#FFFCEE" />
      <Hills y="40 34 50 56 42 36" colors="#A3C6A6 #DCE9CC" />
      <Water y={60} colors="#B1D8CA #3D8B88" />
      <Ripples at="0 85 3.6" />
      <Shapes
        d={STONE}
        at="0 86 5, 1 54 2.8, -72 80 2.6, 88 88 3.2"
        fill="#4C6166"
      />
      <Shapes
        d={STONE}
        at="-1 67.5 -3.8 -3, -58 86 1.5, 66 74 1.6"
        fill="#7E8F8C"
      />
      <Shapes d={STONE} at="0 43 -1.8 5, 108 92 1.6" fill="#C58F66" />
      <Stroke
        d="M-19 76Q-16 71 -8 70M-14 59Q-11 55 -4 55"
        color="#FFF5"
        width={1.2}
      />
    </>
  ),
  lotusPool: (
    <>
      <Water y={-1} colors="#8CCBB6 #2C8A80 #115558" />
      <Glow at="0 48 58" color="#FFEBD0" />
      <Ripples at="0 72 4.4, -84 40 1.6" color="#FFF3" />
      <Shapes
        d={LILY_PAD}
        at="-38 24 2.6, 36 18 -2, 76 44 4, -104 26 3, 112 22 2.4"
        fill="#4FA580"
      />
      <Shapes
        d={LILY_PAD}
        at="0 72 7, -50 91 -4.4, 48 93 3.6, -86 70 5, 102 80 -5"
        fill="#74BE84"
      />
      <Lotuses at="0 70 3.7, -86 69 1.7, 76 43 1.3" fill="#E8658F" />
    </>
  ),
  waterfall: (
    <>
      <Backdrop colors="#CDEAE2 #F6F4D8 #F6F4D8" />
      <Hills y="14 8 20 10 16" colors="#8DBBA6 #3E7870" />
      <Gradient d="M-15 24Q0 20 15 24L19 80H-19Z" colors="#8FD3DC #FFFFFF" />
      <Stroke
        d="M-7 28V52M1 25V40M7 32L8 62M-1 48V70M-9 58L-10 72"
        color="#FFF"
        width={1}
      />
      <Gradient
        d="M-131 26L-70 16L-22 19Q-12 20 -12 30L-15 44L-13 54L-18 80H-131ZM131 18L70 24L22 20Q12 21 12 32L15 48L14 60L19 80H131Z"
        colors="#5A7F74 #23494A"
      />
      <Shapes
        d="M0 0L9 0L7 20L10 28L8 56L-3 56L1 34L-2 24Z"
        at="-30 24, 32 24 -1, -58 24 -1, 58 24, -100 24, 102 24 -1"
        fill="#0B2A3030"
      />
      <Shapes
        d={CROWN}
        at="-36 18 4, -70 16 5, -112 22 5, 38 20 4.2, 76 22 4.4, 114 17 5"
        fill="#3E9160"
      />
      <Shapes
        d={CROWN}
        at="-29 22 2.2, 31 23 2.2, -56 25 3, 58 28 3, -96 29 3, 104 26 3"
        fill="#6DB46E"
      />
      <Water y={78} colors="#8ADAD2 #1F8790" />
      <Ripples at="0 83 3.4" />
      <Shapes d={CLOUD} at="-13 82 1.3, 0 83 1.8, 13 82 1.2" fill="#FFF" />
      <Shapes
        d={SPRIG}
        at="-48 104 4 14, -58 104 3.4 -24, 50 104 -3.6 -14, 104 104 4.4"
        fill="#0F4638"
      />
    </>
  ),
  sunOnWater: (
    <>
      <Backdrop colors="#E8744F #FFD58A #FFD58A" />
      <Disc x={0} y={40} r={15} />
      <Shapes
        d={GLINT}
        at="-32 26 6, 36 36 5, -88 38 7, 92 20 7"
        fill="#FFE9C4AA"
      />
      <Water y={58} colors="#F7B26C #B9545A #6A3A62">
        <Peaks
          at="-104 58 1.8, -70 58 1.2, 92 58 1.6"
          colors="#B85A58 #DC8462"
        />
      </Water>
      <Shapes d={REFLECTION} at="0 61 1.2" fill="#FFEDB8" />
      <Shapes d={BIRD} at="28 16 .9, 39 22 .6" fill="#8C3C3E" />
    </>
  ),
  ocean: (
    <>
      <Backdrop colors="#8CCDE6 #FDF1DA #FDF1DA" />
      <Disc x={28} y={22} r={8} />
      <Shapes d={CLOUD} at="-34 20 1.4, -96 28 2, 92 24 -1.8" fill="#FFFC" />
      <Water y={44} colors="#5DB4CE #1B6CA0" />
      <Shapes d={WAVE} at="-92 76 2.2, -4 76 3.7, 92 76 2.4" fill="#F4FCFA" />
      <Gradient
        d={repeatPath(WAVE, '-94 78 2.1, -7 78 3.5, 90 78 2.3')}
        colors="#38ACC8 #14568E"
      />
      <Scatter d={DOT} count={12} area="42 62 21 32" size={1} fill="#FFF" />
      <Hills y="72 77 70 77 71 78 70 76 71" colors="#E8F8F6 #E8F8F6" />
      <Hills y="75 78 73 78 74 79 73 77 74" colors="#35A5BE #17679A" />
      <Hills y="90 85 92 86 92 85 91 86" colors="#15598E #0E3F70" />
    </>
  ),
  rain: (
    <>
      <Backdrop colors="#46627E #B0C8CC #B0C8CC" />
      <Gradient
        d={repeatPath(CLOUD, '-100 30 3.6, -28 28 3.2, 36 22 -3, 104 32 3')}
        colors="#DCE8EE #7E98AA"
      />
      <Hills y="52 44 60 48 58 46" colors="#56868A #9DBDBA" />
      <Water y={66} colors="#7FA8B2 #21485E" />
      <Ripples at="0 82 2.6, 36 72 .8, -38 92, -84 82 1.6, 88 86 1.5" />
      <Shapes d="M-10 -6L0 -22L10 -6Z" at="0 81 1.3" fill="#FFDF94" />
      <Shapes
        d="M-18 -12L0 -7L18 -12L10 1L-10 1Z"
        at="0 81 1.3"
        fill="#F5B246"
      />
      <Shapes d="M0 -22L8 -9.2L18 -12L10 1L0 -7Z" at="0 81 1.3" fill="#A503" />
      <Scatter d={RAIN} count={130} area="24 92" size={1.2} fill="#FFF8" />
    </>
  ),
  river: (
    <>
      <Backdrop colors="#A9D6E5 #FBF3D5 #FBF3D5" />
      <Peaks
        at="-88 46 2.6, -26 46 3.4, 30 46 2.7, 96 46 3.2"
        colors="#7C9FB8 #C0D8D0"
      />
      <Hills y="38 44 41 44 40 43 37" colors="#A9CC84 #2F7A52" />
      <Gradient
        d="M0 44C-26 52 22 55 6 63C-8 69 -52 76 -40 101H30C-4 82 40 76 36 63C32 52 -12 51 5 44Z"
        colors="#DDF3F2 #3A9CC4"
      />
      <Shapes
        d={GLINT}
        at="20 64 1.4, 4 72 2, -16 82 2.4, -4 88 1.6, -14 95 2.4"
        fill="#FFFA"
      />
      <Shapes d={STONE} at="24 90 1.4, 34 94 .9, -36 78 1" fill="#C9CDB8" />
      <Trees
        at="-32 66 2.4, 44 58 1.6, -84 84 3.8, 78 82 3.2, 108 62 1.8"
        fill="#3A8C5A"
      />
    </>
  ),
};
