import { filterByType } from '../domain/content';
import type { Dosha, Season } from '../types/ayurveda';
import type { ContentItem, ContentOfType, ContentType } from '../types/content';
import { catalog } from '.';

const itemsById = new Map(catalog.items.map(item => [item.id, item]));

export function listItems<Type extends ContentType>(
  type: Type,
): ContentOfType<Type>[] {
  return filterByType(catalog.items, type);
}

/** For ids from stored records, which can name an item that no longer exists. */
export function findItem(id: string): ContentItem | undefined {
  return itemsById.get(id);
}

/** For ids from the catalog itself or from a route. */
export function getItem<Type extends ContentType>(
  type: Type,
  id: string,
): ContentOfType<Type> {
  const item = itemsById.get(id);
  if (item?.type !== type) {
    throw new RangeError(`The catalog has no ${type} with id "${id}"`);
  }
  return item as ContentOfType<Type>;
}

export function getDoshaName(dosha: Dosha): string {
  return catalog.doshaTexts[dosha].name;
}

export function getSeasonName(season: Season): string {
  return catalog.seasonTexts[season].name;
}
