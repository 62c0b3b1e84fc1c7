import type { ReactElement } from 'react';
import { getDoshaName } from '../../catalog/queries';
import { DOSHA_ICONS } from '../../components/doshaIcons';
import { LinkCard } from '../../components/LinkCard';
import { QuizBanner } from '../../components/QuizBanner';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectConstitution } from '../../store/selectors/profile';

export function ConstitutionSection(): ReactElement {
  const navigation = useAppNavigation();
  const constitution = useAppSelector(selectConstitution);
  if (constitution === null) {
    return (
      <QuizBanner message="Until you take the quiz, your picks come from all three doshas." />
    );
  }

  const { primaryDosha, secondaryDosha } = constitution;
  const primaryName = getDoshaName(primaryDosha);
  const secondaryName = secondaryDosha && getDoshaName(secondaryDosha);
  return (
    <Section title="Your constitution">
      <LinkCard
        icon={DOSHA_ICONS[primaryDosha]}
        tone={primaryDosha}
        title={
          secondaryName
            ? `${primaryName}, with ${secondaryName} second`
            : primaryName
        }
        detail={
          secondaryName
            ? `Every pick suits ${primaryName}. Those that suit ${secondaryName} too say so.`
            : `Every pick suits ${primaryName}, the dosha that leads in you.`
        }
        onPress={() => navigation.navigate('Constitution', { constitution })}
      />
    </Section>
  );
}
