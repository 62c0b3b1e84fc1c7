import type { ReactElement } from 'react';
import { getDoshaName } from '../catalog/queries';
import type { Dosha } from '../types/ayurveda';
import { DOSHA_ICONS } from './doshaIcons';
import { ListRow } from './ListRow';

interface Props {
  dosha: Dosha;
  /** Defaults to the dosha's name. */
  title?: string;
  detail: string;
}

export function DoshaRow({ dosha, title, detail }: Props): ReactElement {
  return (
    <ListRow
      icon={DOSHA_ICONS[dosha]}
      tone={dosha}
      title={title ?? getDoshaName(dosha)}
      detail={detail}
    />
  );
}
