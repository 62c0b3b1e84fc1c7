import path from 'node:path';
import { catalog } from '../../src/catalog';
import { checkBreathCues } from './checks/checkBreathCues';
import { checkBundledFiles } from './checks/checkBundledFiles';
import { checkSoundscapes } from './checks/checkSoundscapes';
import { checkTracks } from './checks/checkTracks';
import { formatTable, isWithinLimit } from './checks/measurement';

const MEDIA_DIRECTORY = path.resolve(__dirname, '../../media');

async function checkAudio(): Promise<void> {
  const tracks = catalog.items.filter(
    item => item.type === 'meditation' || item.type === 'episode',
  );
  const groups = await Promise.all([
    checkBundledFiles(),
    checkSoundscapes(),
    checkBreathCues(),
    checkTracks(tracks, MEDIA_DIRECTORY),
  ]);
  const measurements = groups.flat();
  console.log(formatTable(measurements));

  const failures = measurements.filter(
    measurement => !isWithinLimit(measurement),
  );
  if (failures.length > 0) {
    console.error(
      `\n${failures.length} of ${measurements.length} checks failed:\n${formatTable(failures)}`,
    );
    process.exitCode = 1;
    return;
  }
  console.log(`\nAll ${measurements.length} checks passed.`);
}

checkAudio().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
