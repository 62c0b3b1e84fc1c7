import IconPlayerPause from '@tabler/icons-react-native/IconPlayerPause';
import IconPlayerPlay from '@tabler/icons-react-native/IconPlayerPlay';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectPlaybackStatus } from '../store/selectors/playback';
import { pauseTrack, resumeTrack } from '../store/thunks/playback';
import type { IconComponent } from '../types/icon';

interface TrackToggle {
  icon: IconComponent;
  label: string;
  onPress(): void;
}

/** The props of a track's play or pause button. */
export function useTrackToggle(trackId: string): TrackToggle {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectPlaybackStatus(state, trackId));
  return status === 'playing'
    ? {
        icon: IconPlayerPause,
        label: 'Pause',
        onPress: () => dispatch(pauseTrack()),
      }
    : {
        icon: IconPlayerPlay,
        label: 'Play',
        onPress: () => dispatch(resumeTrack()),
      };
}
