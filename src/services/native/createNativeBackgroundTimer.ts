import LibraryTimer from 'react-native-background-timer';
import type { BackgroundTimer } from '../BackgroundTimer';

export function createNativeBackgroundTimer(): BackgroundTimer {
  let intervalId: number | null = null;
  return {
    start(onTick, intervalMs) {
      if (intervalId === null) {
        // setInterval alone does not acquire Android's wake lock.
        LibraryTimer.start();
      } else {
        LibraryTimer.clearInterval(intervalId);
      }
      intervalId = LibraryTimer.setInterval(onTick, intervalMs);
    },
    stop() {
      if (intervalId !== null) {
        LibraryTimer.clearInterval(intervalId);
        LibraryTimer.stop();
        intervalId = null;
      }
    },
  };
}
