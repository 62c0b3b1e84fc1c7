import IconBooks from '@tabler/icons-react-native/IconBooks';
import type { ReactElement } from 'react';
import { LinkCard } from '../../components/LinkCard';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function SourcesLink(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <LinkCard
      icon={IconBooks}
      title="Sources"
      detail="The texts behind this guide"
      onPress={() => navigation.navigate('Sources')}
    />
  );
}
