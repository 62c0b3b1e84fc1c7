import type { ReactElement } from 'react';
import { getTrackLabel } from '../../../catalog/trackQueries';
import { Scene } from '../../../components/illustrations/scenes/Scene';
import { formatDuration } from '../../../components/player/formatDuration';
import { SessionComplete } from '../../../components/player/SessionComplete';
import { Scrim } from '../../../components/Scrim';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectHasSaveFailed,
  selectPlayback,
} from '../../../store/selectors/playback';
import { savePlayback } from '../../../store/thunks/playbackProgress';
import { trackColors } from '../../../theme/trackColors';
import type { Track } from '../../../types/content';
import type { Session } from '../../../types/records';

interface Props {
  track: Track;
  session: Session;
}

const SCRIM_OPACITIES = [0.8, 0.9, 1];

export function MeditationComplete({ track, session }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const hasSaveFailed = useAppSelector(selectHasSaveFailed);
  const playedSec = useAppSelector(
    state => selectPlayback(state)?.playedSec ?? 0,
  );
  return (
    <SessionComplete
      title={track.title}
      message="Stay with the quiet for as long as you like."
      facts={[formatDuration(Math.round(playedSec)), getTrackLabel(track)]}
      session={session}
      onRetrySave={hasSaveFailed ? () => dispatch(savePlayback()) : undefined}
      background={
        <>
          <Scene sceneId={track.scene} />
          <Scrim color={trackColors[track.scene]} opacities={SCRIM_OPACITIES} />
        </>
      }
    />
  );
}
