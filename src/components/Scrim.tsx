import { memo, type ReactElement } from 'react';
import { GradientFill } from './GradientFill';

interface Props {
  color: string;
  /** Evenly spaced, from top to bottom. */
  opacities: readonly number[];
}

/** Fills its parent with one colour of varying opacity. */
export const Scrim = memo(({ color, opacities }: Props): ReactElement => (
  <GradientFill
    colors={opacities.map(() => color)}
    opacities={opacities}
    direction="vertical"
  />
));
