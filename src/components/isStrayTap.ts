export interface Tap {
  controlId: string;
  timestamp: number;
  pageX: number;
  pageY: number;
}

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_DISTANCE = 20;

/** True for the second half of a double tap when another control has appeared under the finger. */
export function isStrayTap(tap: Tap, previousTap: Tap): boolean {
  return (
    tap.controlId !== previousTap.controlId &&
    tap.timestamp - previousTap.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.pageX - previousTap.pageX, tap.pageY - previousTap.pageY) <
      DOUBLE_TAP_DISTANCE
  );
}
