import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Clock } from '../../src/services/Clock';
import type { Services } from '../../src/services/Services';
import { createFakeBackgroundTimer } from '../fakes/fakeBackgroundTimer';
import { createFakeBilling, type FakeBilling } from '../fakes/fakeBilling';
import { createFakeHaptics } from '../fakes/fakeHaptics';
import type { FakeNetwork } from '../fakes/fakeNetwork';
import {
  createFakeReminderScheduler,
  type FakeReminderScheduler,
} from '../fakes/fakeReminderScheduler';
import { createFakeScreenWakeLock } from '../fakes/fakeScreenWakeLock';
import { createAdjustableClock, type AdjustableClock } from './adjustableClock';
import { createBrowserAudioFiles } from './browserAudioFiles';
import { createBrowserAudioPlayer } from './browserAudioPlayer';
import { createBrowserFileSharing } from './browserFileSharing';
import { BrowserTimePicker } from './BrowserTimePicker';
import { createFaultyStorage, type FaultyStorage } from './faultyStorage';

export interface BrowserServices extends Services {
  billing: FakeBilling;
  clock: AdjustableClock;
  network: FakeNetwork;
  reminderScheduler: FakeReminderScheduler;
  storage: FaultyStorage;
}

declare global {
  interface Window {
    /** Set by the browser entry, for the control panel and the browser tests. */
    previewServices: BrowserServices;
  }
}

export function createBrowserServices(
  storageName: string,
  baseClock: Clock,
): BrowserServices {
  const network: FakeNetwork = { condition: 'online' };
  return {
    ...createBrowserAudioFiles({ network, storageName }),
    audioPlayer: createBrowserAudioPlayer(),
    backgroundTimer: createFakeBackgroundTimer(),
    billing: createFakeBilling(),
    clock: createAdjustableClock(baseClock),
    fileSharing: createBrowserFileSharing(),
    haptics: createFakeHaptics(),
    network,
    reminderScheduler: createFakeReminderScheduler(),
    screenWakeLock: createFakeScreenWakeLock(),
    storage: createFaultyStorage(createAsyncStorage(storageName)),
    TimePicker: BrowserTimePicker,
  };
}
