import type { ReactElement } from 'react';
import { getDoshaName } from '../catalog/queries';
import type { Dosha } from '../types/ayurveda';
import { Chip } from './Chip';
import { DOSHA_ICONS } from './doshaIcons';

interface Props {
  dosha: Dosha;
}

export function DoshaChip({ dosha }: Props): ReactElement {
  return (
    <Chip label={getDoshaName(dosha)} icon={DOSHA_ICONS[dosha]} tone={dosha} />
  );
}
