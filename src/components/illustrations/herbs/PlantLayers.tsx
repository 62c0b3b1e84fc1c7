import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { mixColors } from '../parts/mixColors';
import { copyShape } from './plantGeometry';
import type { PlantPart } from './plantParts';

type PlantLayersProps = { part: PlantPart };

const SHADOW = '#2A1C14';
const HIGHLIGHT = '#FFFBE0';
const LINE_PROPS = {
  fill: 'none',
  strokeWidth: 0.4,
  strokeLinecap: 'round',
} as const;

export function PlantLayers({ part }: PlantLayersProps): ReactElement {
  const { shape, color, placements, stalkWidth } = part;
  const { stalks, body, shade, veins, grooves } = copyShape(shape, placements);
  const veinColor = mixColors(color, HIGHLIGHT, 0.45);
  const grooveColor = mixColors(color, SHADOW, 0.38);
  return (
    <>
      {stalks ? (
        <Path
          {...LINE_PROPS}
          d={stalks}
          stroke={color}
          strokeWidth={stalkWidth}
        />
      ) : null}
      {body ? <Path d={body} fill={color} /> : null}
      {shade ? <Path d={shade} fill={mixColors(color, SHADOW, 0.15)} /> : null}
      {veins ? <Path {...LINE_PROPS} d={veins} stroke={veinColor} /> : null}
      {grooves ? (
        <Path {...LINE_PROPS} d={grooves} stroke={grooveColor} />
      ) : null}
    </>
  );
}
