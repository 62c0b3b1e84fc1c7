import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { Head, type HeadProps } from './Head';
import { palette } from './palette';

export function Portrait({ mouth }: HeadProps): ReactElement {
  return (
    <>
      <Path
        d="M-96 240c0-40 26-42 62-52h68c36 10 62 12 62 52"
        fill={palette.shirt}
      />
      <Head mouth={mouth} />
    </>
  );
}
