import type { Position } from '@/prediction/geometry';

export interface LocationFix extends Position {
  /** Radius of uncertainty. Infinity when the platform reports none. */
  accuracyM: number;
  timeMs: number;
}

/** `disabled`: location is off for the whole phone. `approximate`: precise location is withheld. */
type LocationAvailability = 'available' | 'disabled' | 'approximate';

/** Whether fixes continue to arrive while the screen is off or another app is in front. */
type LocationUpdateMode = 'background' | 'foregroundOnly';

export type FixHandler = (fixes: LocationFix[]) => Promise<void>;

export interface LocationSource {
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Meaningful once permission is granted. */
  getAvailability(): Promise<LocationAvailability>;
  /** Rejects when no fix arrives in time. */
  getCurrentFix(): Promise<LocationFix>;
  /**
   * Sets the receiver of updates. Call it at module scope of the entry point: the system can
   * launch the app with no screen just to deliver fixes.
   */
  setFixHandler(handler: FixHandler): void;
  /** Starts about one fix a second. Idempotent. Rejects when updates cannot start in either mode. */
  startUpdates(): Promise<LocationUpdateMode>;
  /** Idempotent. */
  stopUpdates(): Promise<void>;
}
