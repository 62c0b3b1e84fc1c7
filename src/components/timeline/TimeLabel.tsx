import type { ReactElement } from 'react';
import { formatWallTime } from '../../domain/format';
import { useServices } from '../../services/Services';
import { AppText } from '../AppText';

interface Props {
  timestamp: string;
}

export function TimeLabel({ timestamp }: Props): ReactElement {
  const { clock } = useServices();
  const { hour, minute } = clock.toLocalTime(Date.parse(timestamp));
  return <AppText variant="caption">{formatWallTime(hour, minute)}</AppText>;
}
