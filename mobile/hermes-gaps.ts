// The type check fails here if a setting, or some library's types, lets the app use what Hermes lacks.
export type HermesGaps = [
  // @ts-expect-error Sort a copy instead.
  unknown[]['toSorted'],
  // @ts-expect-error Fill a Map in a loop instead.
  typeof Object.groupBy,
  // @ts-expect-error Spread the iterator into an array first.
  ArrayIterator<unknown>['map'],
];
