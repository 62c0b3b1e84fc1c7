import IconBooks from '@tabler/icons-react-native/IconBooks';
import IconLeaf from '@tabler/icons-react-native/IconLeaf';
import IconScale from '@tabler/icons-react-native/IconScale';
import IconSoup from '@tabler/icons-react-native/IconSoup';
import IconTemperature from '@tabler/icons-react-native/IconTemperature';
import type { ReactElement } from 'react';
import { getItem } from '../../catalog/queries';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Cautions } from '../../components/Cautions';
import { HerbArtwork } from '../../components/illustrations/herbs/HerbArtwork';
import { LinkCard } from '../../components/LinkCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { DetailScreen } from '../../components/screen/DetailScreen';
import { Section } from '../../components/Section';
import { SuitabilityChips } from '../../components/SuitabilityChips';
import { capitalizeText, formatCount, formatList } from '../../domain/format';
import type { ScreenProps } from '../../types/routes';
import { HerbRecipes } from './HerbRecipes';

export function HerbScreen({
  navigation,
  route,
}: ScreenProps<'Herb'>): ReactElement {
  const { herbId } = route.params;
  const herb = getItem('herb', herbId);
  const properties = [
    { icon: IconSoup, title: 'Taste', value: formatList(herb.tastes) },
    { icon: IconScale, title: 'Qualities', value: formatList(herb.qualities) },
    { icon: IconTemperature, title: 'Potency', value: herb.potency },
    { icon: IconLeaf, title: 'Part used', value: herb.partUsed },
  ];

  return (
    <DetailScreen
      renderArtwork={topInsetRatio => (
        <HerbArtwork herbId={herbId} topInsetRatio={topInsetRatio} />
      )}
      overline={herb.subtitle}
      title={herb.title}
      subtitle={herb.latinName}
      summary={herb.body}
    >
      <SuitabilityChips item={herb} />
      <Cautions cautions={herb.cautions} />
      <Section title="Traditional use">
        <AppText>{herb.traditionalUse}</AppText>
        <Card>
          {properties.map(({ icon, title, value }) => (
            <ListRow
              key={title}
              icon={icon}
              title={title}
              detail={capitalizeText(value)}
            />
          ))}
        </Card>
      </Section>
      <Notice
        tone="neutral"
        title="Before you buy"
        lines={[
          'Herbal products vary in strength and purity, so choose a maker who publishes independent test results. Ask your clinician or pharmacist before taking any herb as a supplement, or giving one to a child.',
        ]}
      />
      <HerbRecipes herb={herb} />
      <LinkCard
        icon={IconBooks}
        title="Sources"
        detail={`${formatCount(herb.sourceIds.length, 'reference')} for ${herb.title.toLowerCase()}`}
        onPress={() => navigation.navigate('Sources', { herbId })}
      />
    </DetailScreen>
  );
}
