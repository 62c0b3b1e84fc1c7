import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { IconComponent } from '../types/icon';

interface Props {
  icon: IconComponent;
  color: string;
  size?: number;
}

/** Decorative: the text or control beside it carries the meaning. */
export const Icon = memo(
  ({ icon: TablerIcon, color, size = 20 }: Props): ReactElement => (
    <View aria-hidden>
      <TablerIcon size={size} color={color} strokeWidth={1.9} />
    </View>
  ),
);
