import {
  METRES_PER_DEGREE_LAT,
  METRES_PER_DEGREE_LON,
  type Position,
  RADIANS_PER_DEGREE,
} from '@/prediction/geometry';

interface Entrance {
  /** A line from headland to headland, with both ends on land. */
  line: [Position, Position];
  /** An estimate of the distance over which waves that pass the line die out. */
  penetrationM: number;
}

const ENTRANCES: readonly Entrance[] = [
  // Port Phillip Heads: Point Lonsdale to Point Nepean
  {
    line: [
      { lat: -38.2905, lon: 144.611 },
      { lat: -38.3035, lon: 144.654 },
    ],
    penetrationM: 4000,
  },
  // Western Entrance: West Head to Point Grant
  {
    line: [
      { lat: -38.484, lon: 145.026 },
      { lat: -38.517, lon: 145.117 },
    ],
    penetrationM: 18_000,
  },
  // Eastern Entrance: Cape Woolamai to Griffith Point
  {
    line: [
      { lat: -38.558, lon: 145.354 },
      { lat: -38.535, lon: 145.376 },
    ],
    penetrationM: 1500,
  },
];

export interface EntranceCrossing {
  distanceM: number;
  /** Share of the waves from beyond the entrance that reaches the ray's origin, from 0 to 1. */
  transmission: number;
}

/** The nearest entrance on an unbounded ray. Without one, the distance is infinite. */
export function findEntranceCrossing(origin: Position, bearingDeg: number): EntranceCrossing {
  const sine = Math.sin(bearingDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(bearingDeg * RADIANS_PER_DEGREE);
  let nearest = { distanceM: Infinity, transmission: 1 };
  for (const { line, penetrationM } of ENTRANCES) {
    const [first, second] = line.map(({ lat, lon }) => {
      const eastM = (lon - origin.lon) * METRES_PER_DEGREE_LON;
      const northM = (lat - origin.lat) * METRES_PER_DEGREE_LAT;
      return { alongM: eastM * sine + northM * cosine, acrossM: eastM * cosine - northM * sine };
    });
    if (first.acrossM * second.acrossM >= 0) continue;
    const fraction = first.acrossM / (first.acrossM - second.acrossM);
    const distanceM = first.alongM + fraction * (second.alongM - first.alongM);
    if (distanceM > 0 && distanceM < nearest.distanceM) {
      nearest = { distanceM, transmission: Math.max(0, 1 - distanceM / penetrationM) };
    }
  }
  return nearest;
}
