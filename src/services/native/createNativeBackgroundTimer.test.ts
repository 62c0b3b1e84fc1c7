import { NativeModules } from 'react-native';
import { createNativeBackgroundTimer } from './createNativeBackgroundTimer';

// The library's own JavaScript runs on a mock of its native module, in which a
// timeout cannot be cancelled and the wake lock has no reference count.
jest.mock('react-native-background-timer', () => {
  const reactNative = jest.requireActual('react-native');
  const nativeModule = {
    isWakeLockHeld: false,
    start: () => Object.assign(nativeModule, { isWakeLockHeld: true }),
    stop: () => Object.assign(nativeModule, { isWakeLockHeld: false }),
    setTimeout: (timeoutId, delayMs) =>
      setTimeout(
        () =>
          reactNative.DeviceEventEmitter.emit(
            'backgroundTimer.timeout',
            timeoutId,
          ),
        delayMs,
      ),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  reactNative.NativeModules.RNBackgroundTimer = nativeModule;
  return jest.requireActual('react-native-background-timer');
});

function startBackgroundTimer() {
  jest.useFakeTimers();
  const timer = createNativeBackgroundTimer();
  const onTick = jest.fn();
  timer.start(onTick, 250);
  return { timer, onTick };
}

describe('createNativeBackgroundTimer', () => {
  it('holds the wake lock from start to stop', () => {
    const { timer } = startBackgroundTimer();
    expect(NativeModules.RNBackgroundTimer.isWakeLockHeld).toBe(true);

    timer.stop();

    expect(NativeModules.RNBackgroundTimer.isWakeLockHeld).toBe(false);
  });

  it('ticks until it is stopped', () => {
    const { timer, onTick } = startBackgroundTimer();

    jest.advanceTimersByTime(1000);
    timer.stop();
    jest.advanceTimersByTime(1000);

    expect(onTick).toHaveBeenCalledTimes(4);
  });

  it('replaces the interval when a tick starts another', () => {
    const { timer, onTick } = startBackgroundTimer();
    const onNextTick = jest.fn();
    onTick.mockImplementation(() => timer.start(onNextTick, 500));

    jest.advanceTimersByTime(1250);

    expect(onTick).toHaveBeenCalledTimes(1);
    expect(onNextTick).toHaveBeenCalledTimes(2);
  });
});
