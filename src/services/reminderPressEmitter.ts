import type { TimeOfDay } from '../types/ayurveda';
import type { ReminderPressListener } from './ReminderScheduler';

interface ReminderPressEmitter {
  /** Without a listener, the latest press is buffered for the next one. */
  emitPress(moment: TimeOfDay): void;
  addListener(listener: ReminderPressListener): () => void;
}

export function createReminderPressEmitter(): ReminderPressEmitter {
  const listeners = new Set<ReminderPressListener>();
  let bufferedMoment: TimeOfDay | null = null;

  function emitPress(moment: TimeOfDay): void {
    bufferedMoment = listeners.size === 0 ? moment : null;
    listeners.forEach(listener => listener(moment));
  }

  return {
    emitPress,
    addListener(listener) {
      listeners.add(listener);
      if (bufferedMoment !== null) {
        emitPress(bufferedMoment);
      }
      return () => listeners.delete(listener);
    },
  };
}
