import { FAKE_CLIPS } from '../../../dev/fakes/fakeAudioFiles';
import { launchStore } from '../../../test/helpers/launchStore';
import {
  advanceSeconds,
  completeDownload,
  emitTrackEvent,
  getTrackChannel,
  launchAndPlayTrack,
  MEDITATION,
  playTrack,
} from '../../../test/helpers/tracks';
import { selectDownload } from '../selectors/downloads';
import { selectPlayback } from '../selectors/playback';
import { resumeTrack } from './playback';
import { TRACK_CHANNEL_ID } from './trackChannel';

function getStatus(store) {
  return selectPlayback(store.getState()).status;
}

async function launchWithDownload() {
  const { store, services } = await launchStore();
  await completeDownload(store, MEDITATION);
  services.fileDownloader.requestedPaths.length = 0;
  return { store, services };
}

describe('a stream', () => {
  it.each([
    [14, 'playing'],
    [15, 'unavailable'],
  ])(
    'that has not answered for %d s is %s',
    async (durationSec, expectedStatus) => {
      const { store, services } = await launchStore();
      services.network.condition = 'slow';

      await playTrack(store, MEDITATION, durationSec);

      expect(getStatus(store)).toBe(expectedStatus);
    },
  );

  it('times out when its position stops advancing', async () => {
    const { store, services } = await launchAndPlayTrack(MEDITATION, 30);

    services.audioPlayer.pause(TRACK_CHANNEL_ID);
    await advanceSeconds(15);

    expect(getStatus(store)).toBe('unavailable');
  });

  it('does not time out during or after a long call', async () => {
    const { store, services } = await launchAndPlayTrack(MEDITATION, 30);
    await emitTrackEvent(services, { type: 'pausedBySystem' });
    await advanceSeconds(600);

    await emitTrackEvent(services, { type: 'resumedBySystem' });
    await advanceSeconds(1);

    expect(selectPlayback(store.getState())).toMatchObject({
      status: 'playing',
      positionSec: 31,
    });
  });

  it('ends when the "ended" event is lost', async () => {
    const { store } = await launchAndPlayTrack(MEDITATION, 115);

    expect(getStatus(store)).toBe('ended');
  });

  it('continues from its position on a retry', async () => {
    const { store, services } = await launchAndPlayTrack(MEDITATION, 30);
    await emitTrackEvent(services, { type: 'failed' });

    store.dispatch(resumeTrack());
    await advanceSeconds(0);

    expect(getTrackChannel(services)).toMatchObject({
      isPlaying: true,
      positionSec: 30,
    });
  });

  it('continues from a finished download when the connection drops', async () => {
    const { store, services } = await launchAndPlayTrack(MEDITATION, 29);
    await completeDownload(store, MEDITATION);

    await emitTrackEvent(services, { type: 'failed' });

    expect(getTrackChannel(services)).toMatchObject({
      source: FAKE_CLIPS.file,
      isPlaying: true,
      positionSec: 30,
    });
  });

  it('changes from unavailable to paused when its download finishes', async () => {
    const { store, services } = await launchAndPlayTrack(MEDITATION, 0);
    await emitTrackEvent(services, { type: 'failed' });

    await completeDownload(store, MEDITATION);

    expect(getStatus(store)).toBe('paused');
  });
});

describe('a downloaded track', () => {
  it('plays offline with no request', async () => {
    const { store, services } = await launchWithDownload();
    services.network.condition = 'offline';

    await playTrack(store, MEDITATION, 20);

    expect(selectPlayback(store.getState()).positionSec).toBe(20);
    expect(services.fileDownloader.requestedPaths).toEqual([]);
  });

  it('streams when its file has vanished', async () => {
    const { store, services } = await launchWithDownload();
    services.fileDownloader.files.clear();

    await playTrack(store, MEDITATION);

    expect(getTrackChannel(services).source).toBe(FAKE_CLIPS.stream);
    expect(selectDownload(store.getState(), MEDITATION.id).status).toBe(
      'failed',
    );
  });

  it('streams when its file cannot be decoded', async () => {
    const { store, services } = await launchWithDownload();
    await playTrack(store, MEDITATION);

    await emitTrackEvent(services, { type: 'failed' });

    expect(getTrackChannel(services).source).toBe(FAKE_CLIPS.stream);
    expect(services.fileDownloader.files.size).toBe(0);
  });

  it('pauses and keeps its file when a locked screen prevents the load', async () => {
    const { store, services } = await launchWithDownload();
    services.audioPlayer.isScreenLocked = true;

    await playTrack(store, MEDITATION, 15);

    expect(getStatus(store)).toBe('paused');
    expect(services.fileDownloader.files.size).toBe(1);
  });
});
