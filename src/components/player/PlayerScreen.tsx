import type { ReactElement } from 'react';
import { gradients, playerTheme } from '../../theme/colors';
import { ThemeOverrideContext } from '../../theme/useTheme';
import { GradientFill } from '../GradientFill';
import { StackScreen, type StackScreenProps } from '../screen/StackScreen';

type Props = Omit<StackScreenProps, 'backdrop' | 'hidesNowPlaying'>;

/** A player's screen: everything inside it is dark, whatever the system theme. */
export function PlayerScreen({
  background = <GradientFill colors={gradients.player} direction="vertical" />,
  ...screenProps
}: Props): ReactElement {
  return (
    <ThemeOverrideContext value={playerTheme}>
      <StackScreen
        backdrop="dark"
        hidesNowPlaying
        background={background}
        {...screenProps}
      />
    </ThemeOverrideContext>
  );
}
