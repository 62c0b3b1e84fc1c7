import IconSun from '@tabler/icons-react-native/IconSun';
import type { ReactElement } from 'react';
import { getDoshaName, getSeasonName, listItems } from '../../catalog/queries';
import { ArtworkCard } from '../../components/ArtworkCard';
import { Chip } from '../../components/Chip';
import { ContentArtwork } from '../../components/ContentArtwork';
import { ContentCard } from '../../components/ContentCard';
import { Section } from '../../components/Section';
import { WrapRow } from '../../components/WrapRow';
import { useAppSelector } from '../../store/hooks';
import { selectSeason } from '../../store/selectors/calendar';
import { selectDailyPicks } from '../../store/selectors/picks';
import { selectPrimaryDosha } from '../../store/selectors/profile';

export function TechniqueList(): ReactElement {
  const dosha = useAppSelector(selectPrimaryDosha);
  const season = useAppSelector(selectSeason);
  const todaysTechnique = useAppSelector(selectDailyPicks).technique;
  const techniques = listItems('technique').filter(
    ({ id }) => id !== todaysTechnique.id,
  );
  const suitedTechniques = techniques.filter(
    ({ doshas, seasons }) =>
      seasons.includes(season) && (dosha === null || doshas.includes(dosha)),
  );
  const otherTechniques = techniques.filter(
    technique => !suitedTechniques.includes(technique),
  );
  const seasonName = getSeasonName(season);

  return (
    <>
      <Section
        title={
          dosha
            ? `For ${getDoshaName(dosha)} in ${seasonName}`
            : `For ${seasonName}`
        }
      >
        <ArtworkCard
          item={todaysTechnique}
          artwork={<ContentArtwork item={todaysTechnique} />}
          overline={todaysTechnique.category}
          detail={todaysTechnique.subtitle}
        >
          <WrapRow>
            <Chip label="Today's breath" icon={IconSun} />
          </WrapRow>
        </ArtworkCard>
        {suitedTechniques.map(technique => (
          <ContentCard key={technique.id} item={technique} />
        ))}
      </Section>
      <Section title="More techniques">
        {otherTechniques.map(technique => (
          <ContentCard key={technique.id} item={technique} />
        ))}
      </Section>
    </>
  );
}
