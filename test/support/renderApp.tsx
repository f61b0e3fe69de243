import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/services/services';
import { DISCLAIMER_VERSION, type Settings, settingsRecord } from '@/settings/settingsStore';
import { registerFixHandler } from '@/tracks/recorder';

import { createTestServices } from './fakes/createTestServices';

/** Runs pending promises and the timers that fall due within `durationMs`. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app at `url` on whatever AsyncStorage holds, under fake timers. */
export async function launchApp(url = '/', services = createTestServices()) {
  registerFixHandler(services);
  const app = renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTimers();
  await advanceTimers();
  return { app, services };
}

/** Launches the app with the disclaimer accepted and `settings` stored. */
export async function renderApp(
  url = '/',
  { settings = {} as Partial<Settings>, services = undefined, ...serviceOptions } = {},
) {
  await settingsRecord.load();
  await settingsRecord.save((storedSettings) => ({
    ...storedSettings,
    acceptedDisclaimerVersion: DISCLAIMER_VERSION,
    ...settings,
  }));
  return launchApp(url, services ?? createTestServices(serviceOptions));
}

/** Moves the app's clock to `timeMs` and lets the screens follow. */
export async function setClock(services, timeMs) {
  services.clock.timeMs = timeMs;
  await advanceTimers(1000);
}

/** Writes a record as an earlier launch would have left it. */
export async function storeRecord(key, value, version = 1) {
  await AsyncStorage.setItem(key, JSON.stringify({ version, value }));
}
