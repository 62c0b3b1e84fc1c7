import type { Services } from '../../src/services/Services';
import { createFakeAudioFiles } from '../fakes/fakeAudioFiles';
import type { FakeNetwork } from '../fakes/fakeNetwork';

interface Options {
  network: FakeNetwork;
  /** Keeps one scenario's downloads apart from another's. */
  storageName: string;
}

export function createBrowserAudioFiles({
  network,
}: Options): Pick<Services, 'audioSource' | 'fileDownloader'> {
  return createFakeAudioFiles(network);
}
