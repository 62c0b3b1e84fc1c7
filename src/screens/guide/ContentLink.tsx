import type { ReactElement } from 'react';
import { findItem } from '../../catalog/queries';
import { ContentCard } from '../../components/ContentCard';

interface Props {
  contentId: string;
}

export function ContentLink({ contentId }: Props): ReactElement {
  const item = findItem(contentId);
  switch (item?.type) {
    case 'technique':
    case 'meditation':
    case 'episode':
    case 'recipe':
    case 'herb':
      return <ContentCard item={item} />;
    default:
      throw new RangeError(
        `contentId "${contentId}" names no item that has a card`,
      );
  }
}
