import { createContext, useContext, type ComponentType } from 'react';
import type { AudioPlayer } from './AudioPlayer';
import type { AudioSource } from './AudioSource';
import type { BackgroundTimer } from './BackgroundTimer';
import type { BillingService } from './BillingService';
import type { Clock } from './Clock';
import type { FileDownloader } from './FileDownloader';
import type { FileSharing } from './FileSharing';
import type { Haptics } from './Haptics';
import type { KeyValueStorage } from './KeyValueStorage';
import type { ReminderScheduler } from './ReminderScheduler';
import type { ScreenWakeLock } from './ScreenWakeLock';
import type { TimePickerProps } from './TimePicker';

/** Everything that the app needs from the device. An entry point hands it in. */
export interface Services {
  audioPlayer: AudioPlayer;
  audioSource: AudioSource;
  backgroundTimer: BackgroundTimer;
  billing: BillingService;
  clock: Clock;
  fileDownloader: FileDownloader;
  fileSharing: FileSharing;
  haptics: Haptics;
  reminderScheduler: ReminderScheduler;
  screenWakeLock: ScreenWakeLock;
  storage: KeyValueStorage;
  TimePicker: ComponentType<TimePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
