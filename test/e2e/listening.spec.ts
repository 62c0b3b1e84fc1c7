import { expect, test } from './helpers/fixtures';
import {
  expectVisibleText,
  openApp,
  pressButton,
} from './helpers/interactions';
import { seekToFraction } from './helpers/listening';

async function openFirstEpisode(page) {
  await openApp(page, { scenario: 'free' });
  await pressButton(page, 'Podcast');
  await pressButton(page, /Episode 1/);
}

/** The decoder's position, whatever the seek bar shows. */
function getAudioPositionSec(page) {
  return page.evaluate(async () =>
    Number(await window.previewServices.audioPlayer.getPositionSec('track')),
  );
}

async function expectAudioToPlayBeyond(page, minPositionSec) {
  await expect
    .poll(() => getAudioPositionSec(page))
    .toBeGreaterThan(minPositionSec);
  const positionSec = await getAudioPositionSec(page);
  await expect
    .poll(() => getAudioPositionSec(page))
    .toBeGreaterThan(positionSec + 0.2);
}

/** Returns the list that collects the URL of each blocked request. */
async function blockAudioHost(page) {
  const requestedUrls = [];
  await page.route('**/media/**', route => {
    requestedUrls.push(route.request().url());
    return route.abort('connectionrefused');
  });
  return requestedUrls;
}

test('a real track plays, seeks, downloads, and then plays with no request', async ({
  page,
}) => {
  await openFirstEpisode(page);
  await expectAudioToPlayBeyond(page, 0);

  await seekToFraction(page, 0.5);
  await expectAudioToPlayBeyond(page, 120);

  await pressButton(page, 'Download');
  await expectVisibleText(page, 'Downloaded');

  const requestedUrls = await blockAudioHost(page);
  await openFirstEpisode(page);
  await expectAudioToPlayBeyond(page, 120);
  expect(requestedUrls).toEqual([]);
});

test.describe('with the audio host unreachable', () => {
  test.use({ expectedConsoleError: /ERR_CONNECTION_REFUSED/ });

  test('a track that is not downloaded shows the offline message', async ({
    page,
  }) => {
    await blockAudioHost(page);

    await openFirstEpisode(page);

    await expectVisibleText(page, 'Download to listen offline');
  });
});
