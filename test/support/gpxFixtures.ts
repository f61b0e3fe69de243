export function createWaypoint(
  name: string,
  lat: number | string = -38.29,
  lon: number | string = 144.72,
) {
  return `<wpt lat="${lat}" lon="${lon}"><name>${name}</name></wpt>`;
}

/** `count` waypoints in open water in Port Phillip, about 100 m apart. */
export function createWaypoints(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createWaypoint(`Mark ${index + 1}`, -38.1 + (index % 50) / 1000, 144.85 + index / 50_000),
  ).join('\n');
}

export function createGpx(body: string, encoding = 'UTF-8') {
  return `<?xml version="1.0" encoding="${encoding}"?>
<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1">
${body}
</gpx>
`;
}

/** Two waypoints in Port Phillip and one in Sydney Harbour. */
export const THREE_POINT_GPX = createGpx(
  createWaypoint('Reef A', -38.29, 144.72) +
    createWaypoint('Sydney Harbour', -33.85, 151.22) +
    createWaypoint('Reef B', -38.1, 144.85),
);
