import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { Arrow } from './Arrow';
import { palette } from './palette';
import { ProfileHead, type ProfileHeadProps } from './ProfileHead';

interface ProfilePortraitProps extends ProfileHeadProps {
  isThroatNarrowed?: boolean;
}

export function ProfilePortrait({
  mouth,
  isThroatNarrowed,
}: ProfilePortraitProps): ReactElement {
  return (
    <>
      <Path d="M-68 240q4-36 32-56l55 22q18 14 26 34" fill={palette.shirt} />
      <ProfileHead mouth={mouth} />
      {isThroatNarrowed && (
        <>
          <Circle cx={-8} cy={180} r={18} fill={palette.accent} />
          <Path
            d="M-16 167q11 13 0 26M0 167q-11 13 0 26"
            stroke={palette.backdrop}
            strokeWidth={2}
          />
          <Arrow from={[-58, 176]} to={[-36, 178]} />
          <Arrow from={[40, 183]} to={[18, 181]} />
        </>
      )}
    </>
  );
}
