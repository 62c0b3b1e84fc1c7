import {
  advanceSeconds,
  expectResourcesReleased,
  launchTimer,
  listPlayedBells,
  listPlayingChannelIds,
} from '../../../test/helpers/timer';
import { silenceAsset, soundscapeAssets } from '../../assets/audio';
import { startTimer } from './startTimer';

describe('startTimer', () => {
  it('loads every channel before the screen can lock', async () => {
    const { services } = await launchTimer({ soundscapeId: 'ocean' });

    expect([...services.audioPlayer.channels.keys()]).toEqual([
      'timerLoop',
      'timerOffsetLoop',
      'timerIntervalBell',
      'timerClosingBell',
    ]);
  });

  it('covers the seam with a second loop, half a length ahead', async () => {
    const { services } = await launchTimer({ soundscapeId: 'ocean' });

    expect(services.audioPlayer.channels.get('timerOffsetLoop')).toMatchObject({
      source: soundscapeAssets.ocean,
      isLooping: true,
      isPlaying: true,
      positionSec: 32,
    });
  });

  it("holds a silent timer's audio session with a silent loop", async () => {
    const { services } = await launchTimer();

    expect(services.audioPlayer.channels.get('timerLoop')).toMatchObject({
      source: silenceAsset,
      isLooping: true,
      isPlaying: true,
      nowPlaying: { title: 'Meditation timer', subtitle: 'Silence' },
    });
  });

  it('loads no audio for a silent timer without bells', async () => {
    const { services } = await launchTimer({
      intervalMin: null,
      hasClosingBell: false,
    });

    expect(services.audioPlayer.channels.size).toBe(0);
  });

  it('replaces a remembered soundscape that is now locked with silence', async () => {
    const { services } = await launchTimer({ soundscapeId: 'forest' });

    expect(services.audioPlayer.channels.get('timerLoop').source).toBe(
      silenceAsset,
    );
  });

  it('keeps the active run when called again', async () => {
    const { store } = await launchTimer();
    const { run } = store.getState().timer;

    store.dispatch(startTimer());

    expect(store.getState().timer.run).toBe(run);
  });
});

describe('lock-screen controls', () => {
  it('delay the bells by the length of the pause', async () => {
    const { services } = await launchTimer();

    services.audioPlayer.emitEvent('timerLoop', { type: 'pausedBySystem' });
    await advanceSeconds(1000);
    services.audioPlayer.emitEvent('timerLoop', { type: 'resumedBySystem' });
    await advanceSeconds(600);

    expect(listPlayedBells(services)).toEqual([
      ['interval', 1300],
      ['closing', 1600],
    ]);
  });

  it('resume both loops', async () => {
    const { services } = await launchTimer({ soundscapeId: 'ocean' });
    services.audioPlayer.emitEvent('timerLoop', { type: 'pausedBySystem' });

    services.audioPlayer.emitEvent('timerLoop', { type: 'resumedBySystem' });

    expect(listPlayingChannelIds(services)).toEqual([
      'timerLoop',
      'timerOffsetLoop',
    ]);
  });

  it('release everything on a pause during the closing bell', async () => {
    const { services } = await launchTimer();
    await advanceSeconds(603);

    services.audioPlayer.emitEvent('timerLoop', { type: 'pausedBySystem' });

    expectResourcesReleased(services);
  });
});
