import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { HeroScreen } from './HeroScreen';

interface Props {
  artwork: ReactNode;
  overline: string;
  title: string;
  summary: string;
  children: ReactNode;
}

/** A page under a large picture. */
export function DetailScreen({
  artwork,
  overline,
  title,
  summary,
  children,
}: Props): ReactElement {
  return (
    <HeroScreen
      title={title}
      backdrop="artwork"
      background={artwork}
      heroContent={<View style={styles.picture} />}
    >
      <View style={styles.heading}>
        <AppText variant="overline">{overline}</AppText>
        <AppText variant="screenTitle" role="heading">
          {title}
        </AppText>
        <AppText>{summary}</AppText>
      </View>
      {children}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  picture: { height: 200 },
  heading: { gap: 4 },
});
