/** A file that the user chose or that another app sent. Nothing is accessed until a method runs. */
export interface ImportedFile {
  /** Null when the sender gives only an opaque identifier. */
  name: string | null;
  /** Throws when the file cannot be accessed. May be 0 when the sender does not report a size. */
  getSizeBytes(): number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the app's temporary copy, if one was made. Never throws. */
  release(): void;
}

export interface FileImporter {
  /** Opens the system's document picker. Resolves to null when the user cancels. */
  pickFile(): Promise<ImportedFile | null>;
  /** Resolves a URL with which the system opened the app to deliver a file. */
  openIncomingFile(url: string): ImportedFile;
}

/** iOS "Open in" delivers a `file:` URL, and an Android VIEW intent a `content:` URL. */
export function isFileUrl(url: string): boolean {
  return /^(file|content):/i.test(url);
}

/** expo-sharing announces an Android SEND intent with this URL, and holds the file's own URI. */
export function isShareUrl(url: string): boolean {
  return /^[\w+.-]+:\/\/expo-sharing\/?$/.test(url);
}
