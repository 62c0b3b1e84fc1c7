import type { ReactElement } from 'react';
import { getMoonCycleFraction } from '../domain/moon';
import { useAppSelector } from '../store/hooks';
import { selectHemisphere, selectLocalDate } from '../store/selectors/calendar';
import { Moon } from './illustrations/Moon';

interface Props {
  size: number;
}

/** The moon as the user sees it today. */
export function TodaysMoon({ size }: Props): ReactElement {
  const cycleFraction = getMoonCycleFraction(useAppSelector(selectLocalDate));
  return (
    <Moon
      size={size}
      cycleFraction={cycleFraction}
      hemisphere={useAppSelector(selectHemisphere)}
      hasGlow
    />
  );
}
