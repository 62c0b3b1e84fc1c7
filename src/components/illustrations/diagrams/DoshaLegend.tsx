import type { ReactElement } from 'react';
import { DOSHAS, type Dosha } from '../../../types/ayurveda';
import { DoshaRow } from '../../DoshaRow';

interface Props {
  describeDosha(dosha: Dosha): string;
}

export function DoshaLegend({ describeDosha }: Props): ReactElement {
  return (
    <>
      {DOSHAS.map(dosha => (
        <DoshaRow key={dosha} dosha={dosha} detail={describeDosha(dosha)} />
      ))}
    </>
  );
}
