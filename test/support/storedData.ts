import AsyncStorage from '@react-native-async-storage/async-storage';

import storedData from '../fixtures/storedData-1.0.0.json';
import { createTestServices } from './fakes/createTestServices';

/** Installs what release 1.0.0 stores, and returns offline services that hold its files. */
export async function installStoredData() {
  await AsyncStorage.multiSet(
    Object.entries(storedData.records).map(([key, record]) => [key, JSON.stringify(record)]),
  );
  const services = createTestServices();
  services.billing.getEntitlement.mockRejectedValue(new Error('offline'));
  for (const [fileName, text] of Object.entries(storedData.files))
    services.fileStore.files.set(fileName, text);
  return services;
}

export { storedData };
