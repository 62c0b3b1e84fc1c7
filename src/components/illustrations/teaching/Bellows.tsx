import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { Mirrored } from './Mirrored';
import { palette } from './palette';

export function Bellows(): ReactElement {
  return (
    <>
      <Path
        d="M-8 94-44 178l15-3 10 11 10-7 9 10 9-10 10 7 10-11 15 3L8 94"
        fill={palette.trousers}
      />
      <Mirrored>
        <Path d="M0 94v95l9-10zM3 94l16 92 10-11z" fill={palette.shirt} />
        <Path
          d="M10 96l36 82q4 12 14 22"
          stroke={palette.skin}
          strokeWidth={8}
        />
      </Mirrored>
      <Path d="M-3 58h6l5 30h6v12h-28V88h6z" fill={palette.accent} />
    </>
  );
}
