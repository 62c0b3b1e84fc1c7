import type { ContentItem, ContentOfType, ContentType } from '../types/content';

export function filterByType<Type extends ContentType>(
  items: readonly ContentItem[],
  type: Type,
): ContentOfType<Type>[] {
  return items.filter(
    (item): item is ContentOfType<Type> => item.type === type,
  );
}
