import { G } from 'react-native-svg';
import {
  Backdrop,
  BIRD,
  BLADE,
  CROWN,
  Disc,
  Gradient,
  Hills,
  OVAL,
  PALM,
  Peaks,
  PINE,
  Scatter,
  Shapes,
  Stroke,
  Trees,
} from '../parts';
import { repeatPath } from '../parts/pathGeometry';

const TERRACE =
  'M-170 -6C-130 8 -84 4 -62 -4C-54 -6 -52 2 -30 4C-6 6 10 2 18 -4C26 -8 34 2 70 2Q120 2 170 -8L170 70L-170 70Z';

export const LAND_SCENES = {
  openHills: (
    <>
      <Backdrop colors="#7FB0CC #F8E0AC #F8E0AC" />
      <Disc x={-20} y={32} r={12} />
      <Peaks
        at="-92 66 3.2, -36 66 3, 16 66 3.6, 92 66 3.4"
        colors="#AEB38A #D6D2A0"
      />
      <Hills y="60 52 64 54 62" colors="#9DB56C #6F9858" />
      <Hills y="72 76 68 78 70 74" colors="#659A54 #3F7A48" />
      <Trees at="-34 74 2, -92 80 3" fill="#DE8236" />
      <Hills y="88 92 84 90" colors="#387044 #275A3C" />
      <Trees at="24 88 4.2, 98 76 2" fill="#F0AC3C" />
    </>
  ),
  ridgeTrail: (
    <>
      <Backdrop colors="#B4CDE6 #FBE9D4 #FBE9D4" />
      <Peaks
        at="-96 62 3.6, -38 62 4, 58 62 3.6, 112 62 2.8"
        colors="#8FA3C8 #DAD9E0"
        snow="#FFF"
      />
      <Hills y="58 66 54 64 56 62" colors="#7C9CB0 #C0D0CC" />
      <Gradient
        d="M-131 98C-60 90 -24 52 12 35Q17 33 22 37C50 60 80 86 131 92V101H-131Z"
        colors="#86AC6C #24594C"
      />
      <Gradient
        d="M16 35C-6 48 34 52 10 62C-26 74 8 82 -28 101H0C24 80 -10 76 17 64C40 51 0 48 17 35Z"
        colors="#FBEBC8 #DDB47C"
      />
      <Stroke d="M17 35V22" color="#5A4034" />
      <Shapes d="M0 0L9 2.4L0 5.4Z" at="17.3 22" fill="#DD5C3C" />
      <Shapes
        d={PINE}
        at="-38 94 2.6, -50 98 2, 34 88 2.2, 44 98 3, 76 100 2.2, -84 102 1.8"
        fill="#17463E"
      />
    </>
  ),
  riceTerraces: (
    <>
      <Backdrop colors="#C4E4DC #FCF3CE #FCF3CE #FCF3CE" />
      <Peaks
        at="-92 50 3.2, -14 50 4, 50 50 2.8, 100 50 3.4"
        colors="#7FB0A8 #CFE2C4"
      />
      {['#D3E394', '#B2D674', '#D6EEDA', '#9CCB5E', '#7FBC54', '#A6DACE'].map(
        (fill, index) => (
          <G
            key={fill}
            transform={`translate(${index * 5 - 4} ${40 + index * (5 + index * 0.6)}) scale(${0.85 + index * 0.12})`}
          >
            <Shapes d={TERRACE} at="0 -.8" fill="#EEF5BE" />
            <Shapes d={TERRACE} at="0 0" fill="#4C9050" />
            <Shapes d={TERRACE} at="0 2.6" fill={fill} />
          </G>
        ),
      )}
      <Shapes d="M-5 0L-5 -7L5 -7L5 0Z" at="20 46" fill="#FBEBC8" />
      <Scatter
        d={repeatPath(BLADE, '0 0, 0 0 .9 -36, 0 0 .8 24')}
        count={36}
        area="94 100"
        size={0.7}
        fill="#2F7A48"
      />
      <Shapes
        d="M-8 -6L-3 -12L3 -12L8 -6ZM-1 0L-1 -4L1 -4L1 0Z"
        at="20 46"
        fill="#A5603A"
      />
      <Shapes d={PALM} at="34 45 2.8, -84 56 3.2, -94 56 -2.2" fill="#24603E" />
    </>
  ),
  forest: (
    <>
      <Backdrop colors="#BFE0C8 #F6F2C8 #F6F2C8" />
      <Disc x={0} y={28} r={10} fill="#FFFEF0" />
      <Scatter d={PINE} count={30} area="60 66" size={3.4} fill="#9CC7A4" />
      <Hills y="49 51 49 51" colors="#9CC7A4 #F0F4D4" />
      <Scatter d={PINE} count={19} area="82 88" size={4.6} fill="#4F9678" />
      <Hills y="73 75 73 75" colors="#4F9678 #8DBE94" />
      <Shapes
        d={PINE}
        at="-36 102 8, 38 102 6.6, -74 102 6, 76 104 9, -112 104 9, 116 102 6"
        fill="#16523F"
      />
      <Hills y="92 94 98 93 95" colors="#16523F #0D3B2E" />
    </>
  ),
  banyanTree: (
    <>
      <Backdrop colors="#F3CF8E #FDF0CC" />
      <Disc x={0} y={66} r={26} fill="#FFFBE8" />
      <Hills y="72 66 78 68 74" colors="#CFCB8C #E6DCA4" />
      <Hills y="88 86 82 86 88" colors="#8BA856 #4C7A40" />
      <Shapes d={OVAL} at="0 88 8" fill="#2F5A3455" />
      <Shapes
        d={CROWN}
        at="-28 38 5.4, 28 38 5.4, 0 28 6, -54 44 3.6, 54 44 3.6"
        fill="#245C3C"
      />
      <Stroke
        d="M-40 50V86M-31 48Q-29 68 -31 87M-21 50V70M22 50V74M31 48Q29 68 32 87M41 50V85M-56 52V72M56 52V76M-35 50V66M36 50V64"
        color="#7A5234"
        width={1.1}
      />
      <Gradient
        d="M-17 88C-4 82 -2 60 -32 46L-30 44Q-12 50 -4 58L-7 40H-2L2 56Q12 48 30 43L31 46C2 58 4 82 18 88Z"
        colors="#5C3C28 #7A5234"
      />
      <Shapes
        d={CROWN}
        at="-30 35 3.8, 30 35 3.8, 0 33 3.8, -55 41 2.4, 55 41 2.4"
        fill="#3A7E48"
      />
      <Shapes d={CROWN} at="-6 17 3, -31 25 2.2, 24 24 2.4" fill="#62A054" />
      <Shapes d={BIRD} at="92 30, 104 38 .7, -98 34 .8" fill="#8A6A40" />
    </>
  ),
};
