import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { sizes } from '../../theme/layout';
import { AppText } from '../AppText';
import { HeroScreen } from './HeroScreen';

interface Props {
  /** `topInsetRatio` is the height that the notch covers, as a fraction of the clear height below. */
  renderArtwork(topInsetRatio: number): ReactNode;
  /** 'dark' for a picture that is dark in both themes. */
  backdrop?: 'dark' | 'artwork';
  overline: string;
  title: string;
  subtitle?: string;
  summary: string;
  children: ReactNode;
}

const PICTURE_ASPECT_RATIO = 1.9;

/** A page under a large picture. */
export function DetailScreen({
  renderArtwork,
  backdrop = 'artwork',
  overline,
  title,
  subtitle,
  summary,
  children,
}: Props): ReactElement {
  const { contentWidth, topInset } = useScreenLayout();
  const heightBelowHeader = Math.round(contentWidth / PICTURE_ASPECT_RATIO);

  return (
    <HeroScreen
      title={title}
      isTitleHiddenAtTop
      backdrop={backdrop}
      background={renderArtwork(topInset / (sizes.header + heightBelowHeader))}
      heroContent={<View style={{ height: heightBelowHeader }} />}
      heading={
        <View style={styles.heading}>
          <AppText variant="overline">{overline}</AppText>
          <AppText variant="screenTitle" role="heading">
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="bodyMedium">{subtitle}</AppText>
          )}
          <AppText>{summary}</AppText>
        </View>
      }
    >
      {children}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ heading: { gap: 4 } });
