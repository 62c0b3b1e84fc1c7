import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import {
  darkTheme,
  gradients,
  lightTheme,
  onDarkColors,
  type ToneName,
} from '../../theme/colors';
import type { IconComponent } from '../../types/icon';
import { AfterFirstFrame } from '../AfterFirstFrame';
import { AppText } from '../AppText';
import { GradientFill } from '../GradientFill';
import { Icon } from '../Icon';
import { PetalHalo } from '../illustrations/PetalHalo';
import { HeroScreen } from './HeroScreen';

interface Props {
  title: string;
  overline: string;
  headline: string;
  summary: string;
  icon: IconComponent;
  tone: ToneName;
  footer?: ReactNode;
  /** The first child, a raised card, overlaps the hero. */
  children: ReactNode;
}

const OVERLAP = 44;

/** The green hero with a headline and an icon inside a flower. */
export function ResultScreen({
  title,
  overline,
  headline,
  summary,
  icon,
  tone,
  footer,
  children,
}: Props): ReactElement {
  const { contentWidth } = useScreenLayout();
  const haloSize = Math.min(190, contentWidth * 0.52);
  const { tint, text } = lightTheme.tones[tone];
  const heroContent = (
    <View style={styles.hero}>
      <View style={[styles.emblem, { width: haloSize * 0.56 }]}>
        <AfterFirstFrame>
          <View style={styles.halo}>
            <PetalHalo size={haloSize} color={darkTheme.tones[tone].text} />
          </View>
          <View style={[styles.badge, { backgroundColor: tint }]}>
            <Icon icon={icon} color={text} size={28} />
          </View>
        </AfterFirstFrame>
      </View>
      <View style={styles.texts}>
        <AppText variant="overline" color={onDarkColors.textSecondary}>
          {overline}
        </AppText>
        <AppText variant="screenTitle" role="heading" color={onDarkColors.text}>
          {headline}
        </AppText>
        <AppText variant="detail" color={onDarkColors.text}>
          {summary}
        </AppText>
      </View>
    </View>
  );
  return (
    <HeroScreen
      title={title}
      backdrop="dark"
      background={<GradientFill colors={gradients.hero} />}
      heroContent={heroContent}
      overlap={OVERLAP}
      footer={footer}
    >
      {children}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  // Reversed so that the text is painted over the halo's outer petals.
  hero: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: 14,
    minHeight: 144 + OVERLAP,
    paddingTop: 8,
    paddingBottom: OVERLAP + 20,
  },
  texts: { flex: 1, gap: 2 },
  emblem: { alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute' },
  badge: {
    width: 54,
    height: 54,
    borderRadius: 27,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
