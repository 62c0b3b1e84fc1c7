import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { listItems } from '../../../src/catalog/queries';
import type { Track } from '../../../src/types/content';
import { getCatalogPath } from './paths';

/** Rewrites the catalog file of `type`, replacing each entry whose id is in `updatedTracks`. */
export async function writeTrackCatalog(
  type: Track['type'],
  updatedTracks: Track[],
): Promise<void> {
  const tracks = listItems(type).map(
    track => updatedTracks.find(({ id }) => id === track.id) ?? track,
  );
  const catalogPath = getCatalogPath(type);
  const options = await resolveConfig(catalogPath);
  const json = await format(JSON.stringify(tracks), {
    ...options,
    parser: 'json',
  });
  await writeFile(catalogPath, json);
}
