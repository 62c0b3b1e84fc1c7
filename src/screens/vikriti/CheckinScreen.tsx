import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectCheckinAvailability } from '../../store/selectors/checkins';
import { ReadyView } from './entry/ReadyView';
import { UnavailableView } from './entry/UnavailableView';
import { WaitingView } from './entry/WaitingView';

export function CheckinScreen(): ReactElement {
  const availability = useAppSelector(selectCheckinAvailability);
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
