export function createFakeImportedFile(content: string | Uint8Array, name = 'marks.gpx') {
  const bytes = typeof content === 'string' ? new Uint8Array(Buffer.from(content)) : content;
  return {
    name,
    getSizeBytes: jest.fn(() => bytes.length),
    readBytes: jest.fn(async () => bytes),
    release: jest.fn(),
  };
}

export function createFakeFileImporter() {
  return { pickFile: jest.fn(async () => null), openIncomingFile: jest.fn() };
}
