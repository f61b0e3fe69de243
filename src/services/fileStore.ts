/** The app's private, persistent text files, in one flat directory. Each method rejects on failure. */
export interface FileStore {
  listFileNames(): Promise<string[]>;
  readText(fileName: string): Promise<string>;
  /** Creates the file if necessary. A rejected call may have written part of `text`. */
  appendText(fileName: string, text: string): Promise<void>;
  /** Resolves also when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}
