import type { Hemisphere } from '../../types/ayurveda';
import { formatPoint } from './parts/pathGeometry';

/**
 * The lit part of a disc centred on the origin: a semicircular limb from top
 * to bottom, closed by the terminator, which projects to half an ellipse.
 */
export function getLitMoonPath(
  radius: number,
  cycleFraction: number,
  hemisphere: Hemisphere,
): string {
  const phaseCosine = Math.cos(2 * Math.PI * cycleFraction);
  const isWaxing = cycleFraction < 0.5;
  const isLitOnRight = hemisphere === 'north' ? isWaxing : !isWaxing;
  const limbSweep = isLitOnRight ? 1 : 0;
  const isGibbous = phaseCosine < 0;
  const terminatorSweep = isGibbous ? limbSweep : 1 - limbSweep;
  const terminatorRadii = formatPoint(Math.abs(phaseCosine) * radius, radius);
  return (
    `M0 ${-radius}A${radius} ${radius} 0 0 ${limbSweep} 0 ${radius}` +
    `A${terminatorRadii} 0 0 ${terminatorSweep} 0 ${-radius}Z`
  );
}
