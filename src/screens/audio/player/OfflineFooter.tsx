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
        message="The audio can't be reached. Check your connection."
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
