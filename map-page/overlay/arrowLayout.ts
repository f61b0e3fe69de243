import type { VectorField } from '../field/vectorField';
import type { LandTest } from '../geometry/landMask';
import { listLatticePoints } from '../geometry/lattice';
import { convertToScreen, convertToWorld, type Point, type View } from '../geometry/mercator';

export interface Arrow {
  /** In screen coordinates, like the closed `outline`. */
  center: Point;
  outline: Point[];
  speedMps: number;
}

export interface ArrowGeometry {
  spacingPx: number;
  /** A slower velocity has no direction worth showing. */
  minSpeedMps: number;
  getLengthPx(speedMps: number): number;
}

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
    if (speedMps < geometry.minSpeedMps) continue;
    const shape = createArrowOutline(geometry.getLengthPx(speedMps));
    const [cos, sin] = [velocity.eastMps / speedMps, -velocity.northMps / speedMps];
    const center = convertToScreen(view, world);
    const outline = shape.map(({ x, y }) => ({
      x: center.x + x * cos - y * sin,
      y: center.y + x * sin + y * cos,
    }));
    if (!outline.some((vertex) => isOnLand(convertToWorld(view, vertex)))) {
      arrows.push({ center, outline, speedMps });
    }
  }
  return arrows;
}
