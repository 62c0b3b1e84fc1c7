import type { ReactElement } from 'react';
import { DiagramLabel, type DiagramLabelProps } from './DiagramLabel';
import { getLabelRotation, getRingPoint } from './ringGeometry';

interface Props extends Omit<DiagramLabelProps, 'x' | 'y' | 'rotation'> {
  angle: number;
  radius: number;
}

export function RingLabel({
  angle,
  radius,
  ...labelProps
}: Props): ReactElement {
  return (
    <DiagramLabel
      {...labelProps}
      {...getRingPoint(angle, radius)}
      rotation={getLabelRotation(angle)}
    />
  );
}
