import type { VectorField } from '../field/vectorField';
import type { LandTest } from '../geometry/landMask';
import { listLatticePoints } from '../geometry/lattice';
import { convertToScreen, convertToWorld, type Point, type View } from '../geometry/mercator';

export interface Arrow {
  /** The closed outline, in screen coordinates. */
  outline: Point[];
  speedMps: number;
}

export interface ArrowGeometry {
  spacingPx: number;
  /** Slower water has no direction worth showing, and is drawn as a dot. */
  minSpeedMps: number;
  getLengthPx(speedMps: number): number;
}

const DOT_OUTLINE = Array.from({ length: 6 }, (_, index) => ({
  x: Math.cos((index * Math.PI) / 3),
  y: Math.sin((index * Math.PI) / 3),
}));

/** Returns an arrow with a tapered shaft that is centred on the origin and points along x. */
function createArrowOutline(lengthPx: number): Point[] {
  const tip = lengthPx / 2;
  const headLength = 2.6 + 0.22 * lengthPx;
  const headHalfWidth = 0.52 * headLength;
  const side = [
    { x: tip - headLength, y: headHalfWidth },
    { x: tip - 0.8 * headLength, y: 0.35 * headHalfWidth },
    { x: -tip, y: 0.5 },
  ];
  return [{ x: tip, y: 0 }, ...side, ...side.map(({ x, y }) => ({ x, y: -y })).reverse()];
}

/** Lays out one arrow per lattice point with data. An arrow that would touch land is left out. */
export function layOutArrows(
  view: View,
  getVelocity: VectorField,
  isOnLand: LandTest,
  geometry: ArrowGeometry,
): Arrow[] {
  const arrows: Arrow[] = [];
  for (const world of listLatticePoints(view, geometry.spacingPx)) {
    const velocity = getVelocity(world);
    if (!velocity) continue;
    const speedMps = Math.hypot(velocity.eastMps, velocity.northMps);
    const isDot = speedMps < geometry.minSpeedMps;
    const shape = isDot ? DOT_OUTLINE : createArrowOutline(geometry.getLengthPx(speedMps));
    const [cos, sin] = isDot
      ? [1, 0]
      : [velocity.eastMps / speedMps, -velocity.northMps / speedMps];
    const center = convertToScreen(view, world);
    const outline = shape.map(({ x, y }) => ({
      x: center.x + x * cos - y * sin,
      y: center.y + x * sin + y * cos,
    }));
    if (!outline.some((vertex) => isOnLand(convertToWorld(view, vertex)))) {
      arrows.push({ outline, speedMps });
    }
  }
  return arrows;
}
