import type { ReactElement } from 'react';
import { getTrackLabel } from '../../../catalog/trackQueries';
import { GradientFill } from '../../../components/GradientFill';
import { Scene } from '../../../components/illustrations/scenes/Scene';
import { formatDuration } from '../../../components/player/formatDuration';
import { SessionComplete } from '../../../components/player/SessionComplete';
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
          <GradientFill
            colors={SCRIM_OPACITIES.map(() => trackColors[track.scene])}
            opacities={SCRIM_OPACITIES}
            direction="vertical"
          />
        </>
      }
    />
  );
}
