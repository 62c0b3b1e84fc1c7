// uuid needs the global `crypto`, which Hermes lacks.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { BillingService } from '../BillingService';
import type { Services } from '../Services';
import { createNativeAudioPlayer } from './audio/createNativeAudioPlayer';
import { createNativeAudioSource } from './audioFiles/createNativeAudioSource';
import { createNativeFileDownloader } from './audioFiles/createNativeFileDownloader';
import { createNativeBackgroundTimer } from './createNativeBackgroundTimer';
import { createNativeFileSharing } from './createNativeFileSharing';
import { nativeHaptics } from './nativeHaptics';
import { nativeScreenWakeLock } from './nativeScreenWakeLock';
import { createNativeReminderScheduler } from './reminders/createNativeReminderScheduler';
import { systemClock } from './systemClock';
import { NativeTimePicker } from './timePicker/NativeTimePicker';

/** Another name would open an empty database. */
const DATABASE_NAME = 'sandhya';

interface Options {
  audioBaseUrl: string;
  billing: BillingService;
}

/** Call it once, at the entry's module scope: it registers the notification handlers. */
export function createNativeServices({
  audioBaseUrl,
  billing,
}: Options): Services {
  return {
    audioPlayer: createNativeAudioPlayer(),
    audioSource: createNativeAudioSource(audioBaseUrl),
    backgroundTimer: createNativeBackgroundTimer(),
    billing,
    clock: systemClock,
    fileDownloader: createNativeFileDownloader(audioBaseUrl),
    fileSharing: createNativeFileSharing(),
    haptics: nativeHaptics,
    reminderScheduler: createNativeReminderScheduler(systemClock),
    screenWakeLock: nativeScreenWakeLock,
    storage: createAsyncStorage(DATABASE_NAME),
    TimePicker: NativeTimePicker,
  };
}
