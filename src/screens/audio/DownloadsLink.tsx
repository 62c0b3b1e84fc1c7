import IconDownload from '@tabler/icons-react-native/IconDownload';
import type { ReactElement } from 'react';
import { LinkCard } from '../../components/LinkCard';
import { formatBytes } from '../../domain/format';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectDownloadedBytes } from '../../store/selectors/downloads';

export function DownloadsLink(): ReactElement {
  const navigation = useAppNavigation();
  const byteCount = useAppSelector(selectDownloadedBytes);
  return (
    <LinkCard
      icon={IconDownload}
      title="Downloads"
      detail={
        byteCount > 0
          ? `${formatBytes(byteCount)} on this phone`
          : 'Listen without a connection'
      }
      onPress={() => navigation.navigate('Downloads')}
    />
  );
}
