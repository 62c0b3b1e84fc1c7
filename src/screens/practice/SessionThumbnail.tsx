import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContentArtwork } from '../../components/ContentArtwork';
import { LotusMark } from '../../components/illustrations/LotusMark';
import { gradients } from '../../theme/colors';
import { radii } from '../../theme/layout';
import type { ContentItem } from '../../types/content';

interface Props {
  /** undefined for a silent timer, or for content that has left the catalog. */
  item: ContentItem | undefined;
}

function renderArtwork(item: ContentItem | undefined): ReactElement {
  switch (item?.type) {
    case 'technique':
    case 'meditation':
    case 'soundscape':
      return <ContentArtwork item={item} />;
    default:
      return <LotusMark size={36} />;
  }
}

export function SessionThumbnail({ item }: Props): ReactElement {
  return <View style={styles.thumbnail}>{renderArtwork(item)}</View>;
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 58,
    height: 58,
    borderRadius: radii.iconTile,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: gradients.hero[0],
  },
});
