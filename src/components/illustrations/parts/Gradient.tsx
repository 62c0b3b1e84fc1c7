import { useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

type GradientProps = {
  /** Space-separated colours, evenly spaced from top to bottom. */
  colors: string;
  /** The path to fill. Defaults to the whole viewport. */
  d?: string;
};

export function Gradient({ colors, d }: GradientProps): ReactElement {
  const id = useId();
  const fill = `url(#${id})`;
  const stops = colors.split(' ');
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          {stops.map((color, index) => (
            <Stop
              key={index}
              offset={index / (stops.length - 1)}
              stopColor={color}
            />
          ))}
        </LinearGradient>
      </Defs>
      {d ? (
        <Path d={d} fill={fill} />
      ) : (
        <Rect width="100%" height="100%" fill={fill} />
      )}
    </>
  );
}
