import { getDocumentAsync } from 'expo-document-picker';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import { nativeFileImporter } from '@/adapters/nativeFileImporter';

const mockFiles = new Map<string, Uint8Array>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    size: mockFiles.get(uri)?.length ?? null,
    async bytes() {
      if (!mockFiles.has(uri)) throw new Error('FileNotFoundException');
      return mockFiles.get(uri);
    },
    delete() {
      if (!mockFiles.delete(uri)) throw new Error('UnableToDeleteException');
    },
  })),
}));

const BYTES = Uint8Array.of(1, 2, 3);
const CONTAINER_URL = 'file:///private/var/mobile/Containers/Data/Application/1';
const INBOX_URL = `${CONTAINER_URL}/Documents/Inbox/Bay%20marks.gpx`;
const PICKER_COPY_URL = `${CONTAINER_URL}/Library/Caches/DocumentPicker/5F2A.gpx`;
const DOCUMENT_URI = 'content://com.android.externalstorage.documents/document/primary%3Amarks.gpx';
const OPAQUE_URI = 'content://com.whatsapp.provider.media/item/8f41';
const SHARE_URL = 'bayturn://expo-sharing';

beforeEach(() => {
  jest.clearAllMocks();
  for (const uri of [INBOX_URL, PICKER_COPY_URL, DOCUMENT_URI, OPAQUE_URI])
    mockFiles.set(uri, BYTES);
});

describe('the picker', () => {
  test('offers every type, and copies the file only on iOS', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    await nativeFileImporter.pickFile();
    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: '*/*',
      copyToCacheDirectory: Platform.OS === 'ios',
    });
  });

  test('resolves to null when cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await nativeFileImporter.pickFile()).toBeNull();
  });

  test("gives the document's own name and its bytes", async () => {
    const asset = { uri: PICKER_COPY_URL, name: 'Marks.gpx', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    const file = await nativeFileImporter.pickFile();
    expect([file.name, await file.readBytes()]).toEqual(['Marks.gpx', BYTES]);
  });
});

describe('an incoming file', () => {
  test.each([
    [INBOX_URL, 'Bay marks.gpx'],
    [DOCUMENT_URI, 'marks.gpx'],
    [OPAQUE_URI, null],
  ])('at %s is read with the URL unchanged', async (url, expectedName) => {
    const file = nativeFileImporter.openIncomingFile(url);
    expect([file.name, file.getSizeBytes(), await file.readBytes()]).toEqual([
      expectedName,
      3,
      BYTES,
    ]);
  });

  test('that is gone rejects when it is read', async () => {
    const file = nativeFileImporter.openIncomingFile('content://mail/100%');
    await expect(file.readBytes()).rejects.toThrow('FileNotFoundException');
  });

  test.each([INBOX_URL, PICKER_COPY_URL])('copied to %s is deleted on release', (url) => {
    nativeFileImporter.openIncomingFile(url).release();
    expect(mockFiles.has(url)).toBe(false);
  });

  test.each([DOCUMENT_URI, `${CONTAINER_URL}/Documents/marks.gpx`])(
    "that is the user's own, at %s, is never deleted",
    (url) => {
      mockFiles.set(url, BYTES);
      nativeFileImporter.openIncomingFile(url).release();
      expect(mockFiles.has(url)).toBe(true);
    },
  );
});

describe('a SEND intent', () => {
  test('is read from its payload, although text/xml has the share type "text"', async () => {
    const payload = { value: OPAQUE_URI, shareType: 'text' as const, mimeType: 'text/xml' };
    jest.mocked(getSharedPayloads).mockReturnValue([payload]);
    expect(await nativeFileImporter.openIncomingFile(SHARE_URL).readBytes()).toEqual(BYTES);
  });

  test('is cleared, so that it is imported once', () => {
    jest.mocked(getSharedPayloads).mockReturnValue([{ value: OPAQUE_URI, shareType: 'file' }]);
    nativeFileImporter.openIncomingFile(SHARE_URL);
    expect(clearSharedPayloads).toHaveBeenCalledTimes(1);
  });

  test('without a file rejects when it is read', async () => {
    jest
      .mocked(getSharedPayloads)
      .mockReturnValue([{ value: 'See you at six', shareType: 'text' }]);
    await expect(nativeFileImporter.openIncomingFile(SHARE_URL).readBytes()).rejects.toThrow(
      'no file URI',
    );
  });
});
