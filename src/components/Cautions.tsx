import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import type { ReactElement } from 'react';
import { Notice } from './Notice';

interface Props {
  cautions: readonly string[];
}

export function Cautions({ cautions }: Props): ReactElement | null {
  return cautions.length === 0 ? null : (
    <Notice
      title="Take care"
      icon={IconAlertTriangle}
      tone="pitta"
      lines={cautions}
    />
  );
}
