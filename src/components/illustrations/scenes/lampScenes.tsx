import {
  Backdrop,
  CRESCENT,
  DOT,
  DROP,
  FLAME,
  Glow,
  Gradient,
  Hills,
  Lamps,
  Peaks,
  PLUME,
  REFLECTION,
  Ripples,
  Scatter,
  Shapes,
  SPARKLE,
  SPRIG,
  Stars,
  Stroke,
  Water,
} from '../parts';
import { repeatPath } from '../parts/pathGeometry';

const ARCH = 'M-5 0L-5 -6C-5 -12.4 5 -12.4 5 -6L5 0Z';
const WINDOW =
  'M-5 0L-5 -7Q-5.2 -9 -3.4 -9.4Q-3 -11 0 -12.2Q3 -11 3.4 -9.4Q5.2 -9 5 -7L5 0Z';
const POT =
  'M-2 0C-5.4 -3 -4 -6 -1.6 -7L-2.4 -8.6L2.4 -8.6L1.6 -7C4 -6 5.4 -3 2 0Z';

export const LAMP_SCENES = {
  warmHearth: (
    <>
      <Backdrop colors="#2A1618 #5A2C20" />
      <Shapes d={ARCH} at="0 84 7.2" fill="#94482C" />
      <Stroke
        d="M-36 70H36M-36 56H36M-36 42H36M-32 24L0 46L32 24M-18 10L0 46L18 10M0 6V40"
        color="#4A221A"
      />
      <Shapes d={ARCH} at="0 84 5.6" fill="#1E0F10" />
      <Hills y="84 84" colors="#6A3622 #2E1816" />
      <Glow at="0 66 66" color="#FF9A3C" />
      <Shapes d={FLAME} at="0 80 4.6" fill="#F0692A" />
      <Shapes d={FLAME} at="0 80 -3.2" fill="#FFB23E" />
      <Shapes d={DROP} at="0 80 1.7" fill="#FFF0B8" />
      <Stroke d="M-19 84L17 78M-17 78L19 84" color="#4A2418" width={5} />
      <Scatter
        d={DOT}
        count={9}
        area="30 48 -16 16"
        size={0.7}
        fill="#FFCB70"
      />
      <Shapes d={POT} at="-82 88 3.4, -106 88 2.2, 86 88 2.6" fill="#B4643A" />
      <Shapes d={SPRIG} at="85 66 3.4 -16, 87 66 -2.8 24" fill="#8C7A3E" />
    </>
  ),
  windowLamp: (
    <>
      <Backdrop colors="#2E1C36 #64343C" />
      <Shapes d={WINDOW} at="0 83 6.5, -88 72 3.9, 88 72 3.9" fill="#A5624C" />
      <Gradient
        d={repeatPath(WINDOW, '0 81 5.8, -88 70 3.4, 88 70 3.4')}
        colors="#111A44 #35488A"
      />
      <Shapes
        d={SPARKLE}
        at="-8 26, -19 40 .7, 20 48 .8, -92 42, -82 56 .7, 92 44, 82 58 .7"
        fill="#FFFC"
      />
      <Shapes d={CRESCENT} at="11 31 1.1" fill="#FFF3D1" />

      <Stroke d="M-38 83H38M-110 72H-66M66 72H110" color="#CE8A5A" width={4} />
      <Glow at="0 64 46" color="#FFB85C" />
      <Lamps at="0 81 2.8" />
    </>
  ),
  floatingLamps: (
    <>
      <Backdrop colors="#1A1440 #74406A #74406A" />
      <Stars area="0 26" />
      <Water y={38} colors="#4A2C5E #120F30">
        <Shapes
          d="M-9 0L-9 -3L-3 -3Q-3 -8 0 -10L0 -12L.3 -10Q3 -8 3 -3L9 -3L9 0Z"
          at="-30 38 1.7, -8 38 1.1, 38 38 1.2, -92 38 1.4, 92 38 1.9"
          fill="#21163E"
        />
      </Water>
      <Glow
        at="-2 68 34, -33 52 17, 32 55 20, -80 70 24, 84 68 24"
        color="#FFA94D"
      />
      <Ripples at="-2 83 2.6, -80 79 1.6, 84 77 1.6" color="#FFC98044" />
      <Shapes
        d={REFLECTION}
        at="-2 86 .6, -33 60 .35, 32 64 .4"
        fill="#FFC266"
      />
      <Lamps at="-2 83 2.7, -33 58 1.2, 32 62 1.5, -80 79 1.8, 84 77 1.8, 10 46 .6, -62 47 .7, 62 48 .7, 114 54 .9" />
    </>
  ),
  mooredBoat: (
    <>
      <Backdrop colors="#0C2436 #2F6470 #E0A880 #E0A880" />
      <Stars area="0 34" />
      <Shapes d={CRESCENT} at="-24 20 1.3" fill="#FFF3D1" />
      <Water y={58} colors="#5A8484 #0C2836">
        <Peaks
          at="-96 58 2, -44 58 1.4, 44 58 1.2, 98 58 1.8"
          colors="#23485A #386470"
        />
      </Water>
      <Shapes d={REFLECTION} at="-4 82 1.7" fill="#08202C99" />
      <Ripples at="40 86 .7" color="#FFF4" />
      <Shapes d="M-16 0C-16 -18 10 -18 10 0Z" at="-4 75" fill="#C99A62" />
      <Shapes d={ARCH} at="1 75 1.1" fill="#3A2420" />
      <Gradient
        d="M-40 65Q-6 80 30 66Q24 82 10 82H-18Q-32 81 -40 65Z"
        colors="#B0603A #4A2822"
      />
      <Stroke d="M40 86V52" color="#2A1E20" width={2.6} />
      <Stroke d="M28 68Q34 78 40 68" color="#E6C898" />
      <Glow at="40 48 20" color="#FFC266" />
      <Shapes d={ARCH} at="40 52 .6" fill="#FFE2A0" />
      <Scatter
        d={PLUME}
        count={16}
        area="100 106 -130 -62"
        size={4.6}
        fill="#071A24"
      />
    </>
  ),
};
