import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { nativeFileSharer } from '@/adapters/nativeFileSharer';
import { nativeFileStore } from '@/adapters/nativeFileStore';

// expo-file-system runs on its own in-memory mock of the native module.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

describe('nativeFileStore', () => {
  afterEach(async () => {
    for (const name of await nativeFileStore.listFileNames())
      await nativeFileStore.deleteFile(name);
  });

  test('lists nothing before its directory exists', async () => {
    expect(await nativeFileStore.listFileNames()).toEqual([]);
  });

  test('appending creates the file and keeps earlier text', async () => {
    await nativeFileStore.appendText('a.points', 'one');
    await nativeFileStore.appendText('a.points', 'two');
    expect(await nativeFileStore.readText('a.points')).toBe('onetwo');
    expect(await nativeFileStore.listFileNames()).toEqual(['a.points']);
  });

  test('a failed write rejects and closes the handle', async () => {
    const close = jest.fn();
    const writeBytes = () => {
      throw new Error('ENOSPC');
    };
    jest
      .spyOn(File.prototype, 'open')
      .mockReturnValue({ writeBytes, close, readBytes: jest.fn(), offset: 0, size: 0 });
    await expect(nativeFileStore.appendText('a.points', 'one')).rejects.toThrow('ENOSPC');
    expect(close).toHaveBeenCalled();
  });

  test('reading a missing file rejects', async () => {
    await expect(nativeFileStore.readText('missing')).rejects.toThrow();
  });

  test('deleting a missing file resolves', async () => {
    await expect(nativeFileStore.deleteFile('missing')).resolves.toBeUndefined();
  });
});

describe('nativeFileSharer', () => {
  test('shares the latest text under the file name, with its MIME type', async () => {
    const file = { fileName: 'Track.gpx', mimeType: 'application/gpx+xml' };
    await nativeFileSharer.shareFile({ ...file, text: 'an earlier, longer export' });
    await nativeFileSharer.shareFile({ ...file, text: '<gpx/>' });
    const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
    expect(uri).toMatch(/^file:\/\/.*\/Track\.gpx$/);
    expect(options.mimeType).toBe('application/gpx+xml');
    expect(await new File(uri).text()).toBe('<gpx/>');
  });

  test('shares text as a message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
    await nativeFileSharer.shareText('Slack at The Rip');
    expect(share).toHaveBeenCalledWith({ message: 'Slack at The Rip' });
  });
});
