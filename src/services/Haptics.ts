export type HapticPattern =
  'soft' | 'light' | 'medium' | 'rigid' | 'selection' | 'success';

export interface Haptics {
  playPattern(pattern: HapticPattern): void;
}
