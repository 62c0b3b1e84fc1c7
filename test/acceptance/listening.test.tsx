import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createLifetimeProfile } from '../../dev/scenarios/profile';
import * as appTextModule from '../../src/components/AppText';
import {
  advanceClock,
  expectNoText,
  expectVisibleText,
  openTab,
  pressButton,
  pressControl,
} from '../helpers/interactions';
import { renderApp } from '../helpers/renderApp';
import { listStoredRecords } from '../helpers/storedRecords';
import { suspendProcess } from '../helpers/suspendProcess';
import { emitTrackEvent, getTrackChannel } from '../helpers/tracks';

function renderLifetimeApp() {
  return renderApp({ records: { profile: createLifetimeProfile() } });
}

async function openTodaysMeditation() {
  const services = await renderLifetimeApp();
  await pressButton(/^Meditation/);
  return services;
}

async function openFirstEpisode() {
  const services = await renderLifetimeApp();
  await pressButton('Podcast');
  await pressButton(/Episode 1/);
  return services;
}

async function playToEnd(services) {
  suspendProcess(15 * 60);
  await act(() => emitTrackEvent(services, { type: 'ended' }));
}

afterEach(() => jest.restoreAllMocks());

describe('The track player', () => {
  it('seeks 15 seconds for a screen-reader swipe', async () => {
    const services = await openTodaysMeditation();

    fireEvent(screen.getByLabelText('Position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await advanceClock(0);

    expect(getTrackChannel(services).positionSec).toBe(15);
  });

  it('renders only the now-playing bar and the seek bar on progress', async () => {
    const AppText = jest.spyOn(appTextModule, 'AppText');
    await openTodaysMeditation();
    await advanceClock(1000);
    AppText.mockClear();

    await advanceClock(1000);

    expect(AppText.mock.calls.map(([props]) => props.children)).toEqual([
      'Wide Sky',
      expect.stringMatching(/^\d+:\d\d left$/),
      '0:02',
      'Synthesised voice',
      expect.stringMatching(/^-\d+:\d\d$/),
    ]);
  });

  it('offers a retry when a completed session did not save', async () => {
    const services = await openTodaysMeditation();
    services.storage.failsWrites = true;
    await playToEnd(services);
    services.storage.failsWrites = false;

    await pressButton('Try again');

    expectVisibleText('Add a session note');
    expect(listStoredRecords(services, 'session:')).toHaveLength(1);
  });

  it('plays the next episode on request', async () => {
    const services = await openFirstEpisode();
    await playToEnd(services);

    await pressButton('Next episode');

    expect(getTrackChannel(services)).toMatchObject({
      isPlaying: true,
      nowPlaying: { title: 'Pitta: Fire and Water' },
    });
  });

  it('announces nothing when it reopens an episode that has ended', async () => {
    const services = await openFirstEpisode();
    await pressButton('Go back');
    await playToEnd(services);
    AccessibilityInfo.announceForAccessibility.mockClear();

    await pressButton(/Episode 1/);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it('stops and locks a track on a refund', async () => {
    const services = await renderLifetimeApp();
    await openTab('Practice');
    await pressControl('radio', 'Guided');
    await pressButton(/Morning Dew/);

    await act(async () => services.billing.refundPurchase());

    expectVisibleText('Part of Lifetime');
    expect(getTrackChannel(services)).toBeUndefined();
  });
});

describe('The now-playing bar', () => {
  it('returns to a track that has kept playing', async () => {
    await openTodaysMeditation();
    await pressButton('Go back');
    await advanceClock(5000);

    await pressButton(/:\d\d left$/);

    expectVisibleText('0:05');
  });

  it('stops the track', async () => {
    const services = await openTodaysMeditation();
    await pressButton('Go back');

    await pressButton('Stop');

    expectNoText(/:\d\d left$/);
    expect(getTrackChannel(services)).toBeUndefined();
  });

  it('offers the note of a session that ends while the player is closed', async () => {
    const services = await openTodaysMeditation();
    await pressButton('Go back');
    await playToEnd(services);

    await pressButton('Add a session note');

    expectVisibleText(/^session note$/i);
    expectNoText('Session complete');
  });
});

describe('Downloads', () => {
  it('removes a download after a confirmation', async () => {
    const services = await openFirstEpisode();
    await pressButton('Download');
    await advanceClock(1000);
    await pressButton('Go back');
    await pressButton(/MB on this phone$/);

    await pressButton('Remove Vata: Space and Air');
    await pressButton('Remove download');

    expectVisibleText('Nothing downloaded yet');
    expect(services.fileDownloader.files.size).toBe(0);
  });
});
