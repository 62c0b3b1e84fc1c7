import notifee from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createFakeBilling } from '../../../dev/fakes/fakeBilling';
import { createNativeServices } from './createNativeServices';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@notifee/react-native', () => ({
  onForegroundEvent: jest.fn(),
  onBackgroundEvent: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-background-timer', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-video', () => ({}));

const OPTIONS = {
  audioBaseUrl: 'https://audio.example',
  billing: createFakeBilling(),
};

beforeEach(() => jest.clearAllMocks());

it('opens the database that installed apps already use', () => {
  createNativeServices(OPTIONS);

  expect(createAsyncStorage).toHaveBeenCalledWith('sandhya');
});

it('streams from audioBaseUrl', () => {
  const { audioSource } = createNativeServices(OPTIONS);

  expect(audioSource.getStreamSource('podcast/vata.m4a')).toBe(
    'https://audio.example/podcast/vata.m4a',
  );
});

it("uses the entry's billing service", () => {
  expect(createNativeServices(OPTIONS).billing).toBe(OPTIONS.billing);
});

it('registers the background notification handler without a render', () => {
  createNativeServices(OPTIONS);

  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

it('installs the crypto polyfill on import', () => {
  const installPolyfill = jest.fn();
  jest.resetModules();
  jest.doMock('react-native-get-random-values', installPolyfill);

  jest.requireActual('./createNativeServices');

  expect(installPolyfill).toHaveBeenCalledTimes(1);
});
