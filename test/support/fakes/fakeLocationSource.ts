import type { FixHandler, LocationFix } from '@/services/locationSource';
import type { Clock } from '@/services/services';

/** Open water between Queenscliff and Point Nepean. */
export const TEST_POSITION = { lat: -38.285, lon: 144.665 };

export function createFakeLocationSource(clock: Clock) {
  let fixHandler: FixHandler;
  return {
    requestPermission: jest.fn(async () => 'granted' as 'granted' | 'denied'),
    getAvailability: jest.fn(async () => 'available' as 'available' | 'disabled' | 'approximate'),
    getCurrentFix: jest.fn(async () => ({
      ...TEST_POSITION,
      accuracyM: 5,
      timeMs: clock.getTimeMs(),
    })),
    setFixHandler: (handler: FixHandler) => {
      fixHandler = handler;
    },
    startUpdates: jest.fn(async () => 'background' as 'background' | 'foregroundOnly'),
    stopUpdates: jest.fn(async () => {}),
    /** Delivers fixes as the system would. Call it inside `act` when the app is rendered. */
    deliverFixes: (fixes: LocationFix[]) => fixHandler(fixes),
  };
}
