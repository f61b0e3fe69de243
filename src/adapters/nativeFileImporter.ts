import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { type FileImporter, type ImportedFile, isFileUrl } from '@/services/fileImporter';

/** The directories into which iOS and the document picker copy a file for the app. */
const TEMPORARY_COPY_PATTERN = /^file:.*\/(Documents\/Inbox|Caches\/DocumentPicker)\/[^/]+$/;

/** Stands for a SEND intent that carried text, or whose payload is gone. */
const MISSING_FILE: ImportedFile = {
  name: null,
  getSizeBytes: () => 0,
  readBytes: () => Promise.reject(new Error('The shared payloads contain no file URI.')),
  release: () => undefined,
};

/** A content URI often ends in an identifier, so only a segment with an extension is a name. */
function getFileName(uri: string): string | null {
  try {
    return /[^/:]+\.\w+$/.exec(decodeURIComponent(uri).split('/').pop() ?? '')?.[0] ?? null;
  } catch {
    return null;
  }
}

function deleteTemporaryCopy(uri: string): void {
  try {
    if (TEMPORARY_COPY_PATTERN.test(uri)) new File(uri).delete();
  } catch {
    // A copy that stays behind costs only disk space.
  }
}

function createImportedFile(uri: string, name: string | null): ImportedFile {
  return {
    name,
    // The native getter returns null for a missing file, although it is typed as a number.
    getSizeBytes: () => new File(uri).size ?? 0,
    readBytes: async () => new File(uri).bytes(),
    release: () => deleteTemporaryCopy(uri),
  };
}

/** Clears the payload, so that it is imported once. The read permission on its URI remains. */
function takeSharedFileUri(): string | undefined {
  const payloads = Sharing.getSharedPayloads();
  Sharing.clearSharedPayloads();
  // `shareType` cannot identify a file: it is "text" for a file of type text/xml.
  return payloads.map(({ value }) => value).find((value) => /^content:/.test(value));
}

export const nativeFileImporter: FileImporter = {
  async pickFile() {
    const { assets } = await DocumentPicker.getDocumentAsync({
      // Providers give GPX files many MIME types, so the content decides.
      type: '*/*',
      // Android reads the provider's URI directly, so an oversized file is never copied.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    return assets ? createImportedFile(assets[0].uri, assets[0].name) : null;
  },
  openIncomingFile(url) {
    const uri = isFileUrl(url) ? url : takeSharedFileUri();
    return uri ? createImportedFile(uri, getFileName(uri)) : MISSING_FILE;
  },
};
