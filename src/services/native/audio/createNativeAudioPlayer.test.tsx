import { act, render } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { advanceClock } from '../../../../test/helpers/interactions';
import { mountedPlayers } from '../../../../test/helpers/MockVideo';
import { createNativeAudioPlayer } from './createNativeAudioPlayer';

jest.mock(
  'react-native-video',
  () => jest.requireActual('../../../../test/helpers/MockVideo').MockVideo,
);

const nowPlaying = { title: 'Meditation timer', subtitle: 'Ocean' };

function mountChannel(options = { nowPlaying }) {
  const audioPlayer = createNativeAudioPlayer();
  const events = [];
  render(<audioPlayer.Host />);
  act(() =>
    audioPlayer.load('main', {
      source: 1,
      onEvent: event => events.push(event),
      ...options,
    }),
  );
  const [nativePlayer] = mountedPlayers;
  return { audioPlayer, nativePlayer, events };
}

function deliverEvents() {
  return advanceClock(1000);
}

async function playChannel(options?) {
  const channel = mountChannel(options);
  channel.audioPlayer.play('main');
  channel.nativePlayer.finishLoading();
  await deliverEvents();
  channel.events.length = 0;
  return channel;
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it.each([
    [{ nowPlaying }, { showNotificationControls: true, disableFocus: false }],
    [{}, { showNotificationControls: false, disableFocus: true }],
  ])('mounts %j as a paused background player with %j', (options, props) => {
    expect(mountChannel(options).nativePlayer.props).toMatchObject({
      ...props,
      paused: true,
      playInBackground: true,
      playWhenInactive: true,
      ignoreSilentSwitch: 'ignore',
      preventsDisplaySleepDuringVideoPlayback: false,
    });
  });

  it('applies earlier commands once the channel has loaded', async () => {
    const { audioPlayer, nativePlayer } = mountChannel();
    audioPlayer.seek('main', 32);
    audioPlayer.setVolume('main', 0.25);
    audioPlayer.play('main');

    nativePlayer.finishLoading();
    await deliverEvents();

    expect(nativePlayer).toMatchObject({
      positionSec: 32,
      volume: 0.25,
      playsWhenReady: true,
    });
  });

  it('reports each lock-screen button once', async () => {
    const { nativePlayer, events } = await playChannel();

    nativePlayer.pressLockScreenButton('pause');
    await deliverEvents();
    nativePlayer.pressLockScreenButton('play');
    await deliverEvents();

    expect(events).toEqual([
      { type: 'pausedBySystem' },
      { type: 'resumedBySystem' },
    ]);
  });

  it("copies a lock-screen pause to the library's paused flag", async () => {
    const { nativePlayer } = await playChannel();

    nativePlayer.pressLockScreenButton('pause');
    await deliverEvents();

    expect(nativePlayer.pausedFlag).toBe(true);
  });

  it('undoes a lock-screen press that it cannot tell from its own command', async () => {
    const { audioPlayer, nativePlayer } = await playChannel();

    audioPlayer.pause('main');
    nativePlayer.pressLockScreenButton('play');
    await deliverEvents();

    expect(nativePlayer.playsWhenReady).toBe(false);
  });

  it.each([
    ['onAudioBecomingNoisy', undefined],
    ['onAudioFocusChanged', { hasAudioFocus: false }],
  ])('pauses for %s', async (propName, event) => {
    const { nativePlayer, events } = await playChannel();

    nativePlayer.emitEvent(propName, event);
    await deliverEvents();

    expect(nativePlayer.playsWhenReady).toBe(false);
    expect(events).toEqual([{ type: 'pausedBySystem' }]);
  });

  it('reports unplugged headphones between two cues', async () => {
    const { nativePlayer, events } = mountChannel({});
    nativePlayer.finishLoading();

    nativePlayer.emitEvent('onAudioBecomingNoisy');
    await deliverEvents();

    expect(events).toContainEqual({ type: 'pausedBySystem' });
  });

  it('ignores unplugged headphones while a track is paused', async () => {
    const { audioPlayer, nativePlayer, events } = await playChannel();
    audioPlayer.pause('main');

    nativePlayer.emitEvent('onAudioBecomingNoisy');
    await deliverEvents();

    expect(events).toEqual([]);
  });

  it('reports no system event for its own pause, play and seek', async () => {
    const { audioPlayer, events } = await playChannel();

    audioPlayer.pause('main');
    audioPlayer.play('main');
    await deliverEvents();
    audioPlayer.seek('main', 90);
    await deliverEvents();

    expect(events).toEqual([]);
  });

  it('reports buffering without a pause', async () => {
    const { nativePlayer, events } = await playChannel();

    nativePlayer.setBuffering(true);
    await deliverEvents();
    nativePlayer.setBuffering(false);
    await deliverEvents();

    expect(events).toEqual([
      { type: 'buffering', isBuffering: true },
      { type: 'buffering', isBuffering: false },
    ]);
  });

  it.each([
    [false, [{ type: 'ended' }]],
    [true, []],
  ])(
    'with isLooping %p, reports the end as %j',
    async (isLooping, expected) => {
      const { nativePlayer, events } = await playChannel({
        nowPlaying,
        isLooping,
      });

      nativePlayer.reachEnd();
      await deliverEvents();

      expect(events).toEqual(expected);
    },
  );

  it.each([
    ['onError', {}, { type: 'failed' }],
    ['onProgress', { currentTime: 7 }, { type: 'progress', positionSec: 7 }],
  ])('forwards %s', async (propName, nativeEvent, expected) => {
    const { nativePlayer, events } = await playChannel();

    nativePlayer.emitEvent(propName, nativeEvent);
    await deliverEvents();

    expect(events).toEqual([expected]);
  });

  it('has no position when the library rejects', async () => {
    const { audioPlayer, nativePlayer } = await playChannel();
    nativePlayer.ref.getCurrentPosition = () =>
      Promise.reject(new Error('PLAYER_NOT_AVAILABLE'));

    expect(await audioPlayer.getPositionSec('main')).toBeNull();
  });

  it('replaces the player when a channel loads again', async () => {
    const { audioPlayer } = await playChannel();

    act(() => audioPlayer.load('main', { source: 2 }));

    expect([...mountedPlayers].map(({ props }) => props.source.uri)).toEqual([
      2,
    ]);
  });
});

describe('a channel released on a locked Android phone', () => {
  async function releaseWhileLocked() {
    jest.replaceProperty(Platform, 'OS', 'android');
    const channel = await playChannel();
    AppState.currentState = 'background';
    channel.audioPlayer.release('main');
    return channel;
  }

  it("stays paused after the notification's Play button", async () => {
    const { nativePlayer } = await releaseWhileLocked();
    await deliverEvents();

    nativePlayer.pressLockScreenButton('play');
    await deliverEvents();

    expect(nativePlayer.playsWhenReady).toBe(false);
  });

  it('unmounts on foreground', async () => {
    await releaseWhileLocked();
    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

    AppState.currentState = 'active';
    act(() => handleAppStateChange('active'));

    expect(mountedPlayers.size).toBe(0);
  });
});
