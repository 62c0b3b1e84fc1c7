import {
  LOTUS_COLOR,
  LOTUS_PETALS,
  LOTUS_VIEW_BOX,
} from '../../src/components/illustrations/lotusGeometry';
import { gradients } from '../../src/theme/colors';

/** Lengths are percentages of the image's side. */
export interface IconArtwork {
  background?: { size: number; cornerRadius: number };
  lotus?: { size: number; style: 'gold' | 'silhouette' };
}

const PETAL_GAP_WIDTH = 7;

export function createIconSvg({ background, lotus }: IconArtwork): string {
  return `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
    ${background ? createBackground(background.size, background.cornerRadius) : ''}
    ${lotus ? createLotus(lotus.size, lotus.style) : ''}
  </svg>`;
}

function getCenteredFrame(size: number): string {
  const offset = (100 - size) / 2;
  return `x="${offset}" y="${offset}" width="${size}" height="${size}"`;
}

function createBackground(size: number, cornerRadius: number): string {
  const lastIndex = gradients.hero.length - 1;
  const stops = gradients.hero.map(
    (color, index) =>
      `<stop offset="${index / lastIndex}" stop-color="${color}" />`,
  );
  return `<linearGradient id="hero" x2="1" y2="1">${stops.join('')}</linearGradient>
    <rect ${getCenteredFrame(size)} rx="${cornerRadius}" fill="url(#hero)" />`;
}

function createLotus(size: number, style: 'gold' | 'silhouette'): string {
  const petals =
    style === 'gold' ? createGoldPetals() : createSilhouettePetals();
  return `<svg ${getCenteredFrame(size)} viewBox="${LOTUS_VIEW_BOX}">${petals}</svg>`;
}

function createGoldPetals(): string {
  return LOTUS_PETALS.map(
    ({ path, opacity }) =>
      `<path d="${path}" fill="${LOTUS_COLOR}" fill-opacity="${opacity}" />`,
  ).join('');
}

// Android tints these icons with one colour, so transparent gaps separate the petals.
function createSilhouettePetals(): string {
  const petals = LOTUS_PETALS.map(({ path }) => `<path d="${path}" />`);
  return `<mask id="petals" fill="white" stroke="black" stroke-width="${PETAL_GAP_WIDTH}" paint-order="stroke">${petals.join('')}</mask>
    <rect width="100%" height="100%" fill="white" mask="url(#petals)" />`;
}
