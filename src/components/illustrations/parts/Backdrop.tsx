import type { ReactElement } from 'react';
import { Gradient } from './Gradient';

type BackdropProps = { colors: string };

export function Backdrop({ colors }: BackdropProps): ReactElement {
  return <Gradient d="M-131 -1H131V101H-131Z" colors={colors} />;
}
