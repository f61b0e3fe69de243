export function createFakeFileStore() {
  const files = new Map<string, string>();
  return {
    files,
    listFileNames: jest.fn(async () => [...files.keys()]),
    readText: jest.fn(async (fileName: string) => {
      if (!files.has(fileName)) throw new Error(`File ${fileName} does not exist`);
      return files.get(fileName);
    }),
    appendText: jest.fn(async (fileName: string, text: string) => {
      files.set(fileName, (files.get(fileName) ?? '') + text);
    }),
    deleteFile: jest.fn(async (fileName: string) => {
      files.delete(fileName);
    }),
  };
}

export function createFakeFileSharer() {
  return {
    shareFile: jest.fn(async (_file) => {}),
    shareText: jest.fn(async (_text) => {}),
  };
}
