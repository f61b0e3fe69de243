const MAX_STEM_LENGTH = 60;
const FALLBACK_STEM = 'Bayturn';
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/**
 * A file name that needs no escaping in a URI, a mail attachment or a chartplotter's FAT card:
 * "Pope's Eye / Reef" with the extension "gpx" gives "Popes-Eye-Reef.gpx".
 */
export function createSafeFileName(title: string, extension: string): string {
  const words = title
    .normalize('NFKD')
    .replace(/[\u0300-\u036F'’]/g, '')
    .match(/[A-Za-z0-9]+/g);
  const stem = words?.join('-').slice(0, MAX_STEM_LENGTH) ?? FALLBACK_STEM;
  const prefix = WINDOWS_DEVICE_NAME_PATTERN.test(stem) ? `${FALLBACK_STEM}-` : '';
  return `${prefix}${stem}.${extension}`;
}
