import { formatCount } from '@/units/count';

const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_GPX_MEGABYTES = 5;
export const MAX_GPX_SIZE_BYTES = MAX_GPX_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_GPX_POINT_COUNT = 500;

/** A refused file. `message` and `advice` are shown to the user. */
export class GpxError extends Error {
  constructor(
    message: string,
    readonly advice: string,
  ) {
    super(message);
  }
}

/** Throws a `GpxError` when `sizeBytes` exceeds the limit. */
export function checkGpxSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_GPX_SIZE_BYTES) return;
  // Rounded up, so that the figure never equals the limit.
  const megabytes = Math.ceil((10 * sizeBytes) / BYTES_PER_MEGABYTE) / 10;
  throw new GpxError(
    `This file is ${megabytes.toFixed(1)} MB. The limit is ${MAX_GPX_MEGABYTES} MB.`,
    'Export your waypoints again without their tracks.',
  );
}

/** Throws a `GpxError` when `pointCount` is zero or exceeds the limit. */
export function checkGpxPointCount(pointCount: number): void {
  if (pointCount === 0) {
    throw new GpxError(
      'This GPX file has no waypoints or route points.',
      'Tracks cannot be imported as spots. Export your waypoints or marks instead.',
    );
  }
  if (pointCount > MAX_GPX_POINT_COUNT) {
    throw new GpxError(
      `This file has ${formatCount(pointCount, 'point')}. The limit is ${MAX_GPX_POINT_COUNT}.`,
      'Export fewer waypoints at a time, then import each file.',
    );
  }
}
