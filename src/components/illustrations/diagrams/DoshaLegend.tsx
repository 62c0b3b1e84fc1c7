import type { ReactElement } from 'react';
import { getDoshaName } from '../../../catalog/queries';
import { DOSHAS, type Dosha } from '../../../types/ayurveda';
import { DOSHA_ICONS } from '../../doshaIcons';
import { ListRow } from '../../ListRow';

interface Props {
  describeDosha(dosha: Dosha): string;
}

export function DoshaLegend({ describeDosha }: Props): ReactElement {
  return (
    <>
      {DOSHAS.map(dosha => (
        <ListRow
          key={dosha}
          icon={DOSHA_ICONS[dosha]}
          tone={dosha}
          title={getDoshaName(dosha)}
          detail={describeDosha(dosha)}
        />
      ))}
    </>
  );
}
