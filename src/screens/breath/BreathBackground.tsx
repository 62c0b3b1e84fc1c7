import { memo, type ReactElement } from 'react';
import { GradientFill } from '../../components/GradientFill';
import { FillSvg } from '../../components/illustrations/parts/FillSvg';
import { Glow } from '../../components/illustrations/parts/Glow';
import { gradients } from '../../theme/colors';

export const BreathBackground = memo((): ReactElement => (
  <>
    <GradientFill colors={gradients.player} direction="vertical" />
    <FillSvg viewBox="0 0 100 200" preserveAspectRatio="xMidYMid slice">
      <Glow at="50 78 82" color={gradients.hero[2]} />
    </FillSvg>
  </>
));
