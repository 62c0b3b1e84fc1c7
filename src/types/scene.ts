export const MEDITATION_SCENES = [
  'stillWater',
  'warmHearth',
  'openHills',
  'banyanTree',
  'firstLight',
  'gardenPath',
  'riverStones',
  'windowLamp',
  'mooredBoat',
  'morningDew',
  'wideSky',
  'lotusPool',
  'waterfall',
  'moonlitLake',
  'nightJasmine',
  'summitSunrise',
  'birdsInFlight',
  'ridgeTrail',
  'windInGrass',
  'floatingLamps',
  'starField',
] as const;

export const EPISODE_SCENES = [
  'windDunes',
  'sunOnWater',
  'riceTerraces',
] as const;

export const SOUNDSCAPE_IDS = [
  'ocean',
  'rain',
  'forest',
  'river',
  'bowls',
  'crickets',
] as const;
export type SoundscapeId = (typeof SOUNDSCAPE_IDS)[number];

/** A cover illustration. A soundscape's scene has the soundscape's id. */
export type SceneId =
  | (typeof MEDITATION_SCENES)[number]
  | (typeof EPISODE_SCENES)[number]
  | SoundscapeId;
