import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { createDeviceServices } from '@/adapters/createDeviceServices';

jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-webview', () => ({}));
jest.mock('@/assets/map/map.html', () => 1, { virtual: true });
jest.mock('@/assets/data/currents.bin', () => 2);
jest.mock('@/assets/data/fetch.bin', () => 3);

test('a data file is read from the local copy of its asset', async () => {
  const localUri = 'file:///cache/ExponentAsset-1.bin';
  const fromModule = jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue({ downloadAsync: async () => ({ localUri }) });
  const readBytes = jest.spyOn(File.prototype, 'bytes').mockResolvedValue(Uint8Array.of(7));

  expect(await createDeviceServices().readDataFile('currents.bin')).toEqual(Uint8Array.of(7));
  expect(fromModule).toHaveBeenCalledWith(2);
  expect(readBytes.mock.contexts[0].uri).toBe(localUri);
});
