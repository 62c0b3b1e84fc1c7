import { listItems } from '../../catalog/queries';
import type { ArtworkItem } from '../../components/ContentArtwork';
import { getContentDestination } from '../../hooks/useContentNavigation';
import type { Destination } from '../../types/routes';

const COVER_TYPES = ['meditation', 'recipe', 'technique'] as const;
const LOCKABLE_TYPES = [...COVER_TYPES, 'guideChapter', 'soundscape'] as const;

/** The inverse of `getContentDestination`. */
export function findRequestedItem(
  destination: Destination,
): ArtworkItem | undefined {
  const destinationJson = JSON.stringify(destination);
  return LOCKABLE_TYPES.flatMap(type => listItems(type)).find(
    item => JSON.stringify(getContentDestination(item)) === destinationJson,
  );
}

/** Three locked items of different types, with `requestedItem` in the middle. */
export function listCoverItems(requestedItem?: ArtworkItem): ArtworkItem[] {
  const items: ArtworkItem[] = COVER_TYPES.filter(
    type => type !== requestedItem?.type,
  ).flatMap(type => listItems(type).find(item => item.locked) ?? []);
  if (requestedItem) {
    items.splice(1, 0, requestedItem);
  }
  return items.slice(0, 3);
}
