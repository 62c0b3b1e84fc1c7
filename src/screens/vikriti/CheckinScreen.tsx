import type { ReactElement } from 'react';
import { ReadyView } from './entry/ReadyView';
import { UnavailableView } from './entry/UnavailableView';
import { WaitingView } from './entry/WaitingView';
import { useCheckinAvailability } from './useCheckinAvailability';
import { useCheckinHistory } from './useCheckinHistory';

export function CheckinScreen(): ReactElement {
  const availability = useCheckinAvailability();
  // Listing the stored keys slows as records grow, so it starts before History or a result needs them.
  useCheckinHistory();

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
