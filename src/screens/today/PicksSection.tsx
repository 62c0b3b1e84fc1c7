import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ArtworkCard } from '../../components/ArtworkCard';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ContentArtwork } from '../../components/ContentArtwork';
import { DoshaChip } from '../../components/DoshaChip';
import { GradientCard } from '../../components/GradientCard';
import { MeditationCard } from '../../components/MeditationCard';
import { Section } from '../../components/Section';
import type { PickType } from '../../domain/dailyPick';
import { getMoonPhase } from '../../domain/moon';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import {
  selectLocalDate,
  selectSeason,
  selectTimeOfDay,
} from '../../store/selectors/calendar';
import { selectCurrentDrift } from '../../store/selectors/checkins';
import { selectDailyPicks } from '../../store/selectors/picks';
import {
  selectPrimaryDosha,
  selectSecondaryDosha,
} from '../../store/selectors/profile';
import { onDarkColors } from '../../theme/colors';
import { getPickReason, type ReasonContext } from './pickReasons';

export function PicksSection(): ReactElement {
  const navigation = useAppNavigation();
  const picks = useAppSelector(selectDailyPicks);
  const { meditation, technique, recipe, wisdom } = picks;
  const context: ReasonContext = {
    primaryDosha: useAppSelector(selectPrimaryDosha),
    secondaryDosha: useAppSelector(selectSecondaryDosha),
    drift: useAppSelector(selectCurrentDrift),
    season: useAppSelector(selectSeason),
    moonPhase: getMoonPhase(useAppSelector(selectLocalDate)),
    timeOfDay: useAppSelector(selectTimeOfDay),
  };

  function getReason(type: PickType): string {
    return getPickReason(
      { type, doshas: picks[type].doshas, criteria: picks.reasons[type] },
      context,
    );
  }

  return (
    <Section
      title="Picked for you"
      accessory={
        context.primaryDosha ? (
          <DoshaChip dosha={context.primaryDosha} />
        ) : (
          <Chip label="All doshas" tone="neutral" />
        )
      }
    >
      <MeditationCard
        meditation={meditation}
        detail={getReason('meditation')}
      />
      <ArtworkCard
        item={technique}
        artwork={<ContentArtwork item={technique} />}
        overline="Breath"
        detail={getReason('technique')}
      />
      <ArtworkCard
        item={recipe}
        artwork={<ContentArtwork item={recipe} />}
        overline="Recipe"
        detail={getReason('recipe')}
      />
      <GradientCard overline="Wisdom">
        <AppText variant="quote" color={onDarkColors.text}>
          {wisdom.body}
        </AppText>
        {wisdom.attribution !== null && (
          <AppText variant="caption" color={onDarkColors.accent}>
            {wisdom.attribution}
          </AppText>
        )}
        <AppText variant="detail" color={onDarkColors.textSecondary}>
          {getReason('wisdom')}
        </AppText>
      </GradientCard>
      <Button
        label="Why these today?"
        icon={IconInfoCircle}
        variant="text"
        onPress={() => navigation.navigate('WhyToday')}
      />
    </Section>
  );
}
