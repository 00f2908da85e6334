import type { LocationValue } from '@form-approval/core';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const GIVE_UP_MS = 20_000;

/** `maximumAge` is for browsers, to which the library otherwise allows a position of any age. */
const FRESH_AND_EXACT = { accuracy: Accuracy.High, maximumAge: 0 };

export type PositionProblem = 'denied' | 'not_found';

export async function isLocationDenied(): Promise<boolean> {
  return (await getForegroundPermissionsAsync()).status === PermissionStatus.DENIED;
}

async function ask(): Promise<LocationValue | PositionProblem> {
  const permission = await requestForegroundPermissionsAsync();
  if (permission.status !== PermissionStatus.GRANTED) return 'denied';
  const { coords, timestamp } = await getCurrentPositionAsync(FRESH_AND_EXACT);
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: Math.round(coords.accuracy ?? 0),
    capturedAt: new Date(timestamp).toISOString(),
  };
}

/** Asks for permission and for the position. Indoors a phone may never answer, so the wait is limited. */
export function findPosition(): Promise<LocationValue | PositionProblem> {
  return new Promise((resolve) => {
    const giveUp = (): void => resolve('not_found');
    const timer = setTimeout(giveUp, GIVE_UP_MS);
    void ask()
      .then(resolve, giveUp)
      .finally(() => clearTimeout(timer));
  });
}
