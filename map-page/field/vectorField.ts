import type { Velocity } from '@/prediction/currentField';

import type { Point } from '../geometry/mercator';

/** Returns the velocity at a world point, or null where there is no data. */
export type VectorField = (world: Point) => Velocity | null;
