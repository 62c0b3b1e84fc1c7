/* eslint-disable no-bitwise -- FNV-1a and the MurmurHash3 finaliser are defined on 32-bit integers. */
import { getCyclicItem } from './cyclicItem';

/** A uniform value in [0, 1) that depends only on `seed`. */
export function getSeededRandom(seed: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < seed.length; index++) {
    hash = Math.imul(hash ^ seed.charCodeAt(index), 0x01000193);
  }
  // Without the finaliser, consecutive dates give correlated values.
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

export function chooseSeededItem<Item>(
  items: readonly Item[],
  seed: string,
): Item {
  return getCyclicItem(items, Math.floor(getSeededRandom(seed) * items.length));
}
