import type { ReactElement } from 'react';

export function CheckinTodayCard(): ReactElement | null {
  return null;
}
