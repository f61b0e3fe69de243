import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createNativeLocationSource } from '@/adapters/nativeLocationSource';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
}));

const library = Location as unknown as Record<keyof typeof Location, jest.Mock>;
const FIX = { lat: -38.3, lon: 144.6, accuracyM: 4, timeMs: 1000 };

function createLocation(accuracy = 4) {
  return { coords: { latitude: -38.3, longitude: 144.6, accuracy }, timestamp: 1000.25 };
}

function createSource() {
  const source = createNativeLocationSource();
  const handler = jest.fn(async (_fixes) => {});
  source.setFixHandler(handler);
  const [[taskName, runTask]] = (defineTask as jest.Mock).mock.calls;
  return { source, handler, taskName, runTask };
}

beforeEach(() => {
  (defineTask as jest.Mock).mockReset();
  Object.values(library)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
});

afterEach(() => jest.useRealTimers());

test('the task passes converted fixes to the handler', async () => {
  const { handler, runTask } = createSource();
  await runTask({ data: { locations: [createLocation()] }, error: null });
  expect(handler).toHaveBeenCalledWith([FIX]);
});

test('a task error without data delivers nothing', async () => {
  const { handler, runTask } = createSource();
  await runTask({ data: null, error: { code: 0, message: 'kCLErrorLocationUnknown' } });
  expect(handler).not.toHaveBeenCalled();
});

test.each([null, 0, -1])('accuracy %s becomes Infinity', async (accuracy) => {
  library.getCurrentPositionAsync.mockResolvedValue(createLocation(accuracy));
  expect((await createSource().source.getCurrentFix()).accuracyM).toBe(Infinity);
});

test('getCurrentFix rejects after 20 s without a fix', async () => {
  jest.useFakeTimers();
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = createSource().source.getCurrentFix();
  jest.advanceTimersByTime(20_000);
  await expect(result).rejects.toThrow('No location fix');
});

test('updates start the defined task in a foreground service and never pause', async () => {
  const { source, taskName } = createSource();
  expect(await source.startUpdates()).toBe('background');
  expect(library.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({
        notificationTitle: expect.any(String),
        notificationBody: expect.any(String),
      }),
    }),
  );
});

describe('when the background task is refused', () => {
  const remove = jest.fn();

  beforeEach(() => {
    remove.mockClear();
    library.startLocationUpdatesAsync.mockRejectedValueOnce(
      new Error('ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED'),
    );
    library.watchPositionAsync.mockResolvedValue({ remove });
  });

  test('fixes come from a foreground subscription', async () => {
    const { source, handler } = createSource();
    expect(await source.startUpdates()).toBe('foregroundOnly');
    library.watchPositionAsync.mock.calls[0][1](createLocation());
    expect(handler).toHaveBeenCalledWith([FIX]);
  });

  test('a later background start removes the subscription', async () => {
    const { source } = createSource();
    await source.startUpdates();
    await source.startUpdates();
    expect(remove).toHaveBeenCalledTimes(1);
  });

  test('startUpdates rejects if the subscription is refused too', async () => {
    library.watchPositionAsync.mockRejectedValue(new Error('Unauthorized'));
    await expect(createSource().source.startUpdates()).rejects.toThrow('Unauthorized');
  });
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with the task started: %s, stopUpdates unregisters it %d times',
  async (isStarted, callCount) => {
    library.hasStartedLocationUpdatesAsync.mockResolvedValue(isStarted);
    await createSource().source.stopUpdates();
    expect(library.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
  },
);

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('granted: %s is reported as %s', async (granted, expected) => {
  library.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  expect(await createSource().source.requestPermission()).toBe(expected);
});

test.each([
  [true, { ios: { accuracy: 'full' } }, 'available'],
  [true, { android: { accuracy: 'fine' } }, 'available'],
  [true, { ios: { accuracy: 'reduced' } }, 'approximate'],
  [true, { android: { accuracy: 'coarse' } }, 'approximate'],
  [false, {}, 'disabled'],
])('services enabled: %s with permission %j is %s', async (isEnabled, permission, expected) => {
  library.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  library.getForegroundPermissionsAsync.mockResolvedValue(permission);
  expect(await createSource().source.getAvailability()).toBe(expected);
});
