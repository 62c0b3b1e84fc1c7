import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { App } from '../../src/App';
import { createTestServices } from './createTestServices';
import { advanceClock } from './interactions';

const appStateListeners = new Set();

/** Launches the whole app on `services`. */
export async function launchApp(services) {
  appStateListeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  render(<App services={services} />);
  await advanceClock(0);
  return services;
}

export function renderApp(options?) {
  return launchApp(createTestServices(options));
}

/** Kills the process and launches again. Only storage, files, reminders and the store account survive. */
export function restartApp(services) {
  const {
    audioSource,
    billing,
    clock,
    fileDownloader,
    network,
    reminderScheduler,
  } = services;
  const nextServices = {
    ...createFakeServices({}, clock.timeZone, network),
    audioSource,
    billing,
    fileDownloader,
    reminderScheduler,
  };
  services.storage.entries.forEach((text, key) =>
    nextServices.storage.entries.set(key, text),
  );
  screen.unmount();
  // clearAllTimers also resets the fake clock.
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
  return launchApp(nextServices);
}

export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () =>
    appStateListeners.forEach(listener => listener(appState)),
  );
}
