import { launchStore } from '../../../test/helpers/launchStore';
import {
  advanceSeconds,
  createTimerRecords,
  expectResourcesReleased,
} from '../../../test/helpers/timer';
import { previewSoundscape } from './previewSoundscape';
import { stopAllAudio } from './stopAllAudio';

async function launchPreview(settings?) {
  const { store, services } = await launchStore({
    records: createTimerRecords(settings),
  });
  store.dispatch(previewSoundscape('ocean'));
  const channel = services.audioPlayer.channels.get('soundscapePreview');
  return { store, services, channel };
}

describe('previewSoundscape', () => {
  it.each([
    [0, 0],
    [0.4, 0.5],
    [5, 1],
    [10.5, 0.5],
  ])('at %d s has volume %d', async (elapsedSec, volume) => {
    const { channel } = await launchPreview();

    await advanceSeconds(elapsedSec);

    expect(channel.volume).toBeCloseTo(volume);
  });

  it('is audible after a muted session', async () => {
    const { channel } = await launchPreview({ volume: 0 });

    await advanceSeconds(5);

    expect(channel.volume).toBe(0.3);
  });

  it('stops after 12 s', async () => {
    const { services } = await launchPreview();

    await advanceSeconds(12);

    expectResourcesReleased(services);
  });

  it('stops when another practice starts', async () => {
    const { store, services } = await launchPreview();

    store.dispatch(stopAllAudio());

    expectResourcesReleased(services);
  });
});
