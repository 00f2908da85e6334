import type { LocationValue } from '@form-approval/core';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';

const GIVE_UP_MS = 20_000;
const PERMISSION_POLL_MS = 1000;

/** `maximumAge` is for browsers, to which the library otherwise allows a position of any age. */
const FRESH_AND_EXACT = { accuracy: Accuracy.High, maximumAge: 0 };

export type PositionProblem = 'denied' | 'not_found';

export async function isLocationDenied(): Promise<boolean> {
  return (await getForegroundPermissionsAsync()).status === PermissionStatus.DENIED;
}

/** A browser answers the request only once it has a position, which may be never, so the permission is watched too. */
function askPermission(): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const watch = setInterval(() => {
      getForegroundPermissionsAsync().then(
        ({ status }) => status === PermissionStatus.GRANTED && answer(true),
        () => clearInterval(watch),
      );
    }, PERMISSION_POLL_MS);
    function answer(granted: boolean): void {
      clearInterval(watch);
      resolve(granted);
    }
    void requestForegroundPermissionsAsync()
      .then(({ status }) => answer(status === PermissionStatus.GRANTED), reject)
      .finally(() => clearInterval(watch));
  });
}

/** Indoors a phone may never answer, so the wait is limited. */
async function readPosition(): Promise<LocationValue> {
  const { coords, timestamp } = await new Promise<LocationObject>((resolve, reject) => {
    const timer = setTimeout(reject, GIVE_UP_MS);
    void getCurrentPositionAsync(FRESH_AND_EXACT)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: Math.round(coords.accuracy ?? 0),
    capturedAt: new Date(timestamp).toISOString(),
  };
}

/** Asks for permission, which the user may take any time to give, and then for the position. */
export async function findPosition(): Promise<LocationValue | PositionProblem> {
  try {
    return (await askPermission()) ? await readPosition() : 'denied';
  } catch {
    return 'not_found';
  }
}
