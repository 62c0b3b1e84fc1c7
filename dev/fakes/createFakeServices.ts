import type { Services } from '../../src/services/Services';
import { createFakeAudioFiles, type FakeAudioFiles } from './fakeAudioFiles';
import { createFakeAudioPlayer, type FakeAudioPlayer } from './fakeAudioPlayer';
import {
  createFakeBackgroundTimer,
  type FakeBackgroundTimer,
} from './fakeBackgroundTimer';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeFileSharing, type FakeFileSharing } from './fakeFileSharing';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import type { FakeNetwork } from './fakeNetwork';
import {
  createFakeReminderScheduler,
  type FakeReminderScheduler,
} from './fakeReminderScheduler';
import {
  createFakeScreenWakeLock,
  type FakeScreenWakeLock,
} from './fakeScreenWakeLock';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { FakeTimePicker } from './FakeTimePicker';
import { createZonedClock, type ZonedClock } from './zonedClock';

interface FakeServices extends FakeAudioFiles, Pick<Services, 'TimePicker'> {
  audioPlayer: FakeAudioPlayer;
  backgroundTimer: FakeBackgroundTimer;
  billing: FakeBilling;
  clock: ZonedClock;
  fileSharing: FakeFileSharing;
  haptics: FakeHaptics;
  network: FakeNetwork;
  reminderScheduler: FakeReminderScheduler;
  screenWakeLock: FakeScreenWakeLock;
  storage: FakeStorage;
}

export function createFakeServices(
  records: Record<string, unknown> = {},
  timeZone = 'UTC',
  network: FakeNetwork = { condition: 'online' },
): FakeServices {
  return {
    ...createFakeAudioFiles(network),
    audioPlayer: createFakeAudioPlayer(network),
    backgroundTimer: createFakeBackgroundTimer(),
    billing: createFakeBilling(),
    clock: createZonedClock(timeZone),
    fileSharing: createFakeFileSharing(),
    haptics: createFakeHaptics(),
    network,
    reminderScheduler: createFakeReminderScheduler(),
    screenWakeLock: createFakeScreenWakeLock(),
    storage: createFakeStorage(records),
    TimePicker: FakeTimePicker,
  };
}
