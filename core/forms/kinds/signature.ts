import { LIMITS } from '../../limits';
import { isBetween, isObject, type FieldKind } from './kind';

/** Each coordinate runs from 0 to 1 across the pad. */
export type Point = [x: number, y: number];

export interface Signature {
  strokes: Point[][];
}

/** A finger wobbles a little as it taps. A stroke that stays this near its start is a dot. */
const DOT_RADIUS = 0.02;

function isPoint(value: unknown): boolean {
  return Array.isArray(value) && value.length === 2 && value.every((axis) => isBetween(axis, 0, 1));
}

function isDot([start, ...rest]: Point[]): boolean {
  return !start || rest.every(([x, y]) => Math.hypot(x - start[0], y - start[1]) <= DOT_RADIUS);
}

export const signature: FieldKind<Signature> = {
  name: 'Signature',
  accepts: (value): value is Signature =>
    isObject(value) &&
    Array.isArray(value.strokes) &&
    value.strokes.every((stroke) => Array.isArray(stroke) && stroke.every(isPoint)),
  expected: 'Sign in the box.',
  isBlank: ({ strokes }) => strokes.every(isDot),
  check: ({ strokes }) =>
    strokes.flat().length > LIMITS.signaturePoints
      ? 'The signature is too detailed. Clear it and sign again.'
      : undefined,
  normalize: ({ strokes }) => ({ strokes }),
  isCopied: () => false,
  display: () => 'Signed',
  sample: () => ({
    strokes: [
      [
        [0.1, 0.6],
        [0.8, 0.3],
      ],
    ],
  }),
};
