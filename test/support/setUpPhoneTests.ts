import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { storageFaultStore } from '@/storage/storageFaultStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

beforeEach(async () => {
  await AsyncStorage.clear();
  storageFaultStore.messages = [];
});

// Under Node, @exodus/bytes takes the global TextDecoder for Node's, but Expo installs its own.
globalThis.TextDecoder = jest.requireActual('node:util').TextDecoder;
