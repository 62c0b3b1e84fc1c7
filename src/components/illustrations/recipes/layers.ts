import { repeatPath, type Placement } from './geometry';

/** One SVG path. A closed `path` is filled; an open one is only stroked. */
export type Layer = {
  path: string;
  color: string;
  /** On a closed `path`, the stroke rounds the corners. */
  strokeWidth?: number;
  opacity?: number;
  transform?: string;
};

export const HIGHLIGHT = '#FFFFFF';
export const SHADOW = '#1E1206';
export const FOOD_SHADOW = '#6B3508';

/** Prepends the shadow of the first layer, which is the silhouette. */
export function addShadow(
  layers: Layer[],
  offset: number,
  color = SHADOW,
): Layer[] {
  const shadows = layers.slice(0, 1).map(silhouette => ({
    ...silhouette,
    color,
    opacity: 0.18,
    transform: `translate(${offset * 0.75} ${offset})`,
  }));
  return [...shadows, ...layers];
}

/** The layer count does not depend on the number of `placements`. */
export function repeatLayers(
  layers: Layer[],
  placements: Placement[],
): Layer[] {
  return layers.map(layer => ({
    ...layer,
    path: repeatPath(layer.path, placements),
  }));
}

export function transformLayers(layers: Layer[], transform: string): Layer[] {
  return layers.map(layer => ({
    ...layer,
    transform: layer.transform ? `${transform} ${layer.transform}` : transform,
  }));
}
