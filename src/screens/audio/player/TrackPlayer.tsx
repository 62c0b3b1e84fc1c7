import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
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
  const status = useAppSelector(state => selectPlaybackStatus(state, track.id));
  const completedSession = useAppSelector(selectCompletedSession);

  // A layout effect, so that the state of an earlier playback is never painted.
  useLayoutEffect(() => {
    if (isFirstFrame || !isFocused) {
      return undefined;
    }
    dispatch(startTrack(track));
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

  if (!isFirstFrame && status === 'ended' && completedSession !== null) {
    return <MeditationComplete track={track} session={completedSession} />;
  }
  return (
    <TrackLayout track={track} footer={renderFooter()}>
      <TrackDetails track={track} />
    </TrackLayout>
  );
}
