export interface SharedFile {
  /** A name with an extension and no directory. See `createSafeFileName`. */
  fileName: string;
  text: string;
  mimeType: string;
}

/** The system's share sheet. Each method rejects on failure, and resolves when the user cancels. */
export interface FileSharer {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

const MAX_STEM_LENGTH = 60;

/** Reduces user text to ASCII letters, digits and hyphens, which every file system accepts. */
export function createSafeFileName(title: string, extension: string): string {
  const stem = title
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_STEM_LENGTH)
    .replace(/^-|-$/g, '');
  return `${stem || 'Bayturn'}.${extension}`;
}
