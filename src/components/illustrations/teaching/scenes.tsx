import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { TeachingIllustrationId } from '../../../types/teaching';
import { Arrow } from './Arrow';
import { Bellows } from './Bellows';
import { Hand } from './Hand';
import { Mirrored } from './Mirrored';
import { palette } from './palette';
import { Portrait } from './Portrait';
import { ProfileFigure } from './ProfileFigure';
import { ProfilePortrait } from './ProfilePortrait';
import { SeatedFigure } from './SeatedFigure';
import { SideLabel } from './SideLabel';

const TORSO_ZOOM = 'translate(0 -3) scale(1.2)';
const MOUTH_ZOOM = 'translate(0 -68) scale(1.5)';

const rightNostrilClosed = (
  <>
    <Portrait />
    <Hand pose="thumbOnNostril" />
    <SideLabel side="left" x={-84} y={108} />
  </>
);
const leftNostrilClosed = (
  <>
    <Portrait />
    <Hand pose="ringFingerOnNostril" />
    <SideLabel side="right" x={84} y={108} />
  </>
);
const seatedPosture = (
  <G transform="translate(0 4) scale(.92)">
    <SeatedFigure handsOn="knees" />
  </G>
);
const noseExhaleArrow = (
  <Arrow from={[51, 132]} via={[60, 154]} to={[84, 166]} />
);
const earsClosed = (
  <>
    <Portrait />
    <Mirrored>
      <Hand pose="fingerOnEar" />
    </Mirrored>
  </>
);

/** Front views are mirror images: the user's right is at positive x. */
export const SCENES: Record<TeachingIllustrationId, ReactElement> = {
  seatedPosture,
  handsOnBelly: (
    <G transform={TORSO_ZOOM}>
      <SeatedFigure handsOn="belly" />
    </G>
  ),
  handsOnRibs: (
    <G transform={TORSO_ZOOM}>
      <SeatedFigure handsOn="ribs" />
      <Mirrored>
        <Arrow from={[68, 134]} to={[84, 134]} />
      </Mirrored>
    </G>
  ),
  handsOnChest: (
    <G transform={TORSO_ZOOM}>
      <SeatedFigure handsOn="chest" />
      <Mirrored>
        <Arrow from={[62, 120]} to={[62, 98]} />
      </Mirrored>
    </G>
  ),
  exhaleFromChest: (
    <>
      {seatedPosture}
      <Mirrored>
        <Arrow from={[64, 86]} to={[64, 130]} />
      </Mirrored>
    </>
  ),
  bellyIn: (
    <G transform={TORSO_ZOOM}>
      <ProfileFigure belly="contracted" />
      <Arrow from={[58, 151]} to={[29, 151]} />
      <Arrow from={[27, 75]} to={[47, 95]} />
    </G>
  ),
  bellyOut: (
    <G transform={TORSO_ZOOM}>
      <ProfileFigure belly="expanded" />
      <Arrow from={[30, 151]} to={[58, 151]} />
      <Arrow from={[48, 96]} to={[28, 76]} />
    </G>
  ),
  bellows: (
    <>
      <Bellows />
      <Arrow from={[-28, 24]} via={[-12, 32]} to={[-8, 50]} />
      <Arrow from={[8, 50]} via={[12, 32]} to={[28, 24]} />
      <Mirrored>
        <Arrow from={[78, 126]} to={[48, 138]} />
        <Arrow from={[56, 156]} to={[86, 144]} />
      </Mirrored>
    </>
  ),
  vishnuMudra: (
    <>
      <Hand pose="vishnuMudra" />
      <SideLabel side="left" x={6} y={32} />
      <SideLabel side="right" x={80} y={94} />
    </>
  ),
  inhaleLeft: (
    <>
      {rightNostrilClosed}
      <Arrow from={[-82, 138]} via={[-40, 146]} to={[-13, 131]} />
    </>
  ),
  exhaleLeft: (
    <>
      {rightNostrilClosed}
      <Arrow from={[-12, 131]} via={[-40, 146]} to={[-84, 138]} />
    </>
  ),
  inhaleRight: (
    <>
      {leftNostrilClosed}
      <Arrow from={[82, 138]} via={[40, 146]} to={[13, 131]} />
    </>
  ),
  exhaleRight: (
    <>
      {leftNostrilClosed}
      <Arrow from={[12, 131]} via={[40, 146]} to={[84, 138]} />
    </>
  ),
  exhaleThroughNose: (
    <>
      <ProfilePortrait />
      {noseExhaleArrow}
    </>
  ),
  rolledTongue: (
    <G transform={MOUTH_ZOOM}>
      <Portrait mouth="rolledTongue" />
    </G>
  ),
  inhaleOverTongue: (
    <>
      <Portrait mouth="rolledTongue" />
      <Mirrored>
        <Arrow from={[72, 172]} via={[36, 178]} to={[14, 159]} />
      </Mirrored>
    </>
  ),
  teethTogether: (
    <G transform={MOUTH_ZOOM}>
      <Portrait mouth="teeth" />
    </G>
  ),
  inhaleThroughTeeth: (
    <>
      <Portrait mouth="teeth" />
      <Mirrored>
        <Arrow from={[80, 162]} via={[48, 164]} to={[24, 148]} />
      </Mirrored>
    </>
  ),
  earsClosed,
  inhaleWithEarsClosed: (
    <>
      {earsClosed}
      <Mirrored>
        <Arrow from={[58, 166]} via={[44, 142]} to={[16, 130]} />
      </Mirrored>
    </>
  ),
  humming: (
    <>
      {earsClosed}
      <Mirrored>
        <Path
          d="M52 48q10 12 12 28M62 40q12 15 15 34M72 32q15 18 18 40M34 152q-2 8-8 13M44 154q-3 13-14 21"
          stroke={palette.accent}
          strokeWidth={2.5}
        />
      </Mirrored>
    </>
  ),
  whisperedExhale: (
    <>
      <ProfilePortrait mouth="open" isThroatNarrowed />
      <Arrow from={[52, 137]} via={[74, 137]} to={[94, 128]} />
      <Arrow from={[52, 146]} via={[74, 146]} to={[94, 155]} />
    </>
  ),
  narrowedThroatInhale: (
    <>
      <ProfilePortrait isThroatNarrowed />
      <Arrow from={[84, 166]} via={[62, 156]} to={[53, 133]} />
    </>
  ),
  narrowedThroatExhale: (
    <>
      <ProfilePortrait isThroatNarrowed />
      {noseExhaleArrow}
    </>
  ),
};
