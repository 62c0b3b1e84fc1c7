import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceClock,
  expectNoText,
  expectVisibleText,
  openTab,
  pressButton,
  pressControl,
} from '../helpers/interactions';
import { openTimerSetup } from '../helpers/openTimerSetup';
import { renderApp, restartApp, setAppState } from '../helpers/renderApp';
import { listStoredRecords } from '../helpers/storedRecords';
import { suspendProcess } from '../helpers/suspendProcess';
import {
  createTimerRecords,
  expectResourcesReleased,
  listPlayingChannelIds,
} from '../helpers/timer';

async function renderSetup(settings?) {
  const services = await renderApp({ records: createTimerRecords(settings) });
  await openTimerSetup();
  return services;
}

async function renderRunningTimer(settings?) {
  const services = await renderSetup(settings);
  await pressButton('Start');
  return services;
}

async function swipeSlider(name, actionName) {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceClock(0);
}

function emitLoopEvent({ audioPlayer }, type) {
  return act(async () => audioPlayer.emitEvent('timerLoop', { type }));
}

describe('Timer setup', () => {
  it('remembers every setting after a restart', async () => {
    const services = await renderSetup();
    await pressButton('Longer duration');
    await swipeSlider('Interval', 'decrement');
    await pressControl('radio', 'Rain');
    await pressControl('switch', /^Closing bell/);

    await restartApp(services);
    await openTimerSetup();

    expectVisibleText('11 min');
    expectVisibleText('Every 4 minutes');
    expect(screen.getByRole('radio', { name: 'Rain' })).toBeChecked();
    expect(
      screen.getByRole('switch', { name: /^Closing bell/ }),
    ).not.toBeChecked();
  });

  it('stops at the limits of each range', async () => {
    await renderSetup({ durationMin: 120, intervalMin: 1 });

    await pressButton('Longer duration');
    await pressButton('Shorter interval');

    expectVisibleText('120 min');
    expectVisibleText('Every minute');
  });

  it.each([
    ['another section', () => pressControl('radio', 'Pranayama')],
    ['another tab', () => openTab('Today')],
    ['a second tap', () => pressControl('radio', 'Ocean')],
  ])('stops a preview for %s', async (_name, stopPreview) => {
    const services = await renderSetup();
    await pressControl('radio', 'Ocean');
    expect(listPlayingChannelIds(services)).toEqual(['soundscapePreview']);

    await stopPreview();

    expectResourcesReleased(services);
  });

  it('selects the soundscape that led to a purchase', async () => {
    await renderSetup();
    await pressControl('radio', 'Forest');

    await pressButton(/^Buy/);

    expect(screen.getByRole('radio', { name: 'Forest' })).toBeChecked();
  });

  it('keeps a setting that failed to save, and says so', async () => {
    const services = await renderSetup();
    services.storage.failsWrites = true;

    await pressControl('radio', '30 minutes');

    expectVisibleText('30 min');
    expectVisibleText("These settings didn't save");
  });

  it('replaces a preview with the timer', async () => {
    const services = await renderSetup();
    await pressControl('radio', 'Ocean');

    await pressButton('Start');

    expect(listPlayingChannelIds(services)).toEqual([
      'timerLoop',
      'timerOffsetLoop',
    ]);
    expect(services.backgroundTimer.isRunning).toBe(true);
  });
});

describe('A running timer', () => {
  it('keeps counting when the user declines to leave', async () => {
    await renderRunningTimer();

    await pressButton('Go back');
    await pressButton('Keep sitting');
    await advanceClock(3000);

    expectVisibleText('9:57');
    expectVisibleText('Next bell in 4:57');
  });

  it('shows a pause that the system made', async () => {
    const services = await renderRunningTimer();

    await emitLoopEvent(services, 'pausedBySystem');
    await advanceClock(3000);

    expectVisibleText('Paused');
    expectVisibleText('10:00');
  });

  it('warns when its audio fails', async () => {
    const services = await renderRunningTimer();

    await emitLoopEvent(services, 'failed');

    expectVisibleText("A sound couldn't play");
  });

  it('changes the volume of the soundscape only', async () => {
    const services = await renderRunningTimer({
      soundscapeId: 'ocean',
      volume: 0.1,
    });
    await advanceClock(3000);

    await pressButton('Volume');
    await swipeSlider('Soundscape volume', 'decrement');

    const { channels } = services.audioPlayer;
    expect(channels.get('timerLoop').volume).toBe(0);
    expect(channels.get('timerClosingBell').volume).toBe(1);
  });

  it('shows 0:00 after a suspension past the end, then the summary', async () => {
    await renderRunningTimer();
    await setAppState('background');

    suspendProcess(3600);
    await setAppState('active');
    await advanceClock(250);
    expectVisibleText('0:00');
    await advanceClock(2000);

    expectVisibleText('Session complete');
  });

  it('lets the closing bell finish after Done', async () => {
    const services = await renderRunningTimer();
    suspendProcess(600);
    await advanceClock(250);
    await advanceClock(2000);

    await pressButton('Done');

    expect(listPlayingChannelIds(services)).toEqual([
      'timerLoop',
      'timerClosingBell',
    ]);
  });

  it('offers a retry after a failed log', async () => {
    const services = await renderRunningTimer();
    await advanceClock(3000);
    services.storage.failsWrites = true;
    await pressButton('End');
    await pressButton('End session');
    services.storage.failsWrites = false;

    await pressButton('Try again');

    expectNoText("That didn't save");
    expect(listStoredRecords(services, 'session:')).toMatchObject([
      { durationSec: 3 },
    ]);
  });

  it('releases everything when the app unmounts', async () => {
    const services = await renderRunningTimer();

    screen.unmount();
    await advanceClock(1000);

    expectResourcesReleased(services);
  });
});
