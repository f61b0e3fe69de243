/** Replaces the spaces within "4:19 pm" or "1 h 15 min" with no-break spaces. */
export function joinUnits(text: string): string {
  return text.replace(/\d (h \d+ )?(?=[a-z])/g, (match) => match.replace(/ /g, '\u00A0'));
}
