const COMPASS_NAMES = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];
const COMPASS_ABBREVIATIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

function getOctantIndex(directionDeg: number): number {
  return ((Math.round(directionDeg / 45) % 8) + 8) % 8;
}

/** "south-west" */
export function formatCompassName(directionDeg: number): string {
  return COMPASS_NAMES[getOctantIndex(directionDeg)];
}

/** "SW" */
export function formatCompassAbbreviation(directionDeg: number): string {
  return COMPASS_ABBREVIATIONS[getOctantIndex(directionDeg)];
}
