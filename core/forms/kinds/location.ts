import { isBetween, isObject, isString, type FieldKind } from './kind';

export interface LocationValue {
  lat: number;
  lng: number;
  accuracyM: number;
  capturedAt: string;
}

export const location: FieldKind<LocationValue> = {
  name: 'Location',
  accepts: (value): value is LocationValue =>
    isObject(value) &&
    isBetween(value.lat, -90, 90) &&
    isBetween(value.lng, -180, 180) &&
    isBetween(value.accuracyM, 0, Number.MAX_VALUE) &&
    isString(value.capturedAt) &&
    /^\d{4}-\d{2}-\d{2}T/.test(value.capturedAt) &&
    !Number.isNaN(Date.parse(value.capturedAt)),
  expected: 'Capture a location.',
  normalize: ({ lat, lng, accuracyM, capturedAt }) => ({ lat, lng, accuracyM, capturedAt }),
  isCopied: () => false,
  display: ({ lat, lng, accuracyM }) => `${lat.toFixed(5)}, ${lng.toFixed(5)} (±${Math.round(accuracyM)} m)`,
  sample: () => ({ lat: 25.03, lng: 121.56, accuracyM: 12, capturedAt: '2027-01-05T08:00:00.000Z' }),
};
