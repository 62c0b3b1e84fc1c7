import {
  Backdrop,
  BLADE,
  CLOUD,
  CRANE,
  Disc,
  DOT,
  Gradient,
  Hills,
  PALM,
  Peaks,
  PLUME,
  Scatter,
  Shapes,
  Stroke,
  Trees,
  WIND,
} from '../parts';
import { repeatPath } from '../parts/pathGeometry';

export const SKY_SCENES = {
  firstLight: (
    <>
      <Backdrop colors="#7C78B4 #F2A9A0 #FFE0A6 #FFE0A6" />
      <Shapes
        d="M0 0L-12 -150L12 -150Z"
        at="0 66 1 -72, 0 66 1 -48, 0 66 1 -24, 0 66, 0 66 1 24, 0 66 1 48, 0 66 1 72"
        fill="#FFF3D61F"
      />
      <Disc x={0} y={62} r={16} />
      <Hills y="62 54 67 56 62" colors="#D08E9C #F6C0A4" />
      <Hills y="70 78 71 79 68 74" colors="#96658E #C88A98" />
      <Hills y="84 80 91 84 88" colors="#54406E #3C3058" />
      <Shapes
        d={PALM}
        at="-38 90 3.8, -84 84 -3, 40 90 -2.4, 96 88 3.8"
        fill="#463662"
      />
    </>
  ),
  wideSky: (
    <>
      <Backdrop colors="#2F7FCB #86C4EC #E8F6F6" />
      <Shapes d={CLOUD} at="-84 30 2, -28 26 1.2, 84 24 -1.6" fill="#FFF9" />
      <Gradient
        d={repeatPath(CLOUD, '-22 90 6.4, 44 90 4.4, -108 90 4, 112 90 6')}
        colors="#FFFFFF #C6E2F4"
      />
      <Stroke d="M16 38C18 50 4 44 4 56" color="#E8583C" />
      <Shapes d="M0 -9L7 -2L0 11L-7 -2Z" at="20 28 1 22" fill="#FFCB5C" />
      <Shapes d="M0 -9L7 -2L-7 -2L0 11Z" at="20 28 1 22" fill="#E8583C" />
      <Hills y="86 89 85 88" colors="#B7D384 #8DBB68" />
      <Hills y="95 90 94 91 95" colors="#6FAA58 #4C8E4E" />
      <Trees at="-24 94 1.8" fill="#3E8A54" />
    </>
  ),
  summitSunrise: (
    <>
      <Backdrop colors="#45508F #EE9A8C #FFDCA0 #FFDCA0" />
      <Disc x={21} y={36} r={12} />
      <Peaks
        at="-88 84 3.8, 84 84 4.2"
        colors="#A87CA4 #EDB4AC"
        snow="#FFE6DA"
      />
      <Peaks at="-6 94 7" colors="#4B4784 #7C68A0" snow="#FFEDE4" />
      <Shapes
        d={CLOUD}
        at="-108 96 3.4, -48 98 3.6, 46 98 3.8, 110 96 3"
        fill="#F2BDB8"
      />
      <Shapes
        d={CLOUD}
        at="-128 104 3, -74 104 3, -14 104 3, 32 106 2.4, 84 104 3, 130 104 2"
        fill="#FFE8DC"
      />
    </>
  ),
  birdsInFlight: (
    <>
      <Backdrop colors="#3F8F9C #9CC8BC #FBE0B4" />
      <Disc x={4} y={46} r={24} fill="#F6A873" />
      <Shapes d={CLOUD} at="-84 66 2.4, 88 36 -2" fill="#FFF6" />
      <Hills y="82 76 86 78 84 77" colors="#7FAEA4 #B8CFB6" />
      <Hills y="90 95 88 94 89" colors="#3F7E80 #2C666E" />
      <Shapes
        d={CRANE}
        at="14 40 2.1 -10, -24 24 1.3 -6, -22 60 1.5 -14, -68 18 .9, -70 44 1 -8, 70 60 .9 -10"
        fill="#FFFDF5"
      />
    </>
  ),
  windInGrass: (
    <>
      <Backdrop colors="#8DBDB8 #F3EBC4 #F3EBC4" />
      <Stroke d={WIND} color="#FFFC" width={1} />
      <Hills y="66 60 70 62 68" colors="#D5CB7E #A5A850" />
      <Scatter
        d={BLADE}
        count={80}
        area="98 106 -150 130"
        size={4}
        angle={22}
        fill="#8FA04A"
      />
      <Scatter
        d={PLUME}
        count={26}
        area="98 104 -160 120"
        size={6.4}
        angle={10}
        fill="#C98B3A"
      />
      <Scatter
        d={PLUME}
        count={19}
        area="100 106 -160 120"
        size={5.6}
        angle={16}
        fill="#FFF8E0"
      />
      <Scatter
        d={BLADE}
        count={60}
        area="102 108 -150 130"
        size={3.2}
        angle={26}
        fill="#4E7538"
      />
    </>
  ),
  windDunes: (
    <>
      <Backdrop colors="#B9B2D8 #FCE3C4 #FCE3C4" />
      <Stroke d={WIND} color="#FFFD" width={1} />
      <Hills y="58 50 62 52 60" colors="#EDBD94 #F6D6A8" />
      <Gradient
        d="M-131 84C-60 82 -30 54 6 48C40 56 70 78 131 72V101H-131Z"
        colors="#F9CD88 #E59A54"
      />
      <Gradient
        d="M6 48C40 56 70 78 131 72V101H-14C40 80 -10 66 6 48Z"
        colors="#C0714C #D98C56"
      />
      <Hills y="78 74 92 96 84" colors="#E8A560 #B9633C" />
      <Scatter
        d={DOT}
        count={36}
        area="43 53 8 60"
        size={0.45}
        fill="#C98654"
      />
      <Stroke
        d="M-38 74Q-24 72 -14 64M-26 79Q-12 77 -4 70M-10 82Q0 80 5 76"
        color="#D8914F99"
      />
    </>
  ),
};
