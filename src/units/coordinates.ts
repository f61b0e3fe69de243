import { CoordinateFormat } from 'coordinate-format';

export type Axis = 'lat' | 'lon';

const MINUTES_FORMAT = new CoordinateFormat('minutes');
const MILLIMINUTES_PER_DEGREE = 60_000;

/** A coordinate with no sign and no hemisphere takes `defaultSign`: the bays are south and east. */
const AXES = {
  lat: { maxDeg: 90, positiveMarks: ['+', 'N'], negativeMarks: ['-', 'S'], defaultSign: -1 },
  lon: { maxDeg: 180, positiveMarks: ['+', 'E'], negativeMarks: ['-', 'W'], defaultSign: 1 },
};

const COORDINATE_PATTERN = /^([NSEW]?) ?([+-]?) ?(\d[\d. ]*?) ?([NSEW]?)$/;
/** Degrees, then optional minutes and seconds. Only the last number may have decimals. */
const NUMBERS_PATTERN = /^(\d+ ){0,2}\d+(\.\d*)?$/;
/** A longitude in a pasted pair has three-digit degrees, then decimals or minutes. */
const PAIR_PATTERN = /^(.*?\d.*?)(?:[,;/]\s*|\s+|(?<=S))(E?\s?1[0-8]\d\D+\d.*)$/i;

/** Degrees and decimal minutes, as a chartplotter shows them: "38° 17.620′ S". */
export function formatCoordinate(axis: Axis, valueDeg: number): string {
  // Without this rounding, the library prints 37.9999999 as 37° 60.000′.
  const roundedDeg = Math.round(valueDeg * MILLIMINUTES_PER_DEGREE) / MILLIMINUTES_PER_DEGREE;
  return axis === 'lat'
    ? MINUTES_FORMAT.latitude(roundedDeg)
    : MINUTES_FORMAT.longitude(roundedDeg);
}

/** "38° 17.620′ S  144° 37.100′ E". A line can break only between the two coordinates. */
export function formatPosition(position: Record<Axis, number>): string {
  return (['lat', 'lon'] as const)
    .map((axis) => formatCoordinate(axis, position[axis]).replace(/ /g, '\u00A0'))
    .join('  ');
}

function normaliseCoordinateText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(/[°º˚*'’‘′´`"”“″:\s]+/g, ' ')
    .trim();
}

/** Null when `marks` contradict each other or belong to the other axis. */
function getSign(axis: Axis, marks: string[]): number | null {
  const { positiveMarks, negativeMarks, defaultSign } = AXES[axis];
  if (marks.length === 0) return defaultSign;
  if (marks.every((mark) => negativeMarks.includes(mark))) return -1;
  return marks.every((mark) => positiveMarks.includes(mark)) ? 1 : null;
}

/**
 * Reads decimal degrees, degrees and minutes, or degrees, minutes and seconds. Returns null for
 * anything else. `CoordinateFormat.parse` is not used, as it accepts "38 75" and "38x".
 */
export function parseCoordinate(axis: Axis, text: string): number | null {
  const match = COORDINATE_PATTERN.exec(normaliseCoordinateText(text));
  if (!match) return null;
  const [, prefix, signMark, numbersText, suffix] = match;
  const sign = getSign(axis, [prefix, signMark, suffix].filter(Boolean));
  if (sign === null || !NUMBERS_PATTERN.test(numbersText)) return null;
  const [degrees, minutes = 0, seconds = 0] = numbersText.split(' ').map(Number);
  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600;
  if (minutes >= 60 || seconds >= 60 || magnitudeDeg > AXES[axis].maxDeg) return null;
  return sign * magnitudeDeg;
}

/** Reads a latitude followed by a longitude of 100° E or more, such as "-38.2937, 144.6183". */
export function parsePosition(text: string): Record<Axis, number> | null {
  const match = PAIR_PATTERN.exec(text.trim());
  if (!match) return null;
  const lat = parseCoordinate('lat', match[1]);
  const lon = parseCoordinate('lon', match[2]);
  return lat === null || lon === null ? null : { lat, lon };
}
