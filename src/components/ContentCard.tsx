import { memo, type ReactElement } from 'react';
import { ArtworkCard } from './ArtworkCard';
import { ContentArtwork, type IllustratedItem } from './ContentArtwork';

interface Props {
  item: IllustratedItem;
}

function getOverline(item: IllustratedItem): string {
  switch (item.type) {
    case 'technique':
      return item.category;
    case 'meditation':
      return item.practice;
    case 'episode':
      return 'Podcast';
    case 'recipe':
      return item.meal;
    case 'herb':
      return item.potency;
  }
}

/** The standard list card of a catalog item. */
export const ContentCard = memo(({ item }: Props): ReactElement => (
  <ArtworkCard
    item={item}
    artwork={<ContentArtwork item={item} />}
    overline={getOverline(item)}
    detail={item.subtitle}
  />
));
