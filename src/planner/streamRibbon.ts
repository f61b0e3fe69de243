import type { CurvePoint } from '@/prediction/current';
import { convertKnotsToMps } from '@/units/speed';

/** Every row has the same scale, so that rows can be compared. */
const FULL_SCALE_MPS = convertKnotsToMps(5);

/**
 * An SVG path for one stream as a band whose thickness grows with speed. `streamSign` is 1 for the
 * flood and -1 for the ebb. `curve` is evenly spaced across `width`.
 */
export function createRibbonPath(
  curve: CurvePoint[],
  streamSign: 1 | -1,
  width: number,
  height: number,
): string {
  const centreY = height / 2;
  const upperEdge: string[] = [];
  const lowerEdge: string[] = [];
  curve.forEach(({ signedSpeedMps }, index) => {
    const x = ((index / (curve.length - 1)) * width).toFixed(1);
    const speedFraction = Math.min(1, Math.max(0, (streamSign * signedSpeedMps) / FULL_SCALE_MPS));
    // A power below 1 keeps a 1 kn stream visible beside the Rip's.
    const halfThickness = centreY * speedFraction ** 0.7;
    upperEdge.push(`${x} ${(centreY - halfThickness).toFixed(1)}`);
    lowerEdge.push(`${x} ${(centreY + halfThickness).toFixed(1)}`);
  });
  return `M${[...upperEdge, ...lowerEdge.reverse()].join('L')}Z`;
}
