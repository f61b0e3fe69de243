import type { StationTarget } from '../bays/bayConfiguration';
import type { M2Error } from '../harmonics/phasor';

export function formatSigned(value: number, decimalCount: number): string {
  return `${value < 0 ? '-' : '+'}${Math.abs(value).toFixed(decimalCount)}`;
}

export function formatM2Error({ amplitudeError, timeErrorMin }: M2Error): string {
  return `${formatSigned(100 * amplitudeError, 1)}%, ${formatSigned(timeErrorMin, 1)} min`;
}

export function isM2WithinTolerance(
  error: M2Error,
  tolerance: Omit<StationTarget, 'stationId'>,
): boolean {
  return (
    Math.abs(error.amplitudeError) <= tolerance.amplitudeTolerance &&
    Math.abs(error.timeErrorMin) <= tolerance.timeToleranceMin
  );
}
