import * as v from 'valibot';
import { KEY_PREFIXES } from './keys';

/** Enough records to fill a screen. */
const KEYS_PER_COLLECTION = 20;
const INDEXED_PREFIXES = [
  KEY_PREFIXES.journal,
  KEY_PREFIXES.session,
  KEY_PREFIXES.checkin,
];

export const recentKeysSchema = v.array(v.string());

/** The newest of `keys` in each collection that a screen lists. */
export function filterRecentKeys(keys: readonly string[]): string[] {
  const sortedKeys = [...new Set(keys)].sort().reverse();
  return INDEXED_PREFIXES.flatMap(prefix =>
    sortedKeys
      .filter(key => key.startsWith(prefix))
      .slice(0, KEYS_PER_COLLECTION),
  );
}
