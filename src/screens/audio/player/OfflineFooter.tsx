import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useAppDispatch } from '../../../store/hooks';
import { resumeTrack } from '../../../store/thunks/playback';
import { FooterMessage } from './FooterMessage';

export function OfflineFooter(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <>
      <FooterMessage
        icon={IconCloudOff}
        title="Download to listen offline"
        message="Reconnect to play it, or to save it for next time."
      />
      <Button
        label="Try again"
        icon={IconRefresh}
        variant="highlight"
        onPress={() => dispatch(resumeTrack())}
      />
    </>
  );
}
