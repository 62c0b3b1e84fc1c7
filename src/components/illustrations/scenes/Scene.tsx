import { memo } from 'react';
import type { SceneId } from '../../../types/scene';
import { FillSvg } from '../parts/FillSvg';
import { Gradient } from '../parts/Gradient';

type SceneProps = { sceneId: SceneId };

export const Scene = memo(({ sceneId }: SceneProps) => (
  <FillSvg key={sceneId}>
    <Gradient colors="#7FAAC4 #F3DDB0 #5C8F58" />
  </FillSvg>
));
