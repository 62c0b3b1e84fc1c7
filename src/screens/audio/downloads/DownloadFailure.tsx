import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useTheme } from '../../../theme/useTheme';

interface Props {
  align?: 'center';
}

const MESSAGE = "That didn't download. Check your connection and free space.";

/** Smaller than an `ErrorNotice`, so that it fits in the player on a small phone. */
export function DownloadFailure({ align }: Props): ReactElement {
  const { colors } = useTheme();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(MESSAGE);
  }, []);
  return (
    <AppText role="alert" variant="detail" align={align} color={colors.danger}>
      {MESSAGE}
    </AppText>
  );
}
