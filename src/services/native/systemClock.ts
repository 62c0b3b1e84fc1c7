import { createLocalDate, parseLocalDate } from '../../domain/localDate';
import type { Clock } from '../Clock';

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  toLocalTime(timestampMs) {
    const date = new Date(timestampMs);
    return {
      localDate: createLocalDate(
        date.getFullYear(),
        date.getMonth() + 1,
        date.getDate(),
      ),
      hour: date.getHours(),
      minute: date.getMinutes(),
    };
  },
  toTimestampMs({ localDate, hour, minute }) {
    const { year, month, day } = parseLocalDate(localDate);
    return new Date(year, month - 1, day, hour, minute).getTime();
  },
};
