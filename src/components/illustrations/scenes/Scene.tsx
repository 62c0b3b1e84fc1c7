import { memo, type ReactElement } from 'react';
import type { SceneId } from '../../../types/scene';
import { FillSvg } from '../parts/FillSvg';
import { GARDEN_SCENES } from './gardenScenes';
import { LAMP_SCENES } from './lampScenes';
import { LAND_SCENES } from './landScenes';
import { NIGHT_SCENES } from './nightScenes';
import { SKY_SCENES } from './skyScenes';
import { WATER_SCENES } from './waterScenes';

type SceneProps = { sceneId: SceneId };

const SCENES: Record<SceneId, ReactElement> = {
  ...GARDEN_SCENES,
  ...LAMP_SCENES,
  ...LAND_SCENES,
  ...NIGHT_SCENES,
  ...SKY_SCENES,
  ...WATER_SCENES,
};

/** Fills its parent. Subjects stay in x -48..48, which a square crop shows. */
export const Scene = memo(({ sceneId }: SceneProps) => (
  <FillSvg
    key={sceneId}
    viewBox="-130 0 260 100"
    preserveAspectRatio="xMidYMid slice"
  >
    {SCENES[sceneId]}
  </FillSvg>
));
