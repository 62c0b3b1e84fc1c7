import { nativeHaptics } from './nativeHaptics';

const mockDevice = { isRingerSilent: false, vibrations: [] };

// On Android the library drops a pattern while the ringer is silent, unless told otherwise.
jest.mock('react-native-haptic-feedback', () => ({
  triggerPattern(events, options) {
    if (!mockDevice.isRingerSilent || options?.ignoreAndroidSystemSettings) {
      mockDevice.vibrations.push(events);
    }
  },
}));

beforeEach(() => {
  mockDevice.isRingerSilent = false;
  mockDevice.vibrations = [];
});

describe('nativeHaptics', () => {
  it('plays the rising pattern as pulses of increasing intensity', () => {
    nativeHaptics.playPattern('rising');

    expect(mockDevice.vibrations[0]).toMatchObject([
      { time: 0, duration: 50, intensity: 0.3 },
      { time: 140, duration: 50, intensity: 0.5 },
      { time: 280, duration: 50, intensity: 0.75 },
    ]);
  });

  it('vibrates while the ringer is silent', () => {
    mockDevice.isRingerSilent = true;

    nativeHaptics.playPattern('soft');

    expect(mockDevice.vibrations).toHaveLength(1);
  });

  it('keeps the patterns distinct on a motor without amplitude control', () => {
    [
      'rising',
      'falling',
      'doubleTap',
      'sustained',
      'sharp',
      'soft',
      'success',
    ].forEach(pattern => nativeHaptics.playPattern(pattern));

    const rhythms = mockDevice.vibrations.map(events =>
      events.map(({ time, duration }) => `${time}+${duration}`).join(),
    );
    expect(new Set(rhythms).size).toBe(7);
  });
});
