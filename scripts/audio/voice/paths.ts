import path from 'node:path';
import type { Track } from '../../../src/types/content';

const PROJECT_ROOT = path.resolve(__dirname, '../../..');

const CATALOG_FILE_NAMES: Record<Track['type'], string> = {
  meditation: 'meditations.json',
  episode: 'episodes.json',
};

export function getCatalogPath(type: Track['type']): string {
  return path.join(PROJECT_ROOT, 'src/catalog/data', CATALOG_FILE_NAMES[type]);
}

export function getScriptPath(track: Track): string {
  return path.join(
    PROJECT_ROOT,
    'scripts/audio/voiceScripts',
    `${track.id}.txt`,
  );
}

export function getMediaPath(track: Track): string {
  return path.join(PROJECT_ROOT, 'media', track.audioPath);
}
