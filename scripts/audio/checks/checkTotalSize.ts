import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import type { Measurement } from './measurement';

/** Counts every .m4a file under `directory`, including files that nothing references. */
export function checkTotalSize(
  subject: string,
  directory: string,
  maxBytes: number,
): Measurement {
  const relativePaths = existsSync(directory)
    ? readdirSync(directory, { encoding: 'utf8', recursive: true })
    : [];
  const totalBytes = relativePaths
    .filter(relativePath => relativePath.endsWith('.m4a'))
    .map(relativePath => statSync(path.join(directory, relativePath)).size)
    .reduce((sum, size) => sum + size, 0);
  return {
    subject,
    metric: 'total size (bytes)',
    value: totalBytes,
    limit: { max: maxBytes },
  };
}
