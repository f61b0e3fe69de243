import { removeIllegalXmlCharacters } from './xmlText';

/** In code points, so that an emoji counts once. */
export const MAX_NAME_LENGTH = 40;

/** The form in which a name is stored: one trimmed line that a GPX file carries unchanged. */
export function cleanName(text: string): string {
  return removeIllegalXmlCharacters(text.replace(/\s/g, ' '))
    .replace(/ {2,}/g, ' ')
    .trim()
    .normalize('NFC');
}

export function getNameLength(name: string): number {
  return Array.from(name).length;
}

export function truncateName(name: string): string {
  // A code point has at most two code units, so the first slice bounds the work.
  return Array.from(name.slice(0, 2 * MAX_NAME_LENGTH))
    .slice(0, MAX_NAME_LENGTH)
    .join('')
    .trimEnd();
}
