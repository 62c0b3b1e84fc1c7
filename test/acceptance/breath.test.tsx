import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { completeTeaching } from '../helpers/completeTeaching';
import {
  advanceClock,
  expectVisibleText,
  pressButton,
  pressControl,
} from '../helpers/interactions';
import { renderBreathPlayer } from '../helpers/renderBreathPlayer';
import { getStoredRecord, listStoredRecords } from '../helpers/storedRecords';
import { suspendProcess } from '../helpers/suspendProcess';

const LEAD_IN_SEC = 3;

/** Runs only the last second's tick and animation frames. */
async function skipSeconds(secondCount) {
  suspendProcess(secondCount - 1);
  await advanceClock(1000);
}

async function openSetup(techniqueId = 'sheetali') {
  const services = await renderBreathPlayer(techniqueId, {
    techniqueProgress: [
      {
        techniqueId,
        taughtAt: '2026-01-01T08:00:00.000Z',
        cautionsAcknowledgedAt: null,
      },
    ],
  });
  await pressButton('Skip teaching');
  return services;
}

/** A round of Sheetali is a 4-second inhale and a 6-second exhale. */
async function runSheetali(elapsedSec) {
  const services = await openSetup();
  await pressButton('Begin');
  await skipSeconds(LEAD_IN_SEC + elapsedSec);
  return services;
}

async function endSession() {
  await pressButton('End');
  await pressButton('End session');
  await skipSeconds(3);
}

function listPlayedChannelIds({ audioPlayer }) {
  return audioPlayer.playCalls.map(call => call.channelId);
}

beforeEach(() => jest.clearAllMocks());

describe('teaching', () => {
  it('shows the cautions before the first step', async () => {
    await renderBreathPlayer('kapalabhati');

    expectVisibleText(/Do not practise during pregnancy/);
  });

  it('stays on the last step when the progress cannot be saved', async () => {
    const services = await renderBreathPlayer('sheetali');
    services.storage.failsWrites = true;

    await completeTeaching();

    expectVisibleText("That didn't save");
    expectVisibleText('Step 4 of 4');
  });
});

describe('setup', () => {
  it('shows the cautions when the teaching is skipped', async () => {
    await openSetup();

    expectVisibleText(/low blood pressure/);
  });

  it('shows the duration of the chosen rounds and holds', async () => {
    await openSetup();

    await pressControl('radio', '8');
    await pressControl('switch', /Holds/);

    expectVisibleText('1 min 36 sec');
  });

  it.each(['kapalabhati', 'bhastrika'])(
    'disables Begin for %s until the cautions are confirmed',
    async techniqueId => {
      await openSetup(techniqueId);

      expect(screen.getByRole('button', { name: 'Begin' })).toBeDisabled();
    },
  );

  it('stores the acknowledgement on Begin', async () => {
    const services = await openSetup('kapalabhati');

    await pressControl('checkbox', /I have read these cautions/);
    await pressButton('Begin');

    expect(getStoredRecord(services, 'techniqueProgress')).toMatchObject([
      { cautionsAcknowledgedAt: '2026-12-21T07:40:00.000Z' },
    ]);
  });
});

describe('cues', () => {
  it('gives each phase its own sound and haptic', async () => {
    const services = await openSetup();
    await pressControl('switch', /Holds/);
    await pressButton('Begin');

    for (const phaseSec of [LEAD_IN_SEC, 4, 2]) {
      await skipSeconds(phaseSec);
    }

    expect(listPlayedChannelIds(services)).toEqual([
      'breath:rest',
      'breath:inhale',
      'breath:hold',
      'breath:exhale',
    ]);
    expect(services.haptics.playedPatterns).toEqual([
      'soft',
      'rising',
      'doubleTap',
      'falling',
    ]);
  });

  it('loads only the sounds that the technique plays', async () => {
    const { audioPlayer } = await runSheetali(0);

    expect([...audioPlayer.channels.keys()].sort()).toEqual([
      'breath:exhale',
      'breath:inhale',
      'breath:rest',
    ]);
  });

  it('loads the closing exhale for Bhramari, whose rounds end on a hum', async () => {
    const { audioPlayer } = await openSetup('bhramari');

    await pressButton('Begin');

    expect([...audioPlayer.channels.keys()]).toContain('breath:exhale');
  });

  it('announces each phase, and a set of strokes once', async () => {
    await openSetup('bhastrika');
    await pressControl('checkbox', /I have read these cautions/);
    await pressButton('Begin');

    for (const phaseSec of [LEAD_IN_SEC, 4, 1, 1, 1, 1]) {
      await skipSeconds(phaseSec);
    }

    expect(
      AccessibilityInfo.announceForAccessibility.mock.calls.flat(),
    ).toEqual([
      'Get ready, sit tall and let the breath go',
      'Inhale, deeply, through the nose',
      'Bellows, out and in with equal force',
    ]);
  });

  it('plays no further cue once both are switched off in mid-session', async () => {
    const services = await runSheetali(0);
    await pressButton('Sounds and haptics');

    await pressControl('switch', /Sounds/);
    await pressControl('switch', /Haptics/);
    await skipSeconds(5);

    expect(listPlayedChannelIds(services)).toEqual([
      'breath:rest',
      'breath:inhale',
    ]);
    expect(services.haptics.playedPatterns).toEqual(['soft', 'rising']);
  });

  it('stores a mid-session change', async () => {
    const services = await runSheetali(0);
    await pressButton('Sounds and haptics');

    await pressControl('switch', /Sounds/);

    expect(getStoredRecord(services, 'breathSettings').playsSounds).toBe(false);
  });
});

describe('pausing', () => {
  it('resumes in the phase where it paused', async () => {
    await runSheetali(2);
    await pressButton('Pause');
    await advanceClock(63_000);

    await pressButton('Resume');

    expectVisibleText('through the rolled tongue');
    expectVisibleText('Round 1 of 12');
  });

  it('pauses when the app leaves the foreground', async () => {
    await runSheetali(0);

    act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener('background'),
      ),
    );

    expectVisibleText('Paused');
  });

  it('pauses when the system interrupts a cue', async () => {
    const { audioPlayer } = await runSheetali(0);

    act(() =>
      audioPlayer.emitEvent('breath:inhale', { type: 'pausedBySystem' }),
    );

    expectVisibleText('Paused');
  });

  it('holds the wake lock until the session pauses', async () => {
    const { screenWakeLock } = await runSheetali(0);
    expect(screenWakeLock.isHeld).toBe(true);

    await pressButton('Pause');

    expect(screenWakeLock.isHeld).toBe(false);
  });
});

describe('ending', () => {
  it('asks before the back button leaves a running session', async () => {
    await runSheetali(0);

    await pressButton('Go back');

    expectVisibleText('End this session?');
  });

  it('follows an interrupted inhale with a closing exhale', async () => {
    await runSheetali(2);

    await pressButton('End');
    await pressButton('End session');

    expectVisibleText('one last, easy breath out');
  });

  it('leaves without logging before the first round is complete', async () => {
    const services = await runSheetali(9);

    await endSession();

    expectVisibleText('Previous screen');
    expect(listStoredRecords(services, 'session:')).toEqual([]);
  });

  it('logs only the complete rounds, as one session', async () => {
    const services = await runSheetali(28);

    await endSession();

    expect(listStoredRecords(services, 'session:')).toMatchObject([
      { kind: 'breath', contentId: 'sheetali', rounds: 2, durationSec: 20 },
    ]);
    expect(getStoredRecord(services, 'profile').sessionCount).toBe(1);
  });

  it('stores a complete round while the session still runs', async () => {
    const services = await runSheetali(10);

    expect(listStoredRecords(services, 'session:')).toMatchObject([
      { rounds: 1 },
    ]);
  });

  it('logs the session on a retry after a failed write', async () => {
    const services = await runSheetali(0);
    services.storage.failsWrites = true;
    await skipSeconds(10);
    await endSession();
    services.storage.failsWrites = false;

    await pressButton('Try again');

    expect(listStoredRecords(services, 'session:')).toMatchObject([
      { rounds: 1 },
    ]);
  });

  it('releases every player after the completion screen', async () => {
    const { audioPlayer } = await runSheetali(10);
    await endSession();

    await pressButton('Done');

    expect(audioPlayer.channels.size).toBe(0);
  });

  it('releases the players and the wake lock when it unmounts in mid-session', async () => {
    const { audioPlayer, screenWakeLock } = await runSheetali(1);

    screen.unmount();

    expect(audioPlayer.channels.size).toBe(0);
    expect(screenWakeLock.isHeld).toBe(false);
  });
});
