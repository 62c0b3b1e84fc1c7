import { listScheduledReminders } from './reminders';

/** A name for every record, file and reminder that the app has on the device. */
export function listDeviceData(services) {
  return [
    ...services.storage.entries.keys(),
    ...services.fileDownloader.files.keys(),
    ...services.fileSharing.temporaryFiles.keys(),
    ...listScheduledReminders(services),
  ];
}
