// Position fixes, at the same pace on both platforms.

import Geolocation from '@react-native-community/geolocation';
import type { StationWatcher } from '@stop-alarm/engine';

/** One fix a tick. Android can be asked for that pace. */
const INTERVAL_MS = 5000;

/** iOS sends a fix a second, and near-copies would count as fresh evidence. */
const CLOSEST_MS = 4000;

export function createFixes(): Pick<
  StationWatcher,
  'startFixes' | 'stopFixes'
> {
  let watchId: number | null = null;

  Geolocation.setRNConfiguration({
    // The permission flow explains each prompt first.
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: true,
    // Android's own provider is either GPS or Wi-Fi; stations need both.
    locationProvider: 'playServices',
  });

  function stopFixes(): void {
    if (watchId !== null) Geolocation.clearWatch(watchId);
    watchId = null;
  }

  return {
    stopFixes,
    startFixes(listener) {
      stopFixes();
      let lastAt = -Infinity;
      watchId = Geolocation.watchPosition(
        ({ coords, timestamp }) => {
          // No accuracy means no position: iOS says -1 and Android 0.
          if (!(coords.accuracy > 0)) return;
          if (Math.abs(timestamp - lastAt) < CLOSEST_MS) return;
          lastAt = timestamp;
          listener({
            lat: coords.latitude,
            lon: coords.longitude,
            accuracyM: coords.accuracy,
            takenAt: timestamp,
          });
        },
        // Errors are normal in a tunnel, and the watch outlasts them.
        () => {},
        {
          // Low accuracy leaves out GPS, the only source that works offline.
          enableHighAccuracy: true,
          distanceFilter: 0,
          interval: INTERVAL_MS,
          maximumAge: INTERVAL_MS,
        }
      );
    },
  };
}
