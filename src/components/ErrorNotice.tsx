import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Notice } from './Notice';

interface Props {
  title?: string;
  message?: string;
}

/** Without props it reports a failed save. */
export function ErrorNotice({
  title = "That didn't save",
  message = 'Check that your phone has free space, then try again.',
}: Props): ReactElement {
  // Neither platform announces the alert role by itself.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);
  return (
    <View accessible role="alert">
      <Notice
        title={title}
        lines={[message]}
        icon={IconAlertCircle}
        tone="danger"
      />
    </View>
  );
}
