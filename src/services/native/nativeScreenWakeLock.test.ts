import { nativeScreenWakeLock } from './nativeScreenWakeLock';

const mockWindow = { keepsScreenOn: false };

// The library sets and clears one window flag, with no reference count.
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake() {
    mockWindow.keepsScreenOn = true;
  },
  deactivateKeepAwake() {
    mockWindow.keepsScreenOn = false;
  },
}));

describe('nativeScreenWakeLock', () => {
  it('keeps the screen on after acquire', () => {
    nativeScreenWakeLock.acquire();

    expect(mockWindow.keepsScreenOn).toBe(true);
  });

  it('undoes every acquire with one release', () => {
    nativeScreenWakeLock.acquire();
    nativeScreenWakeLock.acquire();

    nativeScreenWakeLock.release();

    expect(mockWindow.keepsScreenOn).toBe(false);
  });
});
