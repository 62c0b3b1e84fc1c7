import IconWorld from '@tabler/icons-react-native/IconWorld';
import { memo, type ReactElement } from 'react';
import { catalog } from '../../catalog';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { JunctionCard } from '../../components/JunctionCard';
import { Notice } from '../../components/Notice';
import { QuizBanner } from '../../components/QuizBanner';
import { SeasonDoshaEffects } from '../../components/SeasonDoshaEffects';
import { Section } from '../../components/Section';
import { useAppSelector } from '../../store/hooks';
import { selectSeason } from '../../store/selectors/calendar';
import { selectPrimaryDosha } from '../../store/selectors/profile';
import type { Season } from '../../types/ayurveda';

interface Props {
  season: Season;
}

export const SeasonOverview = memo(({ season }: Props): ReactElement => {
  const isCurrent = useAppSelector(selectSeason) === season;
  const hasDosha = useAppSelector(selectPrimaryDosha) !== null;
  const { name, summary, otherClimateNote } = catalog.seasonTexts[season];
  return (
    <>
      {!hasDosha && (
        <QuizBanner
          message={`See what ${name} means for you, and which practices and herbs suit you best.`}
        />
      )}
      {isCurrent && <JunctionCard />}
      <Section title={`About ${name}`}>
        <AppText>{summary}</AppText>
        <Notice
          icon={IconWorld}
          tone="neutral"
          title="If your weather differs"
          lines={[otherClimateNote]}
        />
      </Section>
      <Section title={`The doshas in ${name}`}>
        <Card>
          <SeasonDoshaEffects season={season} />
        </Card>
      </Section>
    </>
  );
});
