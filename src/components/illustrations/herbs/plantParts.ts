import type { PlantShape } from './plantGeometry';

export interface PlantPart {
  shape: PlantShape;
  color: string;
  placements: string;
  stalkWidth: number;
}

/** `parts` are in paint order, on a 100 by 100 canvas. */
export interface HerbDrawing {
  tint: string;
  parts: PlantPart[];
}

export const DARK_GREEN = '#36795A';
export const GREEN = '#529A62';
export const LIGHT_GREEN = '#86B565';
export const YELLOW = '#EDBE3F';
export const TAN = '#D6AC74';
export const BROWN = '#96643F';

export function drawShapes(
  shape: PlantShape,
  color: string,
  placements: string,
): PlantPart {
  return { shape, color, placements, stalkWidth: 0.65 };
}

export function drawStems(
  stalks: string,
  color: string,
  stalkWidth = 1.2,
): PlantPart {
  return { shape: { stalks }, color, placements: '0 0', stalkWidth };
}
