import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { FixHandler, LocationFix, LocationSource } from '@/services/locationSource';
import { SECOND_MS } from '@/time/durations';

const TASK_NAME = 'record-track';
const CURRENT_FIX_TIMEOUT_MS = 20 * SECOND_MS;

// iOS ignores `timeInterval`, and a distance filter would silence a moored boat, so the recorder
// receives every fix and does its own sampling.
const UPDATE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: SECOND_MS,
  distanceInterval: 0,
};

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...UPDATE_OPTIONS,
  // `OtherNavigation` stops iOS from snapping fixes to a nearby road.
  activityType: Location.ActivityType.OtherNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // With a foreground service, Android needs only the while-in-use permission.
  foregroundService: {
    notificationTitle: 'Recording your track',
    notificationBody: 'Open Bayturn to stop.',
    killServiceOnDestroy: false,
  },
};

function convertLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  const { latitude, longitude, accuracy } = coords;
  // Android reports a missing accuracy as 0, and iOS an invalid position as a negative accuracy.
  const accuracyM = accuracy !== null && accuracy > 0 ? accuracy : Infinity;
  return { lat: latitude, lon: longitude, accuracyM, timeMs: Math.round(timestamp) };
}

function getCurrentFix(): Promise<LocationFix> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No location fix within ${CURRENT_FIX_TIMEOUT_MS} ms`)),
      CURRENT_FIX_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then((location) => resolve(convertLocation(location)), reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createNativeLocationSource(): LocationSource {
  let fixHandler: FixHandler | undefined;
  let foregroundSubscription: Location.LocationSubscription | undefined;

  function stopForegroundUpdates(): void {
    foregroundSubscription?.remove();
    foregroundSubscription = undefined;
  }

  return {
    getCurrentFix,
    async requestPermission() {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    async getAvailability() {
      // Android starts updates without an error when location is off, and then delivers none.
      if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
      const { ios, android } = await Location.getForegroundPermissionsAsync();
      const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
      return isApproximate ? 'approximate' : 'available';
    },
    setFixHandler(handler) {
      fixHandler = handler;
      defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
        // iOS reports a lost signal as an error and keeps trying. The recorder sees it as a gap.
        if (!error) await handler(data.locations.map(convertLocation));
      });
    },
    async startUpdates() {
      try {
        await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
      } catch {
        foregroundSubscription ??= await Location.watchPositionAsync(
          UPDATE_OPTIONS,
          (location) => void fixHandler?.([convertLocation(location)]),
        );
        return 'foregroundOnly';
      }
      stopForegroundUpdates();
      return 'background';
    },
    async stopUpdates() {
      stopForegroundUpdates();
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
  };
}
