import type { Track } from '../types/content';

const TEAL = '#0C3640';
const GREEN = '#0F3529';
const BLUE = '#142E4D';
const INDIGO = '#171B3D';
const PLUM = '#33203D';
const BROWN = '#3A2018';

/** The dark surface that goes with each cover. `onDarkColors` are legible on all of them. */
export const trackColors: Record<Track['scene'], string> = {
  stillWater: TEAL,
  warmHearth: BROWN,
  openHills: GREEN,
  banyanTree: GREEN,
  firstLight: PLUM,
  gardenPath: GREEN,
  riverStones: TEAL,
  windowLamp: BROWN,
  mooredBoat: BLUE,
  morningDew: GREEN,
  wideSky: BLUE,
  lotusPool: TEAL,
  waterfall: TEAL,
  moonlitLake: BLUE,
  nightJasmine: TEAL,
  summitSunrise: PLUM,
  birdsInFlight: TEAL,
  ridgeTrail: GREEN,
  windInGrass: GREEN,
  floatingLamps: INDIGO,
  starField: INDIGO,
  windDunes: BROWN,
  sunOnWater: PLUM,
  riceTerraces: GREEN,
};
