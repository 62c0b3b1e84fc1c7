import { joinPaths, transformPath } from './pathGeometry';

export const LEAF = 'M0 0C-3.4 -3 -3 -7.4 0 -10C3 -7.4 3.4 -3 0 0Z';
export const SPRIG =
  'M-.08 0L-.04 -7.8L.04 -7.8L.08 0Z' +
  transformPath(LEAF, { y: -7.6, scaleX: 0.24 }) +
  joinPaths(7, index =>
    transformPath(LEAF, {
      y: -1.5 - index * 0.85,
      scaleX: 0.35 - index * 0.017,
      angle: index % 2 ? 50 : -50,
    }),
  );
