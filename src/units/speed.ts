export type SpeedUnit = 'kn' | 'm/s';

const MPS_PER_KNOT = 1852 / 3600;

export function convertKnotsToMps(speedKn: number): number {
  return speedKn * MPS_PER_KNOT;
}

export function convertMpsToKnots(speedMps: number): number {
  return speedMps / MPS_PER_KNOT;
}

export function convertSpeed(speedMps: number, unit: SpeedUnit): number {
  return unit === 'kn' ? convertMpsToKnots(speedMps) : speedMps;
}

/** Formats the magnitude without its unit: "2.0". */
export function formatSpeedValue(speedMps: number, unit: SpeedUnit, decimalCount = 1): string {
  return convertSpeed(Math.abs(speedMps), unit).toFixed(decimalCount);
}

/** Formats the magnitude with its unit: "2.0 kn". */
export function formatSpeed(speedMps: number, unit: SpeedUnit, decimalCount = 1): string {
  return `${formatSpeedValue(speedMps, unit, decimalCount)} ${unit}`;
}

/** Formats the user's limit. A 0.1 kn step is 0.05 m/s, so m/s needs two decimals. */
export function formatSpeedLimit(limitMps: number, unit: SpeedUnit): string {
  return formatSpeed(limitMps, unit, unit === 'kn' ? 1 : 2);
}
