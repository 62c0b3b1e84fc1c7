import IconRewindBackward15 from '@tabler/icons-react-native/IconRewindBackward15';
import IconRewindForward15 from '@tabler/icons-react-native/IconRewindForward15';
import type { ReactElement } from 'react';
import { PlayerControls } from '../../../components/player/PlayerControls';
import { useTrackToggle } from '../../../hooks/useTrackToggle';
import { useAppDispatch } from '../../../store/hooks';
import { skipTrack } from '../../../store/thunks/playback';
import type { Track } from '../../../types/content';
import { SeekBar } from './SeekBar';

interface Props {
  track: Track;
}

const SKIP_SEC = 15;

export function TrackControls({ track }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const toggleAction = useTrackToggle(track.id);
  return (
    <>
      <SeekBar durationSec={track.durationSec} stepSec={SKIP_SEC} />
      <PlayerControls
        leading={{
          icon: IconRewindBackward15,
          label: `Back ${SKIP_SEC} seconds`,
          onPress: () => dispatch(skipTrack(-SKIP_SEC)),
        }}
        primary={toggleAction}
        trailing={{
          icon: IconRewindForward15,
          label: `Forward ${SKIP_SEC} seconds`,
          onPress: () => dispatch(skipTrack(SKIP_SEC)),
        }}
      />
    </>
  );
}
