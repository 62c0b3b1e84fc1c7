import IconLock from '@tabler/icons-react-native/IconLock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { ChapterCover } from '../../components/illustrations/chapters/ChapterCover';
import { WrapRow } from '../../components/WrapRow';
import { useAccess } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContentNavigation } from '../../hooks/useContentNavigation';
import { spacing } from '../../theme/layout';
import type { GuideChapter } from '../../types/content';

interface Props {
  chapter: GuideChapter;
}

/** Replaces the open chapter, so that Back returns to the Guide however far the user has read. */
export function NextChapterCard({ chapter }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { openContent } = useContentNavigation();
  const isAccessible = useAccess(chapter);

  function openChapter(): void {
    if (!isAccessible) {
      openContent(chapter);
    } else if (navigation.isFocused()) {
      navigation.replace('GuideChapter', { chapterId: chapter.id });
    }
  }

  return (
    <Card onPress={openChapter} style={styles.card}>
      <View style={styles.cover}>
        <ChapterCover chapterId={chapter.id} />
      </View>
      <View style={styles.texts}>
        <WrapRow justify="space-between">
          <AppText variant="overline">Next chapter</AppText>
          {!isAccessible && <IconLabel icon={IconLock} label="Lifetime" />}
        </WrapRow>
        <AppText variant="section">{chapter.title}</AppText>
        <AppText variant="detail">{chapter.body}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  cover: { aspectRatio: 2.55 },
  texts: { padding: spacing.card, gap: 2 },
});
