import type { ReactElement } from 'react';
import { ReadyView } from './entry/ReadyView';
import { UnavailableView } from './entry/UnavailableView';
import { WaitingView } from './entry/WaitingView';
import { useCheckinAvailability } from './useCheckinAvailability';

export function CheckinScreen(): ReactElement {
  const availability = useCheckinAvailability();
  switch (availability.status) {
    case 'locked':
    case 'noDosha':
      return <UnavailableView reason={availability.status} />;
    case 'ready':
      return <ReadyView />;
    case 'waiting':
      return <WaitingView checkin={availability.currentCheckin} />;
  }
}
