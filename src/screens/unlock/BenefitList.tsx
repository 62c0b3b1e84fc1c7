import IconBook from '@tabler/icons-react-native/IconBook';
import IconHeadphones from '@tabler/icons-react-native/IconHeadphones';
import IconRipple from '@tabler/icons-react-native/IconRipple';
import IconScale from '@tabler/icons-react-native/IconScale';
import IconSoup from '@tabler/icons-react-native/IconSoup';
import IconWind from '@tabler/icons-react-native/IconWind';
import type { ReactElement } from 'react';
import { listItems } from '../../catalog/queries';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatList } from '../../domain/format';
import type { ContentType } from '../../types/content';

function listLockedTitles(type: ContentType): string[] {
  return listItems(type)
    .filter(item => item.locked)
    .map(item => item.title);
}

export function BenefitList(): ReactElement {
  const soundscapeTitles = listLockedTitles('soundscape');
  return (
    <Card isRaised>
      <ListRow
        icon={IconScale}
        title="The weekly check-in"
        detail="What drifted, and what helps"
      />
      <ListRow
        icon={IconHeadphones}
        tone="kapha"
        title={`${listLockedTitles('meditation').length} more meditations`}
        detail="For each dosha and hour"
      />
      <ListRow
        icon={IconSoup}
        tone="pitta"
        title={`${listLockedTitles('recipe').length} more recipes`}
        detail="Every meal, every season"
      />
      <ListRow
        icon={IconWind}
        title={`${listLockedTitles('technique').length} more breath practices`}
        detail="The full pranayama library"
      />
      <ListRow
        icon={IconRipple}
        tone="kapha"
        title={`${soundscapeTitles.length} more soundscapes`}
        detail={formatList(soundscapeTitles)}
      />
      <ListRow
        icon={IconBook}
        tone="pitta"
        title={`${listLockedTitles('guideChapter').length} more chapters`}
        detail="The whole Ayurveda guide"
      />
    </Card>
  );
}
