import { isDryAt } from '@/prediction/drying';
import { getVectorDirectionDeg, RADIANS_PER_DEGREE } from '@/prediction/geometry';
import { getFlowSeries, type PredictionPoint } from '@/prediction/predictionPoint';
import { MINUTE_MS } from '@/time/durations';

export type Stream = 'flood' | 'ebb';

export interface CurvePoint {
  timeMs: number;
  /** The full speed, positive on the flood, so that a window's edges lie on the limit. */
  signedSpeedMps: number;
}

export interface Current extends CurvePoint {
  speedMps: number;
  /** Towards. */
  directionDeg: number;
  stream: Stream;
  trend: 'building' | 'easing';
  /** On a dry bank the speeds are 0. */
  isDry: boolean;
}

function classifyStream(point: PredictionPoint, eastMps: number, northMps: number): Stream {
  const floodRad = point.floodDirectionDeg * RADIANS_PER_DEGREE;
  return eastMps * Math.sin(floodRad) + northMps * Math.cos(floodRad) >= 0 ? 'flood' : 'ebb';
}

/** The sign of the flow along the principal axis. */
export function getStream(point: PredictionPoint, minute: number): Stream {
  const { x: eastMps, y: northMps } = getFlowSeries(point).getVelocity(minute);
  return classifyStream(point, eastMps, northMps);
}

export function getCurrent(point: PredictionPoint, timeMs: number): Current {
  const { getVelocity, squaredSpeed } = getFlowSeries(point);
  const { x: eastMps, y: northMps } = getVelocity(timeMs / MINUTE_MS);
  const minute = Math.floor(timeMs / MINUTE_MS);
  const isBuilding = squaredSpeed.getValue(minute + 1) >= squaredSpeed.getValue(minute);
  const isDry = isDryAt(point, timeMs);
  const stream = classifyStream(point, eastMps, northMps);
  const speedMps = isDry ? 0 : Math.sqrt(eastMps * eastMps + northMps * northMps);
  return {
    timeMs,
    speedMps,
    signedSpeedMps: stream === 'flood' || isDry ? speedMps : -speedMps,
    directionDeg: getVectorDirectionDeg(eastMps, northMps),
    stream,
    trend: isBuilding ? 'building' : 'easing',
    isDry,
  };
}

/** Samples every `stepMs` from `startTimeMs`, and always at `endTimeMs`. */
export function sampleCurrentCurve(
  point: PredictionPoint,
  startTimeMs: number,
  endTimeMs: number,
  stepMs: number,
): CurvePoint[] {
  if (!(stepMs > 0)) throw new RangeError(`stepMs must be positive, received ${stepMs}.`);
  const length = Math.ceil((endTimeMs - startTimeMs) / stepMs) + 1;
  return Array.from({ length }, (_, index) => {
    const timeMs = Math.min(endTimeMs, startTimeMs + index * stepMs);
    return { timeMs, signedSpeedMps: getCurrent(point, timeMs).signedSpeedMps };
  });
}
