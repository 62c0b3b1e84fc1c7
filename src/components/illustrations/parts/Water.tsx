import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import { Gradient } from './Gradient';
import { getLayerHalfWidth } from './pathGeometry';
import { Scatter } from './Scatter';
import { GLINT } from './shapePaths';

type WaterProps = {
  y: number;
  colors: string;
  /** The far shore, drawn above `y` and reflected below it. */
  children?: ReactElement | ReactElement[];
};

export function Water({ y, colors, children }: WaterProps): ReactElement {
  const x = getLayerHalfWidth(y);
  return (
    <>
      {children}
      <Gradient d={`M${-x} ${y}H${x}V101H${-x}Z`} colors={colors} />
      {children && (
        <G transform={`matrix(1 0 0 -0.7 0 ${y * 1.7})`} fillOpacity={0.3}>
          {children}
        </G>
      )}
      <Scatter
        d={GLINT}
        count={22}
        area={`${y + 2} 98`}
        size={1.6}
        fill="#FFF3"
      />
    </>
  );
}
