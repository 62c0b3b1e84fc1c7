import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import type { ReactElement } from 'react';
import { findNextEpisode } from '../../../catalog/trackQueries';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../store/hooks';
import { startTrack } from '../../../store/thunks/startTrack';
import type { Track } from '../../../types/content';
import { FooterMessage } from './FooterMessage';

interface Props {
  track: Track;
}

/** Follows an episode, or a meditation of which too little played to make a session. */
export function EndedFooter({ track }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const nextEpisode = findNextEpisode(track);

  function getMessage(): string {
    if (track.type === 'meditation') {
      return 'It counts as a session once you have listened to most of it.';
    }
    return nextEpisode
      ? `Up next is ${nextEpisode.title}.`
      : 'That was the last episode.';
  }

  return (
    <>
      <FooterMessage
        icon={IconCircleCheck}
        title="You have reached the end"
        message={getMessage()}
      />
      <Button
        label={nextEpisode ? 'Next episode' : 'Done'}
        variant="highlight"
        onPress={() =>
          nextEpisode
            ? navigation.replace('TrackPlayer', { trackId: nextEpisode.id })
            : navigation.goBack()
        }
      />
      <Button
        label="Listen again"
        variant="text"
        onPress={() => dispatch(startTrack(track))}
      />
    </>
  );
}
