/** A whole number of 1,024-sample AAC frames at 48 kHz, so no padding is added. */
export const SOUNDSCAPE_LOOP_SEC = 64;
export const INTERVAL_BELL_SEC = 7;
export const CLOSING_BELL_SEC = 16;
