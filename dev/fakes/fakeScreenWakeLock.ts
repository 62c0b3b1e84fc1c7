import type { ScreenWakeLock } from '../../src/services/ScreenWakeLock';

export interface FakeScreenWakeLock extends ScreenWakeLock {
  isHeld: boolean;
}

export function createFakeScreenWakeLock(): FakeScreenWakeLock {
  const wakeLock: FakeScreenWakeLock = {
    isHeld: false,
    acquire() {
      wakeLock.isHeld = true;
    },
    release() {
      wakeLock.isHeld = false;
    },
  };
  return wakeLock;
}
