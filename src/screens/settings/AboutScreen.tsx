import IconBooks from '@tabler/icons-react-native/IconBooks';
import IconHeart from '@tabler/icons-react-native/IconHeart';
import IconLicense from '@tabler/icons-react-native/IconLicense';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../app.json';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { SeasonLandscape } from '../../components/illustrations/landscapes/SeasonLandscape';
import { LotusMark } from '../../components/illustrations/LotusMark';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { HeroScreen } from '../../components/screen/HeroScreen';
import { Section } from '../../components/Section';
import { useAppSelector } from '../../store/hooks';
import { selectSeason, selectTimeOfDay } from '../../store/selectors/calendar';
import { onDarkColors } from '../../theme/colors';
import type { ScreenProps } from '../../types/routes';

const LAND_HEIGHT = 104;

export function AboutScreen({
  navigation,
}: ScreenProps<'About'>): ReactElement {
  const season = useAppSelector(selectSeason);
  const timeOfDay = useAppSelector(selectTimeOfDay);
  const heroContent = (
    <View style={styles.hero}>
      <LotusMark size={64} />
      <AppText variant="screenTitle" role="heading" color={onDarkColors.text}>
        Sandhya
      </AppText>
      <Chip label={`Version ${version}`} tone="onDark" />
    </View>
  );

  return (
    <HeroScreen
      title="About"
      backdrop="dark"
      background={
        <SeasonLandscape
          season={season}
          timeOfDay={timeOfDay}
          landHeight={LAND_HEIGHT}
        />
      }
      heroContent={heroContent}
    >
      <AppText variant="reading">
        Sandhya is the Sanskrit word for the junctions of the day: dawn, noon
        and dusk. Each is a good time to pause.
      </AppText>
      <Notice
        title="For general wellbeing"
        icon={IconHeart}
        tone="pitta"
        lines={[
          'Sandhya shares traditional Ayurvedic practice. It is not medical advice, and it does not diagnose, treat or cure any condition.',
          'If you are pregnant, have a health condition or take medicine, ask your doctor before trying a herb or a breath practice. Stop anything that makes you feel unwell.',
        ]}
      />
      <Section title="The voice you hear">
        <AppText>
          The guided meditations and the podcast are spoken by a synthesised
          voice. It was made with Festival, from the Centre for Speech
          Technology Research at the University of Edinburgh, and the ARCTIC SLT
          voice from Carnegie Mellon University and the HTS working group.
        </AppText>
      </Section>
      <Card>
        <ListRow
          icon={IconBooks}
          title="Sources"
          detail="The texts behind the guidance"
          onPress={() => navigation.navigate('Sources')}
        />
        <ListRow
          icon={IconLicense}
          title="Licences"
          detail="Open-source software and type"
          onPress={() => navigation.navigate('Licences')}
        />
      </Card>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 2, paddingBottom: LAND_HEIGHT + 8 },
});
