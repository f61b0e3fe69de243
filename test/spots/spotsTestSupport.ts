import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSpot } from '../support/screenFixtures';

/** Reads what is on disk, not what the screens hold. Undefined when nothing was ever written. */
export async function readStoredValue(key: string) {
  const text = await AsyncStorage.getItem(key);
  return text === null ? undefined : JSON.parse(text).value;
}

export async function listStoredNames() {
  return ((await readStoredValue('spots')) ?? []).map(({ name }) => name);
}

export function createSpots(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createSpot({ id: `spot-${index}`, name: `Spot ${index + 1}`, lat: -38 - index / 100_000 }),
  );
}

const writeItem = jest.mocked(AsyncStorage.setItem).getMockImplementation();

/** Routes the next write of `key` through `intercept`, which receives the real write. */
export function interceptNextWrite(
  key: string,
  intercept: (write: () => Promise<void>) => Promise<void>,
) {
  jest.mocked(AsyncStorage.setItem).mockImplementation((writtenKey, value) => {
    if (writtenKey !== key) return writeItem(writtenKey, value);
    jest.mocked(AsyncStorage.setItem).mockImplementation(writeItem);
    return intercept(() => writeItem(writtenKey, value));
  });
}

export function failNextWrite(key: string) {
  interceptNextWrite(key, () => Promise.reject(new Error('SQLITE_FULL')));
}
