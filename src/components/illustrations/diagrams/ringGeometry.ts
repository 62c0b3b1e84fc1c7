import { parseLocalDate } from '../../../domain/localDate';
import type { LocalDate } from '../../../types/ayurveda';
import { formatPoint } from '../parts/pathGeometry';

// Rings are centred on the origin. Angles are degrees clockwise from the top.

/** A year has six seasons and a day has six dosha periods. */
export const SEGMENT_ANGLE = 60;
export const RING_RADIUS = 116;
export const OUTER_LABEL_RADIUS = 130;

const MONTH_ANGLE = 30;
const SEGMENT_GAP = 3;

export function getRingPoint(
  angle: number,
  radius: number,
): { x: number; y: number } {
  const radians = (angle * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

export function formatRingPoint(angle: number, radius: number): string {
  const { x, y } = getRingPoint(angle, radius);
  return formatPoint(x, y);
}

/** Leaves a gap of the same width at every `radius`. */
function getSegmentHalfAngle(radius: number): number {
  return (SEGMENT_ANGLE - (SEGMENT_GAP / radius) * (180 / Math.PI)) / 2;
}

/** One sixth of a ring, centred on `angle`. */
export function createSegmentPath(
  angle: number,
  innerRadius: number,
  outerRadius: number,
): string {
  const inner = getSegmentHalfAngle(innerRadius);
  const outer = getSegmentHalfAngle(outerRadius);
  return [
    `M${formatRingPoint(angle - outer, outerRadius)}`,
    `A${outerRadius} ${outerRadius} 0 0 1 ${formatRingPoint(angle + outer, outerRadius)}`,
    `L${formatRingPoint(angle + inner, innerRadius)}`,
    `A${innerRadius} ${innerRadius} 0 0 0 ${formatRingPoint(angle - inner, innerRadius)}Z`,
  ].join('');
}

/** The rotation that lays a label along the ring without turning it upside down. `angle` is 0 or more. */
export function getLabelRotation(angle: number): number {
  const turnAngle = angle % 360;
  return turnAngle > 90 && turnAngle < 270 ? turnAngle - 180 : turnAngle;
}

/** 15 December is at the top, and each month takes the same angle. */
export function getDateAngle(localDate: LocalDate): number {
  const { month, day } = parseLocalDate(localDate);
  return (MONTH_ANGLE * (month + (day - 15) / 31)) % 360;
}

/** Noon is at the top. */
export function getHourAngle(hour: number): number {
  return (hour * 15 + 180) % 360;
}
