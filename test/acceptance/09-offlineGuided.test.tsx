import { createProfile } from '../../dev/scenarios/profile';
import {
  expectNoText,
  expectVisibleText,
  openTab,
  pressButton,
  pressControl,
} from '../helpers/interactions';
import { renderApp } from '../helpers/renderApp';
import { EPISODE, getTrackChannel } from '../helpers/tracks';

const OFFLINE_MESSAGE = 'Download to listen offline';

async function renderOfflineApp() {
  const services = await renderApp({ records: { profile: createProfile() } });
  services.network.condition = 'offline';
  return services;
}

async function openEpisodeOffline() {
  const services = await renderOfflineApp();
  await pressButton('Podcast');
  await pressButton(/Episode 1/);
  return services;
}

describe('Acceptance check 9: offline guided', () => {
  it('shows the offline message when an episode opens', async () => {
    await openEpisodeOffline();

    expectVisibleText(OFFLINE_MESSAGE);
  });

  it('shows the offline message when a meditation opens', async () => {
    await renderOfflineApp();
    await openTab('Practice');
    await pressControl('radio', 'Guided');

    await pressButton(/Still Water/);

    expectVisibleText(OFFLINE_MESSAGE);
  });

  it('still shows the transcript', async () => {
    await openEpisodeOffline();

    await pressButton('Transcript');

    expectVisibleText(EPISODE.transcript.at(-1));
  });

  it('plays on a retry once the connection is back', async () => {
    const services = await openEpisodeOffline();
    services.network.condition = 'online';

    await pressButton('Try again');

    expectNoText(OFFLINE_MESSAGE);
    expect(getTrackChannel(services).isPlaying).toBe(true);
  });
});
