import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { mixColors } from '../../components/illustrations/parts/mixColors';
import { PetalRing } from '../../components/illustrations/PetalRing';
import {
  DEFAULT_FIGURE,
  TECHNIQUE_FIGURES,
} from '../../components/illustrations/techniqueFigures';
import { darkTheme, onDarkColors } from '../../theme/colors';
import { PetalLayer } from './PetalLayer';
import { useReduceMotion } from './useReduceMotion';

interface Props {
  techniqueId: string;
  size: number;
  /** Lung fullness: the flower is closed at 0 and open at 1. */
  fullness: SharedValue<number>;
}

const OUTER_COLOR = darkTheme.colors.primary;

/** Outermost first. `tintRatio` mixes the technique's own colour into `color`. */
const LAYERS = [
  {
    length: 50,
    color: OUTER_COLOR,
    tintRatio: 0.15,
    opacity: 0.2,
    closedScale: 0.5,
  },
  {
    length: 45,
    color: OUTER_COLOR,
    tintRatio: 0.5,
    opacity: 0.26,
    closedScale: 0.52,
  },
  {
    length: 36,
    color: onDarkColors.highlight,
    tintRatio: 0.7,
    opacity: 0.34,
    closedScale: 0.58,
  },
  {
    length: 28,
    color: onDarkColors.accent,
    tintRatio: 0,
    opacity: 0.5,
    closedScale: 0.66,
  },
  {
    length: 22,
    color: onDarkColors.highlight,
    tintRatio: 0,
    opacity: 0.5,
    closedScale: 0.74,
  },
];

/** The technique's petal figure, which opens and closes with the breath. */
export const BreathFlower = memo(
  ({ techniqueId, size, fullness }: Props): ReactElement => {
    const reducesMotion = useReduceMotion();
    const figure = TECHNIQUE_FIGURES[techniqueId] ?? DEFAULT_FIGURE;
    const tint = mixColors(figure.color, onDarkColors.text, 0.6);
    return (
      <View aria-hidden style={{ width: size, height: size }}>
        {LAYERS.map((layer, index) => (
          <PetalLayer
            key={layer.length}
            fullness={fullness}
            closedScale={layer.closedScale}
            reducesMotion={reducesMotion}
          >
            <PetalRing
              shape={figure.shape}
              count={figure.petalCount}
              length={layer.length}
              width={layer.length * figure.widthRatio}
              angle={(index * 180) / figure.petalCount}
              color={mixColors(layer.color, tint, layer.tintRatio)}
              opacity={layer.opacity}
            />
          </PetalLayer>
        ))}
      </View>
    );
  },
);
