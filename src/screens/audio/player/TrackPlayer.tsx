import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useIsFirstFrame } from '../../../hooks/useIsFirstFrame';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectCompletedSession,
  selectPlaybackStatus,
} from '../../../store/selectors/playback';
import { closeTrackPlayer } from '../../../store/thunks/playback';
import { startTrack } from '../../../store/thunks/startTrack';
import type { Track } from '../../../types/content';
import { EndedFooter } from './EndedFooter';
import { MeditationComplete } from './MeditationComplete';
import { OfflineFooter } from './OfflineFooter';
import { TrackControls } from './TrackControls';
import { TrackDetails } from './TrackDetails';
import { TrackLayout } from './TrackLayout';

interface Props {
  track: Track;
}

export function TrackPlayer({ track }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isFirstFrame = useIsFirstFrame();
  const [hasStarted, setHasStarted] = useState(false);
  // Until `startTrack`, the store can hold the outcome of an earlier playback.
  const status = useAppSelector(state =>
    hasStarted ? selectPlaybackStatus(state, track.id) : null,
  );
  const completedSession = useAppSelector(selectCompletedSession);

  // A layout effect, so that the position of an earlier playback is never painted.
  useLayoutEffect(() => {
    if (isFirstFrame || !isFocused) {
      return undefined;
    }
    dispatch(startTrack(track));
    setHasStarted(true);
    return () => dispatch(closeTrackPlayer(track.id));
  }, [dispatch, isFirstFrame, isFocused, track]);

  function renderFooter(): ReactElement {
    switch (status) {
      case 'unavailable':
        return <OfflineFooter />;
      case 'ended':
        return <EndedFooter track={track} />;
      default:
        return <TrackControls track={track} />;
    }
  }

  if (status === 'ended' && completedSession !== null) {
    return <MeditationComplete track={track} session={completedSession} />;
  }
  return (
    <TrackLayout track={track} footer={renderFooter()}>
      <TrackDetails track={track} />
    </TrackLayout>
  );
}
