import type { ReactElement } from 'react';
import { getTrack } from '../../catalog/trackQueries';
import { AccessGate } from '../../components/AccessGate';
import type { ScreenProps } from '../../types/routes';
import { TrackPlayer } from './player/TrackPlayer';

export function TrackPlayerScreen({
  route,
}: ScreenProps<'TrackPlayer'>): ReactElement {
  const track = getTrack(route.params.trackId);
  return (
    <AccessGate item={track}>
      <TrackPlayer track={track} />
    </AccessGate>
  );
}
