import { configureService } from '../helpers/device';
import { test } from '../helpers/fixtures';
import {
  expectVisibleText,
  openApp,
  openTab,
  pressButton,
  pressControl,
} from '../helpers/interactions';
import { seekToFraction } from '../helpers/listening';

async function openGuidedList(page, settings) {
  await openApp(page, settings);
  await openTab(page, 'Practice');
  await pressControl(page, 'radio', 'Guided');
  await expectVisibleText(page, 'More to hear');
}

/** Moves the clock and the audio together, as if the rest had played while the screen was locked. */
function playToEnd(page) {
  return page.evaluate(() => {
    const { audioPlayer, clock } = window.previewServices;
    clock.setNowMs(clock.getNowMs() + 900_000);
    audioPlayer.seek('track', 900);
  });
}

test('The Guided list and a meditation', async ({ page, checkScreen }) => {
  await openGuidedList(page, { scenario: 'free' });
  await checkScreen('listening-guided');

  await pressButton(page, /Still Water/);
  await expectVisibleText(page, /^Synthesised voice$/);
  await checkScreen('listening-player');
  await pressButton(page, 'Transcript');
  await checkScreen('listening-transcript');
  await pressButton(page, 'Back to the player');

  await pressButton(page, 'Go back');
  await checkScreen('listening-now-playing');
  await pressButton(page, /^Still Water.*left$/);
  await playToEnd(page);
  await expectVisibleText(page, 'Session complete');
  await checkScreen('listening-complete');
  await pressButton(page, 'Done');

  await pressButton(page, /Open Hills/);
  await expectVisibleText(page, /^Synthesised voice$/);
  await pressButton(page, 'Go back');
  await playToEnd(page);
  await expectVisibleText(page, 'Session complete');
  await checkScreen('listening-now-playing-complete');
});

test('The podcast and its downloads', async ({ page, checkScreen }) => {
  await openApp(page, { scenario: 'free', network: 'offline' });
  await pressButton(page, 'Podcast');
  await pressButton(page, /^Downloads/);
  await checkScreen('listening-downloads-empty');
  await pressButton(page, 'Go back');

  await pressButton(page, /Episode 3/);
  await expectVisibleText(page, 'Download to listen offline');
  await checkScreen('listening-offline');
  await pressButton(page, 'Download');
  await expectVisibleText(page, "That didn't download");
  await checkScreen('listening-download-failed');
  await pressButton(page, 'Go back');

  await configureService(page, 'network', { condition: 'online' });
  await pressButton(page, /Episode 1/);
  await pressButton(page, 'Download');
  await pressButton(page, 'Downloaded');
  await checkScreen('listening-remove-download');
  await pressButton(page, 'Keep it');
  await seekToFraction(page, 0.97);
  await pressButton(page, 'Forward 15 seconds');
  await checkScreen('listening-episode-ended');

  await configureService(page, 'network', { condition: 'slow' });
  await pressButton(page, 'Next episode');
  await seekToFraction(page, 0.4);
  await pressButton(page, 'Download');
  await expectVisibleText(page, /Saving [1-9]/);
  await checkScreen('listening-buffering');
  await pressButton(page, 'Go back');
  await checkScreen('listening-podcast');
  await pressButton(page, /^Downloads/);
  await checkScreen('listening-downloads');
});
