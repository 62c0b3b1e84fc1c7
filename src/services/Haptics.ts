/** The patterns differ in rhythm, so that they can be told apart with closed eyes. */
export type HapticPattern =
  | 'rising'
  | 'falling'
  | 'doubleTap'
  | 'sustained'
  | 'sharp'
  | 'soft'
  | 'success';

export interface Haptics {
  /** Does nothing on a device without a haptic motor. */
  playPattern(pattern: HapticPattern): void;
}
