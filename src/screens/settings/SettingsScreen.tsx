import IconDownload from '@tabler/icons-react-native/IconDownload';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import IconShieldLock from '@tabler/icons-react-native/IconShieldLock';
import IconSparkles from '@tabler/icons-react-native/IconSparkles';
import type { ComponentProps, ReactElement } from 'react';
import { catalog } from '../../catalog';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DOSHA_ICONS } from '../../components/doshaIcons';
import { HemispherePicker } from '../../components/HemispherePicker';
import { ListRow } from '../../components/ListRow';
import { ResultScreen } from '../../components/screen/ResultScreen';
import { Section } from '../../components/Section';
import { formatBytes } from '../../domain/format';
import { getConstitutionId, type Constitution } from '../../domain/quiz';
import { useAppSelector } from '../../store/hooks';
import { selectConstitution } from '../../store/selectors/profile';
import { selectDownloadedBytes } from '../../store/selectors/downloads';
import type { ScreenProps } from '../../types/routes';
import { JournalTransferRows } from '../journal/JournalTransferRows';
import { getConstitutionName } from '../onboarding/getConstitutionName';
import { PurchaseRows } from '../unlock/PurchaseRows';
import { ConstitutionRows } from './ConstitutionRows';
import { DeleteDataCard } from './DeleteDataCard';
import { RemindersSection } from './reminders/RemindersSection';

type HeroProps = Pick<
  ComponentProps<typeof ResultScreen>,
  'headline' | 'summary' | 'icon' | 'tone'
>;

const INVITATION_HERO_PROPS: HeroProps = {
  headline: 'Find your dosha',
  summary: 'Your daily picks will follow your own nature.',
  icon: IconSparkles,
  tone: 'primary',
};

function getHeroProps(constitution: Constitution): HeroProps {
  const { primaryDosha } = constitution;
  return {
    headline: getConstitutionName(constitution),
    summary: catalog.constitutionTexts[getConstitutionId(constitution)].tagline,
    icon: DOSHA_ICONS[primaryDosha],
    tone: primaryDosha,
  };
}

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const constitution = useAppSelector(selectConstitution);
  const downloadedBytes = useAppSelector(selectDownloadedBytes);

  return (
    <ResultScreen
      title="Settings"
      overline="Your constitution"
      {...(constitution ? getHeroProps(constitution) : INVITATION_HERO_PROPS)}
    >
      <Card isRaised>
        <ConstitutionRows constitution={constitution} />
      </Card>
      <RemindersSection />
      <Section title="Seasons">
        <HemispherePicker />
      </Section>
      <Section title="Purchase">
        <Card>
          <PurchaseRows />
        </Card>
      </Section>
      <Section title="Your journal">
        <Card>
          <JournalTransferRows />
        </Card>
        <AppText variant="detail">
          Your records are left out of phone backups. To take your journal to a
          new phone, export it here and import it there.
        </AppText>
      </Section>
      <Section title="App and data">
        <Card>
          <ListRow
            icon={IconDownload}
            title="Downloads"
            detail={
              downloadedBytes === 0
                ? 'Nothing downloaded yet'
                : `${formatBytes(downloadedBytes)} of audio`
            }
            onPress={() => navigation.navigate('Downloads')}
          />
          <ListRow
            icon={IconShieldLock}
            title="Privacy"
            detail="What is stored and sent"
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon={IconInfoCircle}
            title="About Sandhya"
            detail="Version, sources, licences"
            onPress={() => navigation.navigate('About')}
          />
        </Card>
        <DeleteDataCard />
      </Section>
    </ResultScreen>
  );
}
