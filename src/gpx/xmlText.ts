/** Control characters, unpaired surrogates, U+FFFE and U+FFFF: XML 1.0 cannot represent them. */
const ILLEGAL_CHARACTER_PATTERN = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

export function removeIllegalXmlCharacters(text: string): string {
  return text.replace(ILLEGAL_CHARACTER_PATTERN, '');
}

/** Escapes `text` for use as element content. */
export function escapeXmlText(text: string): string {
  return removeIllegalXmlCharacters(text)
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}
